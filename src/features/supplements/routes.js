export const routes = [
  {
    name: 'Supplements',
    getComponent: () => require('./screens/SupplementsScreen').SupplementsScreen,
  },
];
