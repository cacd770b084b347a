import { randomUUID } from 'expo-crypto';
import unionBy from 'lodash/unionBy';
import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useApi } from '../../../api';
import { ApiError } from '../../../api/ApiError';
import { useCancellableMutation } from '../../../shared/hooks/useCancellableMutation';
import { useSyncNow } from '../../../sync';
import { useUpdateChatPages } from './useChatTurns';

const ANSWER_TIMEOUT_MS = 30_000;

/** Sends questions. `openQuestion` is the user's turn while it is pending or has an `error`. */
export function useAskCoach() {
  const api = useApi();
  const syncNow = useSyncNow();
  const updatePages = useUpdateChatPages();
  const unansweredQuestionRef = useRef(null);

  const { mutate, variables, isPending, error, cancelMutation } = useCancellableMutation({
    async mutationFn({ id, text }, signal) {
      // The server answers from its own records, so the workout just finished must be there.
      if (!(await syncNow())) throw new ApiError({ code: 'network_error' });
      return api.post('/ai/chat', { id, text }, { signal, timeoutMs: ANSWER_TIMEOUT_MS });
    },
    onSuccess(answer, question) {
      unansweredQuestionRef.current = null;
      AccessibilityInfo.announceForAccessibility(answer.text);
      return updatePages((page, pageIndex) =>
        pageIndex === 0 ? { ...page, items: unionBy([answer, question], page.items, 'id') } : page,
      );
    },
  });

  /** Sending an unanswered `text` again reuses its id, so that the server stores it once. */
  function askQuestion(text) {
    const previousQuestion = unansweredQuestionRef.current;
    const id = previousQuestion?.text === text ? previousQuestion.id : randomUUID();
    unansweredQuestionRef.current = { id, role: 'user', text, createdAt: new Date().toISOString() };
    mutate(unansweredQuestionRef.current);
  }

  return {
    openQuestion: isPending || error ? variables : null,
    error,
    askQuestion,
    cancelQuestion: cancelMutation,
  };
}
