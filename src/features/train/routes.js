export const routes = [
  {
    name: 'ProgramDay',
    getComponent: () => require('./screens/ProgramDayScreen').ProgramDayScreen,
  },
];
