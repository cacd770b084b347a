import { describeSignOutLoss } from './syncDescriptions';

test('has no sign-out warning when everything is in the account', () => {
  expect(describeSignOutLoss({ unsyncedCount: 0, mealPhotoCount: 0 })).toBe('');
});

test('warns that signing out loses unsynced entries', () => {
  expect(describeSignOutLoss({ unsyncedCount: 2, mealPhotoCount: 0 })).toMatch(
    /^2 entries have not synced yet/,
  );
});

test('warns that signing out loses a meal photo that awaits review', () => {
  expect(describeSignOutLoss({ unsyncedCount: 0, mealPhotoCount: 1 })).toBe(
    '1 meal photo is still waiting in the Food tab and will be lost.',
  );
});
