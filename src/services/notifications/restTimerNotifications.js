export const restTimerNotifications = { async stopRestTimer() {} };
