export const routes = [
  { name: 'Settings', getComponent: () => require('./screens/SettingsScreen').SettingsScreen },
  {
    name: 'EditProfile',
    getComponent: () => require('./screens/EditProfileScreen').EditProfileScreen,
  },
  {
    name: 'SyncStatus',
    getComponent: () => require('./screens/SyncStatusScreen').SyncStatusScreen,
  },
  { name: 'Privacy', getComponent: () => require('./screens/PrivacyScreen').PrivacyScreen },
  { name: 'Credits', getComponent: () => require('./screens/CreditsScreen').CreditsScreen },
];
