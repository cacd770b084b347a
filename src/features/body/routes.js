export const routes = [
  {
    name: 'BodyEntries',
    getComponent: () => require('./screens/BodyEntriesScreen').BodyEntriesScreen,
  },
];
