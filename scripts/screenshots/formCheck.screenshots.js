import { expect, test } from '../../e2e/support/fixtures';
import { startCamera, startProWorkout, waitForRepCount } from '../../e2e/support/formCheck';
import { captureScreen } from './captureScreen';

const PROBLEM_SCENARIOS = [
  { poseScenario: 'outOfPosition', text: 'Stand tall', state: 'out-of-position' },
  { poseScenario: 'emptyRoom', text: 'Step back into frame', state: 'out-of-frame' },
  { poseScenario: 'poorLight', text: 'Step back into frame', state: 'poor-light' },
  { poseScenario: 'modelFailure', text: "Form check couldn't start", state: 'model-failure' },
  { poseScenario: 'noFrames', text: 'No picture from the camera', state: 'camera-failure' },
];

test('form check of a squat', async ({ phone }) => {
  await startProWorkout(phone, { settings: { poseScenario: 'pauseInFifthRep' } });
  await phone.press('Form check');
  await captureScreen(phone, 'form-check-setup');
  await phone.press('Start camera');
  await waitForRepCount(phone, 4);
  await phone.page.waitForTimeout(2000);
  await captureScreen(phone, 'form-check-live');
  await phone.press('Close');
  await captureScreen(phone, 'form-check-discard');
  await phone.press('Keep counting');
  await phone.press('Stop');
  await captureScreen(phone, 'form-check-review');
  await phone.press('Back to set');
  await captureScreen(phone, 'workout-card-form-check');
});

test('form check of a bench press from the foot end', async ({ phone }) => {
  const settings = { poseScenario: 'headOn' };
  await startProWorkout(phone, { exerciseId: 'dumbbell-bench-press', settings });
  await phone.press('Form check');
  await captureScreen(phone, 'form-check-setup-bench');
  await phone.press('Start camera');
  await waitForRepCount(phone, 3);
  await captureScreen(phone, 'form-check-live-unmeasured');
  await phone.press('Stop');
  await captureScreen(phone, 'form-check-review-unmeasured');
});

test('form check problems', async ({ phone }) => {
  await startProWorkout(phone);
  for (const { poseScenario, text, state } of PROBLEM_SCENARIOS) {
    await phone.setDevSettings({ poseScenario });
    await startCamera(phone);
    await phone.getText(text).waitFor();
    await captureScreen(phone, `form-check-${state}`);
    await phone.press('Close');
  }
  // Both failures reach the crash reporter, which is the console in a browser.
  expect(phone.consoleErrors.splice(0)).toHaveLength(2);

  await phone.setDevSettings({ poseScenario: 'emptyRoom' });
  await startCamera(phone);
  await phone.press('Stop');
  await captureScreen(phone, 'form-check-no-reps');
  await phone.press('Close');

  await phone.setDevSettings({ cameraPermission: 'denied' });
  await phone.press('Form check');
  await captureScreen(phone, 'form-check-denied');
});
