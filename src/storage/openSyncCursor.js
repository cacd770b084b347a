const STORAGE_KEY = 'sync/cursor';
const INITIAL_CURSOR = '0';

/** Holds the position in the server's change feed, and whether its end was ever reached. */
export async function openSyncCursor(storage) {
  let state = (await storage.readValue(STORAGE_KEY)) ?? {
    cursor: INITIAL_CURSOR,
    hasDownloadedHistory: false,
  };

  function saveState(changes) {
    state = { ...state, ...changes };
    return storage.writeValue(STORAGE_KEY, state);
  }

  /** Moves past `page`, unless the cursor was reset after the page was requested. */
  async function advanceCursor(requestedCursor, page) {
    if (state.cursor !== requestedCursor) return;
    if (state.cursor === page.cursor && state.hasDownloadedHistory) return;
    await saveState({
      cursor: page.cursor,
      hasDownloadedHistory: state.hasDownloadedHistory || !page.hasMore,
    });
  }

  return {
    getCursor: () => state.cursor,
    hasDownloadedHistory: () => state.hasDownloadedHistory,
    resetCursor: () => saveState({ cursor: INITIAL_CURSOR }),
    advanceCursor,
  };
}
