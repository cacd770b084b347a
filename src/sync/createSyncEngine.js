import { createStore } from 'zustand/vanilla';
import { ApiError } from '../api/ApiError';
import { createSerialQueue } from '../shared/utils/createSerialQueue';
import { createOutboxUploader } from './createOutboxUploader';
import { downloadChanges } from './downloadChanges';

// The first screen renders from stored records, and syncing would compete with it.
const LAUNCH_DELAY_MS = 1000;
const FIRST_RETRY_DELAY_MS = 1000;
const POLL_INTERVAL_MS = 60_000;

function getDelayMs(failureCount) {
  if (failureCount === 0) return POLL_INTERVAL_MS;
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), POLL_INTERVAL_MS);
}

/** Decides when to sync: after a local write, after a failure with backoff, and on an interval. */
export function createSyncEngine({ recordStore, apiClient, reportError }) {
  const uploadOutbox = createOutboxUploader({ recordStore, apiClient });
  const enqueueTask = createSerialQueue();
  let queuedRun = null;
  let failureCount = 0;
  let isStarted = false;
  let timer = null;

  function readStoreStatus() {
    const entries = recordStore.listOutboxEntries();
    const failedCount = entries.filter(({ failureCode }) => failureCode).length;
    return {
      failedCount,
      pendingCount: entries.length - failedCount,
      hasDownloadedHistory: recordStore.hasDownloadedHistory(),
    };
  }

  const statusStore = createStore(() => ({
    ...readStoreStatus(),
    isSyncing: false,
    downloadProgress: 0,
    error: null,
  }));

  async function runSync() {
    queuedRun = null;
    clearTimeout(timer);
    statusStore.setState({ isSyncing: true });
    let failure = null;
    try {
      do {
        await uploadOutbox();
        await downloadChanges({ recordStore, apiClient }, (downloadProgress) =>
          statusStore.setState({ downloadProgress }),
        );
      } while (readStoreStatus().pendingCount > 0);
    } catch (error) {
      failure = error;
      if (!(error instanceof ApiError)) reportError(error);
    }
    failureCount = failure ? failureCount + 1 : 0;
    statusStore.setState({ isSyncing: false, error: failure });
    if (isStarted) timer = setTimeout(syncNow, getDelayMs(failureCount));
    return failure === null;
  }

  /** Uploads the outbox, then downloads changes. Resolves to whether both finished. */
  function syncNow() {
    queuedRun ??= enqueueTask(runSync);
    return queuedRun;
  }

  function handleStoreWrite() {
    const previousStatus = statusStore.getState();
    const status = readStoreStatus();
    statusStore.setState(status);
    if (status.pendingCount > previousStatus.pendingCount && !previousStatus.isSyncing) syncNow();
  }

  /** Starts automatic syncing, and returns the function that stops it. */
  function startSyncing() {
    isStarted = true;
    const removeListener = recordStore.addListener(handleStoreWrite);
    timer = setTimeout(syncNow, recordStore.hasDownloadedHistory() ? LAUNCH_DELAY_MS : 0);
    return () => {
      isStarted = false;
      removeListener();
      clearTimeout(timer);
    };
  }

  return { statusStore, syncNow, startSyncing };
}
