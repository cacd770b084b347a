export const routes = [
  {
    name: 'ImportWorkouts',
    getComponent: () => require('./screens/ImportWorkoutsScreen').ImportWorkoutsScreen,
  },
  {
    name: 'ImportPreview',
    getComponent: () => require('./screens/ImportPreviewScreen').ImportPreviewScreen,
  },
];
