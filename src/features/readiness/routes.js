export const routes = [
  {
    name: 'CheckIn',
    options: { animation: 'slide_from_bottom' },
    getComponent: () => require('./screens/CheckInScreen').CheckInScreen,
  },
  { name: 'Readiness', getComponent: () => require('./screens/ReadinessScreen').ReadinessScreen },
];
