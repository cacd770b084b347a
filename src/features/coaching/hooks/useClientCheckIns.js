import { useLinkItems } from './useLinkData';
import { useReadReceipt } from './useReadReceipt';

/** Queries the weekly check-ins of a client, and marks the unread one as read once it is loaded. */
export function useClientCheckIns({ linkId, unreadCheckInId }, options) {
  const query = useLinkItems(linkId, 'check-ins', options);
  const unreadCheckIn = query.data?.find(({ id }) => id === unreadCheckInId);
  useReadReceipt(linkId, unreadCheckIn && { checkInId: unreadCheckIn.id });
  return query;
}
