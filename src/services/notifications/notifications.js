import * as Notifications from 'expo-notifications';
import { createSerialQueue } from '../../shared/utils/createSerialQueue';
import { restTimerNotifications } from './restTimerNotifications';

const REMINDER_CHANNEL_ID = 'reminders';

const enqueueTask = createSerialQueue();

// Android shows its permission prompt only once a channel exists. On iOS this does nothing.
function createReminderChannel() {
  return Notifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function replaceReminders(group, reminders) {
  const identifierPrefix = `${group}/`;
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (identifier.startsWith(identifierPrefix))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (reminders.length === 0 || !(await Notifications.getPermissionsAsync()).granted) return;

  await createReminderChannel();
  for (const [index, { title, body, timeMs }] of reminders.entries()) {
    await Notifications.scheduleNotificationAsync({
      identifier: identifierPrefix + index,
      content: { title, body, sound: true },
      trigger: { type: 'date', date: timeMs, channelId: REMINDER_CHANNEL_ID },
    });
  }
}

export const notifications = {
  ...restTimerNotifications,

  /** Resolves to 'undetermined', 'granted' or 'denied'. */
  getPermissionStatus: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    await createReminderChannel();
    return (await Notifications.requestPermissionsAsync()).status;
  },

  /**
   * Replaces the pending notifications of `group` by `reminders`: `{ title, body, timeMs }`.
   * iOS keeps 64 pending notifications across all groups.
   */
  replaceReminders: (group, reminders) => enqueueTask(() => replaceReminders(group, reminders)),

  async cancelAll() {
    await restTimerNotifications.stopRestTimer();
    await enqueueTask(Notifications.cancelAllScheduledNotificationsAsync);
  },
};
