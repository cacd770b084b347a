export const routes = [
  { name: 'AiCoach', getComponent: () => require('./screens/AiCoachScreen').AiCoachScreen },
];
