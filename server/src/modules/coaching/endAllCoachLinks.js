/** Ends every link and pending invite in which `userId` is the coach or the client. */
export async function endAllCoachLinks(transaction, userId) {
  await transaction('coachLinks')
    .where({ coachId: userId })
    .orWhere({ clientId: userId })
    .update({ status: 'ended' });
}
