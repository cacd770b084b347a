import { createAccount } from './accounts';
import { saveOneDayProgram } from './training';

const SET_TIMEOUT_MS = 60_000;

/** Starts a workout of `exerciseId` as a Pro user. `settings` configures the fakes. */
export async function startProWorkout(phone, { exerciseId = 'back-squat', settings } = {}) {
  const account = await createAccount({ tier: 'pro' });
  await saveOneDayProgram(account, [{ exerciseId, sets: 2, repsTarget: '8' }]);
  await phone.launchApp(account, settings);
  await phone.press('Start workout');
  return account;
}

export async function startCamera(phone) {
  await phone.press('Form check');
  await phone.press('Start camera');
}

export function waitForRepCount(phone, repCount) {
  return phone.getControl(`${repCount} reps`, 'status').waitFor({ timeout: SET_TIMEOUT_MS });
}
