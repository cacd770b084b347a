export const routes = [
  { name: 'Programs', getComponent: () => require('./screens/ProgramsScreen').ProgramsScreen },
  {
    name: 'ProgramDetail',
    getComponent: () => require('./screens/ProgramDetailScreen').ProgramDetailScreen,
  },
  {
    name: 'ProgramEditor',
    getComponent: () => require('./screens/ProgramEditorScreen').ProgramEditorScreen,
  },
];
