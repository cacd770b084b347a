export const ATHLETE_TABS = [
  {
    name: 'Today',
    getComponent: () => require('../features/today/screens/TodayScreen').TodayScreen,
  },
  {
    name: 'Train',
    getComponent: () => require('../features/train/screens/TrainScreen').TrainScreen,
  },
  {
    name: 'Food',
    getComponent: () => require('../features/nutrition/screens/FoodScreen').FoodScreen,
  },
  {
    name: 'Body',
    getComponent: () => require('../features/body/screens/BodyScreen').BodyScreen,
  },
];

export const COACH_TAB = {
  name: 'Coach',
  getComponent: () => require('../features/coaching/screens/ClientListScreen').ClientListScreen,
};
