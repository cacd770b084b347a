import { act, screen } from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import { AppState } from 'react-native';
import { createTestPoseEstimator } from '../../../../test/createTestPoseEstimator';
import { pressButton } from '../../../../test/interactions';
import { renderWithProviders } from '../../../../test/renderWithProviders';
import { FormCheckView } from './FormCheckView';
import { LiveHeader } from './LiveHeader';

jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

const EXERCISE = { id: 'back-squat', name: 'Back Squat', formCheckLift: 'squat' };
const TWO_REPS_MS = 5000;
const FIVE_REPS_MS = 11_500;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function changeAppState(state) {
  const { calls } = AppState.addEventListener.mock;
  return act(async () => calls.forEach(([, listener]) => listener(state)));
}

async function startFormCheck(poseScenario) {
  const { poseEstimator, settings } = createTestPoseEstimator(poseScenario);
  const handlers = { onResult: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(() => <FormCheckView exercise={EXERCISE} {...handlers} />, {
    services: { poseEstimator },
  });
  await pressButton('Start camera');
  const queryCamera = () => screen.UNSAFE_queryByType(poseEstimator.PoseCamera);
  return { settings, queryCamera, ...handlers };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

test('Stop reports the reps and their mean range', async () => {
  const { onResult } = await startFormCheck();
  await advanceTime(FIVE_REPS_MS);

  await pressButton('Stop');

  expect(onResult.mock.calls).toEqual([[{ formReps: 5, romPct: 95 }]]);
});

test('the review marks the short rep', async () => {
  await startFormCheck();
  await advanceTime(FIVE_REPS_MS);

  await pressButton('Stop');

  expect(screen.getByText('Rep 3 was short')).toBeOnTheScreen();
});

test('Stop before any rep leaves the set unchanged', async () => {
  const { onResult } = await startFormCheck();

  await pressButton('Stop');

  expect(screen.getByText('No reps counted')).toBeOnTheScreen();
  expect(onResult).not.toHaveBeenCalled();
});

test('speaks the count', async () => {
  await startFormCheck();

  await advanceTime(TWO_REPS_MS);

  expect(Speech.speak.mock.calls.map(([text]) => text)).toEqual(['Ready', '1', '2']);
});

test('is silent when muted', async () => {
  await startFormCheck();

  await pressButton('Mute the count');
  await screen.findByRole('button', { name: 'Unmute the count' });
  Speech.speak.mockClear();
  await advanceTime(TWO_REPS_MS);

  expect(Speech.speak).not.toHaveBeenCalled();
});

test('frames within a rep do not render the screen again', async () => {
  await startFormCheck();
  await advanceTime(500);
  const headerProps = screen.UNSAFE_getByType(LiveHeader).props;

  await advanceTime(1500);

  expect(screen.UNSAFE_getByType(LiveHeader).props).toBe(headerProps);
});

test.each(['emptyRoom', 'poorLight'])('asks to step back and counts nothing: %s', async (name) => {
  await startFormCheck(name);

  await advanceTime(TWO_REPS_MS);

  expect(screen.getByText('Step back into frame')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
});

test('says when the camera angle gives no depth', async () => {
  await startFormCheck('headOn');

  await advanceTime(TWO_REPS_MS);

  expect(screen.getByText('Needs a side view')).toBeOnTheScreen();
});

test('switches to the back camera', async () => {
  const { queryCamera } = await startFormCheck();

  await pressButton('Switch camera');
  await advanceTime(100);

  expect(queryCamera().props.facing).toBe('back');
});

test('releases the camera in the background', async () => {
  const { queryCamera } = await startFormCheck();

  await changeAppState('background');

  expect(queryCamera()).toBeNull();
});

test('keeps the count through a minute in the background', async () => {
  await startFormCheck();
  await advanceTime(TWO_REPS_MS);

  await changeAppState('background');
  await advanceTime(60_000);
  await changeAppState('active');

  expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
});

test('can be closed when the camera is denied', async () => {
  const onClose = jest.fn();
  await renderWithProviders(() => <FormCheckView exercise={EXERCISE} onClose={onClose} />, {
    settings: { cameraPermission: 'denied' },
  });

  await pressButton('Close');

  expect(onClose).toHaveBeenCalled();
});

test('offers manual entry when a model fails to load', async () => {
  const { onClose } = await startFormCheck('modelFailure');

  await pressButton('Enter reps by hand');

  expect(screen.getByText("Form check couldn't start")).toBeOnTheScreen();
  expect(onClose).toHaveBeenCalled();
});

test('fails when no frame arrives in 5 seconds', async () => {
  await startFormCheck('noFrames');

  await advanceTime(5000);

  expect(screen.getByText('No picture from the camera')).toBeOnTheScreen();
});

test('reports the reps counted before the camera failed', async () => {
  const { settings, onResult } = await startFormCheck();
  await advanceTime(TWO_REPS_MS);

  settings.poseScenario = 'noFrames';
  await advanceTime(5000);

  expect(onResult).toHaveBeenCalledWith({ formReps: 2, romPct: 98 });
});
