export const routes = [
  {
    name: 'CoachInbox',
    getComponent: () => require('./screens/CoachInboxScreen').CoachInboxScreen,
  },
  {
    name: 'InviteCode',
    getComponent: () => require('./screens/InviteCodeScreen').InviteCodeScreen,
  },
  {
    name: 'CoachInvite',
    getComponent: () => require('./screens/CoachInviteScreen').CoachInviteScreen,
  },
  {
    name: 'CoachCheckIn',
    getComponent: () => require('./screens/CoachCheckInScreen').CoachCheckInScreen,
  },
  {
    name: 'ClientDetail',
    getComponent: () => require('./screens/ClientDetailScreen').ClientDetailScreen,
  },
  {
    name: 'ClientThread',
    getComponent: () => require('./screens/ClientThreadScreen').ClientThreadScreen,
  },
  {
    name: 'ClientSession',
    getComponent: () => require('./screens/ClientSessionScreen').ClientSessionScreen,
  },
  {
    name: 'AssignProgram',
    getComponent: () => require('./screens/AssignProgramScreen').AssignProgramScreen,
  },
  {
    name: 'ClientProgramEditor',
    getComponent: () => require('./screens/ClientProgramEditorScreen').ClientProgramEditorScreen,
  },
];
