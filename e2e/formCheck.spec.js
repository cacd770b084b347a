import { expect, test } from './support/fixtures';
import { startCamera, startProWorkout, waitForRepCount } from './support/formCheck';

const POSE_DATA_PATTERN = /"(pose|world|visibility|landmarks?|brightness)"|data:image|base64/i;

async function recordSet(phone, repCount) {
  await startCamera(phone);
  await waitForRepCount(phone, repCount);
  await phone.press('Stop');
  await phone.press('Back to set');
}

async function completeSet(phone) {
  await phone.fill('Weight', '100');
  await phone.press('Done');
}

function listStoredValues({ page }) {
  return page.evaluate(async () => {
    const awaitResult = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitResult(indexedDB.open('tercet'));
    const values = await awaitResult(database.transaction('values').objectStore('values').getAll());
    return [...values, ...Object.values(localStorage)];
  });
}

test('a form check of 5 squats gives a Pro user a set with formReps 5', async ({ phone }) => {
  const account = await startProWorkout(phone);

  await recordSet(phone, 5);

  await expect(phone.getText('Form check: 5 reps · 95% range')).toBeVisible();
  await completeSet(phone);
  await expect
    .poll(() => account.listServerRecords('setEntries'))
    .toMatchObject([{ reps: 5, formReps: 5, romPct: 95 }]);
});

test('no request or stored value holds a frame or a landmark', async ({ phone }) => {
  const account = await startProWorkout(phone, { settings: { poseScenario: 'halfReps' } });
  const requestTexts = [];
  phone.page.on('request', (request) => requestTexts.push(request.url() + request.postData()));

  await recordSet(phone, 3);
  await completeSet(phone);
  await expect.poll(() => account.listServerRecords('setEntries')).toHaveLength(1);

  const texts = [...requestTexts, ...(await listStoredValues(phone))];
  expect(texts.filter((text) => POSE_DATA_PATTERN.test(text))).toEqual([]);
  expect(requestTexts.join('').length).toBeLessThan(5000);
});

test('form check opens offline on the cached tier', async ({ phone }) => {
  await startProWorkout(phone);
  await phone.getControl('Form check').waitFor();
  await phone.setServerReachable(false);
  await phone.restartApp();

  await phone.press('Form check');

  await expect(phone.getControl('Start camera')).toBeVisible();
});

test('a denied camera recovers after the user allows it in Settings', async ({ phone }) => {
  await startProWorkout(phone, { settings: { cameraPermission: 'denied' } });
  await phone.press('Form check');
  await phone.press('Open Settings');

  await phone.setDevSettings({ cameraPermission: 'granted' });
  await phone.resumeApp();

  await expect(phone.getControl('Start camera')).toBeVisible();
});
