export const HEALTH_STORE_NAMES = {
  apple_health: 'Apple Health',
  health_connect: 'Health Connect',
};

/** Returns `{ message, actionLabel? }` for a health store status other than 'granted'. */
export function describeHealthStatus(status, source) {
  const name = HEALTH_STORE_NAMES[source];
  return {
    unavailable: {
      message: `${name} isn't available on this phone. You can type sleep and HRV instead.`,
    },
    update_required: {
      message: `${name} needs an update before Tercet can read from it.`,
      actionLabel: `Update ${name}`,
    },
    denied: {
      message: `Tercet doesn't have access to sleep and HRV in ${name}.`,
      actionLabel: 'Allow access',
    },
    failed: { message: `Couldn't read from ${name}. You can type sleep and HRV instead.` },
    empty: {
      message: `${name} has nothing for last night. Check that your watch has synced and that Tercet has access.`,
      actionLabel: `Open ${name}`,
    },
  }[status];
}
