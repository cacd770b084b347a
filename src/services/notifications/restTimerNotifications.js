import { applicationId } from 'expo-application';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Notifications from 'expo-notifications';
import moment from 'moment';
import { Platform } from 'react-native';
import { createSerialQueue } from '../../shared/utils/createSerialQueue';
import { restTimerActivity } from './restTimerActivity';

// Android's ongoing notification shares the alert's identifier, so the alert replaces it even when
// the app is no longer running.
const NOTIFICATION_ID = 'rest-timer';
const ALERT_CHANNEL_ID = 'rest-timer-alert';
const ONGOING_CHANNEL_ID = 'rest-timer-ongoing';
const MIN_EXACT_ALARM_API_LEVEL = 31;
// iOS rejects a trigger whose interval has already passed when it is scheduled.
const MIN_ALERT_DELAY_MS = 2000;

const enqueueTask = createSerialQueue();

// In the foreground the app ends the timer itself, so only the timer's alert is suppressed.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const shouldShow = request.identifier !== NOTIFICATION_ID || Boolean(request.content.sticky);
    return {
      shouldShowBanner: shouldShow,
      shouldShowList: shouldShow,
      shouldPlaySound: shouldShow,
      shouldSetBadge: false,
    };
  },
});

async function createChannels() {
  const lockscreenVisibility = Notifications.AndroidNotificationVisibility.PUBLIC;
  await Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: 'Rest is over',
    importance: Notifications.AndroidImportance.HIGH,
    vibrationPattern: [0, 400, 200, 400],
    lockscreenVisibility,
  });
  // Lock screens hide channels below the default importance, so this one is muted instead.
  await Notifications.setNotificationChannelAsync(ONGOING_CHANNEL_ID, {
    name: 'Running rest timer',
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
    enableVibrate: false,
    showBadge: false,
    lockscreenVisibility,
  });
}

async function showLiveActivity(timer) {
  const staleDate = new Date(timer.endsAtMs);
  const [activity] = restTimerActivity.getInstances();
  try {
    if (activity) await activity.update(timer, staleDate);
    else restTimerActivity.start(timer, undefined, staleDate);
  } catch (error) {
    // The user can turn Live Activities off, which is no fault.
    if (error.code !== 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED') throw error;
  }
}

async function scheduleNotifications({ endsAtMs, title, alertTitle, body, color }) {
  if (Platform.OS === 'android') {
    await createChannels();
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: {
        title: `${title} until ${moment(endsAtMs).format('HH:mm:ss')}`,
        body,
        color,
        sticky: true,
        autoDismiss: false,
      },
      trigger: { channelId: ONGOING_CHANNEL_ID },
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: { title: alertTitle, body, color, sound: true },
    trigger: {
      type: 'date',
      date: Math.max(endsAtMs, Date.now() + MIN_ALERT_DELAY_MS),
      channelId: ALERT_CHANNEL_ID,
    },
  });
}

async function startRestTimer(timer) {
  if ((await Notifications.getPermissionsAsync()).granted) await scheduleNotifications(timer);
  if (Platform.OS === 'ios') await showLiveActivity(timer);
}

async function stopRestTimer() {
  await Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID);
  await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
  if (Platform.OS !== 'ios') return;
  await Promise.all(restTimerActivity.getInstances().map((activity) => activity.end('immediate')));
}

export const restTimerNotifications = {
  /**
   * Shows the timer on the lock screen and schedules its alert, replacing any earlier timer.
   *
   * @param {{ startedAtMs, endsAtMs, title, alertTitle, body, color }} timer
   */
  startRestTimer: (timer) => enqueueTask(() => startRestTimer(timer)),

  stopRestTimer: () => enqueueTask(stopRestTimer),

  /** expo-notifications does not report whether exact alarms are allowed, only uses them if so. */
  hasExactAlarmSetting: () =>
    Platform.OS === 'android' && Platform.Version >= MIN_EXACT_ALARM_API_LEVEL,

  openExactAlarmSettings: () =>
    startActivityAsync(ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, {
      data: `package:${applicationId}`,
    }),
};
