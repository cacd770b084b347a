import { screen } from '@testing-library/react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { buildSession, buildSet, EXERCISES } from '../../../../test/trainingFactories';
import { SessionDetailScreen } from './SessionDetailScreen';

const SET_NAME = 'Set 1: 100 kg × 5';

function renderSession(records, exerciseCatalog = { items: EXERCISES }) {
  return renderWithProviders(SessionDetailScreen, {
    params: { sessionId: 'session', date: '2026-01-05' },
    localValues: { exerciseCatalog },
    records: {
      sessions: [buildSession({ volumeKg: 500, setCount: 1 })],
      setEntries: [buildSet()],
      ...records,
    },
  });
}

async function saveReps(text) {
  await pressButton(SET_NAME);
  await fillField('Reps', text);
  await pressButton('Save set');
}

test('an edited set recalculates the stored volume and sets editedAt', async () => {
  const { readRecords } = await renderSession();

  await saveReps('10');

  expect(await readRecords('sessions')).toMatchObject([
    { volumeKg: 1000, editedAt: expect.any(String) },
  ]);
});

test('says that a dumbbell weight is for one dumbbell', async () => {
  await renderSession({ setEntries: [buildSet({ exerciseId: 'dumbbell-curl' })] });

  expect(await screen.findByText('Weight per dumbbell')).toBeOnTheScreen();
});

test('offers no edit before the catalog is downloaded', async () => {
  await renderSession({}, null);

  expect(await screen.findByText('Library not downloaded yet')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: SET_NAME })).toBeNull();
});

test('an edited set can become a record', async () => {
  const date = '2026-01-02';
  await renderSession({
    sessions: [buildSession(), buildSession({ id: 'earlier', date })],
    setEntries: [buildSet(), buildSet({ sessionId: 'earlier', date })],
  });

  await saveReps('6');

  expect(await screen.findByText('Most reps at 100 kg')).toBeOnTheScreen();
});

test('saving an unchanged set does not mark the session as edited', async () => {
  const { readRecords } = await renderSession();

  await pressButton(SET_NAME);
  await pressButton('Save set');

  expect(await readRecords('sessions')).toMatchObject([{ editedAt: null }]);
});

test('refuses 101 reps at the field', async () => {
  const { readRecords } = await renderSession();

  await saveReps('101');

  expect(screen.getByText('Enter 0 to 100')).toBeOnTheScreen();
  expect(await readRecords('setEntries')).toMatchObject([{ reps: 5 }]);
});

test('an added set repeats the last one', async () => {
  const { readRecords } = await renderSession();

  await pressButton('Add set to Back Squat');
  await pressButton('Save set');

  expect(await readRecords('setEntries')).toMatchObject([
    { index: 0 },
    { index: 1, weightKg: 100, reps: 5 },
  ]);
});

test('Undo restores a deleted set and the totals', async () => {
  const { readRecords } = await renderSession();
  await pressButton(SET_NAME);
  await pressButton('Delete set');

  await pressButton('Undo');

  expect(await readRecords('sessions')).toMatchObject([{ volumeKg: 500, setCount: 1 }]);
});

test('the sets follow their session to another month', async () => {
  await renderSession();
  await pressButton('Edit workout');

  await pressButton(/^Date/);
  await pressButton('Previous month');
  await pressButton('30 December 2025', 'radio');
  await pressButton('Save workout');

  expect(await screen.findByText('Tue 30 Dec 2025 at 13:00')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: SET_NAME })).toBeOnTheScreen();
});

test('deletes the session after confirmation', async () => {
  const { readRecords } = await renderSession();
  await pressButton('Delete workout');
  await screen.findByText('Delete this workout?');

  await pressButton('Delete workout');

  expect(await readRecords('sessions')).toEqual([]);
});

test('shows the result of a form check', async () => {
  await renderSession({ setEntries: [buildSet({ formReps: 5, romPct: 96.4 })] });

  expect(await screen.findByText('Form check: 5 reps · 96% range')).toBeOnTheScreen();
});

test('finishes a session that another phone left open at its last update', async () => {
  const updatedAt = '2026-01-05T00:40:00.000Z';
  const { readRecords } = await renderSession({
    sessions: [buildSession({ status: 'in_progress', endedAt: null, updatedAt })],
  });

  await pressButton('Finish at last set');

  expect(await readRecords('sessions')).toMatchObject([
    { status: 'completed', endedAt: updatedAt },
  ]);
});
