function toTextMessage({ id, role, text, isSample, createdAt }) {
  return {
    id,
    isOwn: role === 'user',
    sentAt: createdAt,
    text,
    caption: isSample ? 'Sample answer' : undefined,
  };
}

function toProposalMessage(turn) {
  return { id: `${turn.id}/proposal`, isOwn: false, sentAt: turn.createdAt, proposalTurn: turn };
}

/**
 * Returns ChatThread's `messages` for `turns` (newest first) and the unanswered `openQuestion`.
 * A pending proposal that ends the thread is returned apart as `openProposalTurn`, because its two
 * buttons cannot be inside a message.
 */
export function buildChatMessages(turns, openQuestion) {
  // After a lost response, a refetch can already hold the open question.
  const isQuestionUnlisted = openQuestion && !turns.some(({ id }) => id === openQuestion.id);
  const allTurns = isQuestionUnlisted ? [openQuestion, ...turns] : turns;
  const openProposalTurn =
    !openQuestion && turns[0]?.proposal?.status === 'pending' ? turns[0] : null;
  const messages = allTurns.flatMap((turn) =>
    turn.proposal && turn !== openProposalTurn
      ? [toProposalMessage(turn), toTextMessage(turn)]
      : toTextMessage(turn),
  );
  return { messages, openProposalTurn };
}
