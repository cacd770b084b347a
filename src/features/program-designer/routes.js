export const routes = [
  {
    name: 'ProgramDesigner',
    getComponent: () => require('./screens/ProgramDesignerScreen').ProgramDesignerScreen,
  },
];
