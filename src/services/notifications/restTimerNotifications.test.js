import { startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { restTimerActivity } from './restTimerActivity';
import { restTimerNotifications } from './restTimerNotifications';

jest.mock('expo-application', () => ({ applicationId: 'app.tercet.mobile' }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { REQUEST_SCHEDULE_EXACT_ALARM: 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM' },
  startActivityAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  AndroidNotificationVisibility: { PUBLIC: 1 },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('./restTimerActivity', () => ({
  restTimerActivity: { start: jest.fn(), getInstances: jest.fn(() => []) },
}));

const { startRestTimer, stopRestTimer } = restTimerNotifications;
const [[{ handleNotification }]] = Notifications.setNotificationHandler.mock.calls;
const endsAtMs = Date.parse('2099-01-08T00:01:30.000Z');
const timer = {
  startedAtMs: endsAtMs - 90_000,
  endsAtMs,
  title: 'Resting',
  alertTitle: 'Rest over',
};

beforeEach(() => {
  jest.clearAllMocks();
});

test('schedules the alert for the deadline with a typed trigger', async () => {
  await startRestTimer(timer);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall).toMatchObject([
    {
      identifier: 'rest-timer',
      content: { title: 'Rest over' },
      trigger: { type: 'date', date: endsAtMs },
    },
  ]);
});

test('schedules nothing without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValueOnce({ granted: false });

  await startRestTimer(timer);

  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a stop issued during a start cancels the alert after it is scheduled', async () => {
  await Promise.all([startRestTimer(timer), stopRestTimer()]);

  const getLastCallOrder = ({ mock }) => mock.invocationCallOrder.at(-1);
  expect(getLastCallOrder(Notifications.cancelScheduledNotificationAsync)).toBeGreaterThan(
    getLastCallOrder(Notifications.scheduleNotificationAsync),
  );
});

test.each([
  ['hides the alert', { identifier: 'rest-timer', content: {} }, false],
  ['shows the ongoing notification', { identifier: 'rest-timer', content: { sticky: true } }, true],
  ['shows a reminder', { identifier: 'checkIn/0', content: {} }, true],
])('the foreground handler %s', async (_description, request, shouldShowList) => {
  expect(await handleNotification({ request })).toMatchObject({ shouldShowList });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test("opens the app's own exact-alarm setting", async () => {
    await restTimerNotifications.openExactAlarmSettings();

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
      { data: 'package:app.tercet.mobile' },
    );
  });

  test('shows an ongoing notification with the end time, which the alert replaces', async () => {
    await startRestTimer(timer);

    expect(Notifications.scheduleNotificationAsync.mock.calls[0]).toMatchObject([
      { identifier: 'rest-timer', content: { title: 'Resting until 13:01:30', sticky: true } },
    ]);
  });
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('updates a running Live Activity instead of starting a second', async () => {
    const activity = { update: jest.fn() };
    restTimerActivity.getInstances.mockReturnValueOnce([activity]);

    await startRestTimer(timer);

    expect(activity.update).toHaveBeenCalledWith(timer, new Date(endsAtMs));
    expect(restTimerActivity.start).not.toHaveBeenCalled();
  });

  test('succeeds when Live Activities are turned off', async () => {
    restTimerActivity.start.mockImplementationOnce(() => {
      throw Object.assign(new Error('Live Activities are not supported'), {
        code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED',
      });
    });

    await expect(startRestTimer(timer)).resolves.toBeUndefined();
  });

  test('ends the Live Activity at once', async () => {
    const activity = { end: jest.fn() };
    restTimerActivity.getInstances.mockReturnValueOnce([activity]);

    await stopRestTimer();

    expect(activity.end).toHaveBeenCalledWith('immediate');
  });
});
