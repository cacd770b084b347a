import { COLLECTIONS } from '../storage/collections';

const PAGE_TIMEOUT_MS = 60_000;

/** Applies the change feed up to its end, calling `onProgress` with a fraction after each page. */
export async function downloadChanges({ recordStore, apiClient }, onProgress) {
  let hasMore = true;
  while (hasMore) {
    const cursor = recordStore.getCursor();
    const page = await apiClient.get('/sync/changes', {
      params: { cursor },
      timeoutMs: PAGE_TIMEOUT_MS,
    });
    // A newer server can send collections that this release does not have.
    const changes = page.changes.filter(({ collection }) => collection in COLLECTIONS);
    await recordStore.applyChangePage(cursor, { ...page, changes });
    onProgress?.(page.progress);
    hasMore = page.hasMore || recordStore.getCursor() !== page.cursor;
  }
}
