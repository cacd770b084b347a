export const routes = [
  {
    name: 'Paywall',
    options: { animation: 'slide_from_bottom' },
    getComponent: () => require('./screens/PaywallScreen').PaywallScreen,
  },
];
