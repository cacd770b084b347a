export function createFakeRestTimerNotifications() {
  return { async stopRestTimer() {} };
}
