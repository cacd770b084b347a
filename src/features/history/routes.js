export const routes = [
  {
    name: 'SessionDetail',
    getComponent: () => require('./screens/SessionDetailScreen').SessionDetailScreen,
  },
];
