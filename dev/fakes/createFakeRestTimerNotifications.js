/** Records the running timer in the setting `restTimer`. */
export function createFakeRestTimerNotifications(getSettings, setSettings) {
  return {
    startRestTimer: async (restTimer) => setSettings({ restTimer }),
    stopRestTimer: async () => setSettings({ restTimer: null }),
    hasExactAlarmSetting: () => getSettings().hasExactAlarmSetting ?? false,
    openExactAlarmSettings: async () => setSettings({ hasOpenedExactAlarmSettings: true }),
  };
}
