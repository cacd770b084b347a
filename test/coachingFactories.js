export const LINK_ID = '00000000-0000-4000-8000-00000000c0ac';

/** Returns a ClientSummary that needs no attention. */
export function buildClient(fields) {
  return {
    linkId: LINK_ID,
    status: 'active',
    name: 'Maya Chen',
    inviteEmail: 'client@example.com',
    unreadCount: 0,
    unreadCheckInId: null,
    recentScores: [],
    recentSessionDates: [],
    program: null,
    ...fields,
  };
}

export function buildMessage(fields) {
  return {
    id: 'message-1',
    linkId: LINK_ID,
    senderId: 'other-user',
    body: 'Hello',
    sessionId: null,
    sentAt: '2027-01-08T10:00:00.000Z',
    readAt: null,
    ...fields,
  };
}
