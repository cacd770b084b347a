import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { fillField, pressButton } from '../../../../test/interactions';
import { buildCheckIn } from '../../../../test/readinessFactories';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import {
  buildSession,
  buildSet,
  buildWorkout,
  completeCurrentSet,
  EXERCISES,
  START_TIME_MS,
} from '../../../../test/trainingFactories';
import { getToday } from '../../../shared/utils/days';
import { useTrainingAdvice } from '../../readiness';
import { BackgroundTasks } from '../BackgroundTasks';
import { StartWorkoutButton } from '../components/StartWorkoutButton';
import { routes } from '../routes';

// A tick would update state outside act. The flows in e2e/ cover the displayed time.
jest.mock('../hooks/useClock', () => ({ useClock: Date.now, useRemainingSec: () => 0 }));

const SQUAT_ITEM = { exerciseId: 'back-squat', sets: 3, repsTarget: '4-6', rpeTarget: 8 };
const RUN_ITEM = { exerciseId: 'running', repsTarget: '2000m', rpeTarget: null };
const HISTORY = { sessions: [buildSession()], setEntries: [buildSet({ reps: 6 })] };

async function pressWhenEnabled(name) {
  await screen.findByRole('button', { name, disabled: false });
  await pressButton(name);
}

function renderStartScreen({ item, checkIns = [], localValues, ...options } = {}) {
  const day = { id: 'day', day: 1, title: 'Lower Strength', items: [{ ...SQUAT_ITEM, ...item }] };

  function StartScreen() {
    const isAdvicePending = !useTrainingAdvice() && checkIns.length > 0;
    return (
      <>
        {!isAdvicePending && <StartWorkoutButton program={{ id: 'program' }} day={day} />}
        <BackgroundTasks />
      </>
    );
  }

  return renderWithProviders(StartScreen, {
    routes,
    records: { ...HISTORY, checkIns },
    localValues: { exerciseCatalog: { items: EXERCISES }, ...localValues },
    ...options,
  });
}

async function startWorkout(options) {
  const result = await renderStartScreen(options);
  await pressWhenEnabled('Start workout');
  await screen.findByRole('button', { name: 'Done' });
  return result;
}

test("prefills the card beside the target and last time's set", async () => {
  await startWorkout();

  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('102.5');
  expect(screen.getByText('Target 4–6 @ 8 · Last 100 kg × 6')).toBeOnTheScreen();
});

test("shows a distance target in the user's unit", async () => {
  await startWorkout({ item: RUN_ITEM, profile: { units: 'imperial' } });

  expect(screen.getByText('Target 1.24 mi')).toBeOnTheScreen();
});

test('Start timer asks for a time when the set has none', async () => {
  await startWorkout({ item: RUN_ITEM });

  await pressButton('Start timer');

  expect(screen.getByText('Enter a time to count down from')).toBeOnTheScreen();
});

test('stores no RPE that the user did not choose', async () => {
  const { readRecords } = await startWorkout();

  await pressButton('Done');

  expect(await readRecords('setEntries')).toContainEqual(
    expect.objectContaining({ weightKg: 102.5, reps: 4, rpe: null }),
  );
});

test('logs an RPE set with a screen reader', async () => {
  await startWorkout();

  fireEvent(screen.getByLabelText('RPE'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressButton('Done');

  expect(screen.getByText('102.5 kg × 4 @ 8')).toBeOnTheScreen();
});

test('announces a record as it happens', async () => {
  const announceText = AccessibilityInfo.announceForAccessibility.mockClear();
  await startWorkout();

  await pressButton('Done');

  expect(screen.getByText('Heaviest yet')).toBeOnTheScreen();
  expect(announceText).toHaveBeenCalledWith('New record. Heaviest yet');
});

test('does not announce a record again in a restored workout', async () => {
  const announceText = AccessibilityInfo.announceForAccessibility.mockClear();
  const activeWorkout = completeCurrentSet(buildWorkout([SQUAT_ITEM]), Date.now() - 1000);
  const records = { ...HISTORY, setEntries: [buildSet({ weightKg: 90 })] };

  await renderStartScreen({ records, localValues: { activeWorkout } });

  await screen.findByText('Heaviest yet');
  expect(announceText).not.toHaveBeenCalled();
});

test("schedules the alert after the program item's rest", async () => {
  const { services } = await startWorkout({ item: { restSec: 75 } });

  await pressButton('Done');

  const { startedAtMs, endsAtMs, body } = services.settingsStore.getState().restTimer;
  expect([endsAtMs - startedAtMs, body]).toEqual([75_000, 'Back Squat · Set 2 of 3']);
});

test('returns to the card with a cue when the rest ends', async () => {
  await startWorkout({ item: { restSec: 15 } });
  await pressButton('Done');

  await pressButton('Subtract 15 seconds');

  expect(await screen.findByText('Rest over')).toBeOnTheScreen();
});

test('carries a changed weight to the remaining sets', async () => {
  await startWorkout();

  await fillField('Weight', '95');
  await pressButton('All sets');

  expect(await screen.findAllByText('95 kg × 4')).toHaveLength(3);
});

test('logs nothing while the weight is above 500 kg', async () => {
  await startWorkout();

  await fillField('Weight', '501');
  await pressButton('Done');

  expect(screen.getByText('Enter 0 to 500 kg')).toBeOnTheScreen();
  expect(screen.getByText('0/3')).toBeOnTheScreen();
});

test('Undo returns the logged values to the card', async () => {
  await startWorkout();
  await fillField('Reps', '7');
  await pressButton('Done');

  await pressButton('Undo');

  expect(screen.getByLabelText('Reps')).toHaveDisplayValue('7');
});

test('corrects an earlier set in four presses', async () => {
  const { readRecords } = await startWorkout();
  await pressButton('Done');

  await pressButton(/^Sets of Back Squat/);
  await pressButton(/^Set 1: /);
  await pressButton('Increase reps');
  await pressButton('Save set');

  expect(await readRecords('sessions')).toContainEqual(
    expect.objectContaining({ volumeKg: 512.5 }),
  );
});

test('keeps 22.5 lb as 22.5 lb for an exercise set to pounds', async () => {
  await startWorkout({ item: { exerciseId: 'dumbbell-curl' } });
  await pressButton('Exercise options');
  await pressButton('Rest and units');
  await pressButton('Pounds', 'radio');
  await pressButton('Save');
  await screen.findByText('lb each');

  await fillField('Weight', '22.5');
  await pressButton('Done');

  expect(screen.getByRole('button', { name: 'Correct 22.5 lb × 4' })).toBeOnTheScreen();
});

test('starts a warm-up ramp with the empty bar', async () => {
  await startWorkout();

  await pressButton('Exercise options');
  await pressButton('Add warm-up sets');

  expect(await screen.findByText('Warm-up 1 of 4')).toBeOnTheScreen();
  expect(screen.getByText('Empty bar')).toBeOnTheScreen();
});

test("shows the exercise's note from last time", async () => {
  await startWorkout({ records: { exerciseSettings: [{ id: 'back-squat', note: 'Rack pin 7' }] } });

  expect(screen.getByText('Rack pin 7')).toBeOnTheScreen();
});

test('sends a Starter user from Form check to the paywall', async () => {
  const { onNavigate } = await startWorkout();

  await pressButton('Form check');

  expect(onNavigate).toHaveBeenCalledWith('Paywall', { feature: 'form_check' });
});

test('asks before finishing with sets left', async () => {
  await startWorkout();
  await pressButton('Done');

  await pressButton('Workout options');
  await pressButton('Finish workout');

  expect(await screen.findByText('Finish with 2 sets left?')).toBeOnTheScreen();
});

test('offers to discard when finishing with no set done', async () => {
  await startWorkout();

  await pressButton('Workout options');
  await pressButton('Finish workout');

  expect(await screen.findByText('Discard this workout?')).toBeOnTheScreen();
});

test("finishes a workout left open overnight at its last set's time", async () => {
  const activeWorkout = completeCurrentSet(buildWorkout([SQUAT_ITEM]), START_TIME_MS + 600_000);
  const { readRecords } = await renderStartScreen({ records: {}, localValues: { activeWorkout } });

  await pressButton('Finish at 13:10');

  await waitFor(async () =>
    expect(await readRecords('sessions')).toMatchObject([{ endedAt: '2026-01-08T00:10:00.000Z' }]),
  );
});

test('a mobility session on a very low day leaves the program day undone', async () => {
  const answers = { sleepQuality: 1, energy: 1, soreness: 5, readiness: 20 };
  const { readRecords } = await renderStartScreen({
    checkIns: [buildCheckIn({ date: getToday(), ...answers })],
  });

  await pressWhenEnabled('Start workout');
  await pressButton('Mobility');
  await pressButton('Done');

  expect(await readRecords('sessions')).toContainEqual(
    expect.objectContaining({ title: 'Mobility', programDayId: null }),
  );
});

test.each(['RepeatSession', 'WorkoutSummary'])(
  '%s says that its session was deleted',
  async (routeName) => {
    const { getComponent } = routes.find(({ name }) => name === routeName);

    await renderWithProviders(getComponent(), {
      params: { sessionId: 'deleted', date: '2026-01-05' },
    });

    expect(await screen.findByText('This workout was deleted')).toBeOnTheScreen();
  },
);

test('closes the keyboard when a sheet opens above the set card', async () => {
  await renderStartScreen();
  await pressWhenEnabled('Start workout');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await pressButton('Exercise options');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('asks for a distance or a time instead of logging an empty run', async () => {
  await renderStartScreen({ item: { exerciseId: 'running', repsTarget: null } });
  await pressWhenEnabled('Start workout');

  await pressWhenEnabled('Done');

  expect(await screen.findByText('Enter how far or how long you went')).toBeOnTheScreen();
});
