// Each function returns the expected status by caller.

export function buildSignedInStatuses(status) {
  return {
    anonymous: 401,
    otherUser: status,
    pendingCoach: status,
    endedCoach: status,
    activeCoach: status,
  };
}

export const buildPublicStatuses = (status) => ({
  ...buildSignedInStatuses(status),
  anonymous: status,
});
export const buildAnyCoachStatuses = (status) => ({
  ...buildSignedInStatuses(status),
  otherUser: 403,
});
export const buildActiveCoachStatuses = (status) => ({
  ...buildSignedInStatuses(404),
  activeCoach: status,
});
