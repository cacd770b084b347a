export const routes = [
  {
    name: 'ExerciseLibrary',
    getComponent: () => require('./screens/ExerciseLibraryScreen').ExerciseLibraryScreen,
  },
  {
    name: 'ExerciseDetail',
    getComponent: () => require('./screens/ExerciseDetailScreen').ExerciseDetailScreen,
  },
];
