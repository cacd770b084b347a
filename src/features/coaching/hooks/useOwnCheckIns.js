import { addDays } from '../../../shared/utils/days';
import { useRecords } from '../../../storage';

const CHECK_IN_INTERVAL_DAYS = 7;

/** Queries the weekly check-ins that the user has sent on the link since the day `from`. */
export function useOwnCheckIns(linkId, from) {
  const selectLinkCheckIns = (checkIns) => checkIns.filter((checkIn) => checkIn.linkId === linkId);
  return useRecords('coachCheckIns', { from }, { select: selectLinkCheckIns });
}

/** The first check-in is due at once, and each further one a week after the last. */
export function useIsCheckInDue(linkId, today) {
  return useOwnCheckIns(linkId, addDays(today, 1 - CHECK_IN_INTERVAL_DAYS)).data?.length === 0;
}
