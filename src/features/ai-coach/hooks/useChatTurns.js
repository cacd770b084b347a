import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useApi } from '../../../api';
import { showToast } from '../../../shared/components';
import { getErrorMessage } from '../../../shared/utils/getErrorMessage';

const CHAT_QUERY_KEY = ['aiChat'];

function selectChat({ pages }) {
  return {
    turns: pages.flatMap(({ items }) => items),
    isModelAvailable: pages[0].isModelAvailable,
  };
}

/** Queries `{ turns, isModelAvailable }`, newest turn first. The thread stays readable offline. */
export function useChatTurns() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: CHAT_QUERY_KEY,
    queryFn: ({ pageParam, signal }) =>
      api.get('/ai/chat', { params: { cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: selectChat,
    meta: { isPersisted: true },
  });
}

/** Returns a function that replaces each cached page with `updatePage(page, pageIndex)`. */
export function useUpdateChatPages() {
  const queryClient = useQueryClient();
  return async (updatePage) => {
    // A response that is already on its way would undo the update.
    await queryClient.cancelQueries({ queryKey: CHAT_QUERY_KEY });
    queryClient.setQueryData(CHAT_QUERY_KEY, (data) => ({
      ...data,
      pages: data.pages.map(updatePage),
    }));
  };
}

export function useClearChat() {
  const api = useApi();
  const updatePages = useUpdateChatPages();
  return useMutation({
    mutationFn: () => api.delete('/ai/chat'),
    onSuccess: () => updatePages((page) => ({ ...page, items: [], nextCursor: null })),
  });
}

export function useSetProposalStatus(turnId) {
  const api = useApi();
  const updatePages = useUpdateChatPages();
  return useMutation({
    mutationFn: (status) => api.put(`/ai/chat/${turnId}`, { status }),
    onSuccess: (turn) =>
      updatePages((page) => ({
        ...page,
        items: page.items.map((item) => (item.id === turnId ? turn : item)),
      })),
    onError: (error, status) =>
      showToast(
        status === 'applied'
          ? { message: "The change is saved, but the chat couldn't be updated." }
          : { message: getErrorMessage(error), isError: true },
      ),
  });
}
