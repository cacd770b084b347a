import { createFakeRestTimerNotifications } from './createFakeRestTimerNotifications';

export const NOTIFICATION_CONTROLS = [
  {
    name: 'notificationPermission',
    label: 'Notification permission',
    values: ['granted', 'undetermined', 'denied'],
  },
];

/** Records the schedule in the setting `reminders`, by group. */
export function createFakeNotifications(getSettings, setSettings) {
  const getStatus = () => getSettings().notificationPermission ?? 'granted';
  return {
    ...createFakeRestTimerNotifications(getSettings, setSettings),
    getPermissionStatus: async () => getStatus(),
    async requestPermission() {
      if (getStatus() === 'undetermined') setSettings({ notificationPermission: 'granted' });
      return getStatus();
    },
    replaceReminders: async (group, reminders) =>
      setSettings({ reminders: { ...getSettings().reminders, [group]: reminders } }),
    cancelAll: async () => setSettings({ reminders: {} }),
  };
}
