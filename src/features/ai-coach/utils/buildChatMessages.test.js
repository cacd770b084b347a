import { buildChatMessages } from './buildChatMessages';

const QUESTION = { id: 'question', role: 'user', text: 'More food?' };
const buildAnswer = (status) => ({ id: 'answer', role: 'assistant', proposal: { status } });
const listIds = (messages) => messages.map(({ id }) => id);

test('returns a pending proposal that ends the thread apart from the messages', () => {
  const { messages, openProposalTurn } = buildChatMessages(
    [buildAnswer('pending'), QUESTION],
    null,
  );

  expect(listIds(messages)).toEqual(['answer', 'question']);
  expect(openProposalTurn.id).toBe('answer');
});

test('lists a decided proposal after its answer', () => {
  const { messages } = buildChatMessages([buildAnswer('applied'), QUESTION], null);

  expect(listIds(messages)).toEqual(['answer/proposal', 'answer', 'question']);
});

test('moves a pending proposal into the messages when a new question follows it', () => {
  const { messages } = buildChatMessages([buildAnswer('pending')], QUESTION);

  expect(listIds(messages)).toEqual(['question', 'answer/proposal', 'answer']);
});

test('lists an open question once when the server already has it', () => {
  const { messages } = buildChatMessages([QUESTION], QUESTION);

  expect(listIds(messages)).toEqual(['question']);
});
