// A horizontal swipe changes the set, so it must not also go back.
const FULL_SCREEN_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false };

export const routes = [
  {
    name: 'Workout',
    options: FULL_SCREEN_OPTIONS,
    getComponent: () => require('./screens/WorkoutScreen').WorkoutScreen,
  },
  {
    name: 'WorkoutSummary',
    options: { animation: 'fade' },
    getComponent: () => require('./screens/WorkoutSummaryScreen').WorkoutSummaryScreen,
  },
  {
    name: 'RepeatSession',
    getComponent: () => require('./screens/RepeatSessionScreen').RepeatSessionScreen,
  },
  {
    name: 'FormCheck',
    options: FULL_SCREEN_OPTIONS,
    getComponent: () => require('./screens/FormCheckScreen').FormCheckScreen,
  },
];
