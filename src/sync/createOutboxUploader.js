const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const MAX_SERVER_ERROR_COUNT = 5;

function sendEntry(apiClient, { path, record, updatedAt }) {
  return record ? apiClient.put(path, record) : apiClient.delete(path, { params: { updatedAt } });
}

/** Returns a function that sends the pending entries in order, and throws on a retryable failure. */
export function createOutboxUploader({ recordStore, apiClient }) {
  let serverErrorCount = 0;

  async function isPermanentFailure({ status, code }) {
    // A response without a problem code came from a proxy, not from the server.
    if (code === 'http_error') return false;
    if (status !== 500)
      return status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status);

    // Throws while the server is unhealthy, so that an outage is not counted against the entry.
    await apiClient.get('/health');
    serverErrorCount += 1;
    return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
  }

  async function uploadEntry(entry) {
    try {
      await recordStore.acknowledgeEntry(entry, await sendEntry(apiClient, entry));
    } catch (error) {
      if (!(await isPermanentFailure(error))) throw error;
      await recordStore.rejectEntry(entry, error.code);
    }
    serverErrorCount = 0;
  }

  const findPendingEntry = () =>
    recordStore.listOutboxEntries().find((entry) => !entry.failureCode);

  return async function uploadOutbox() {
    for (let entry = findPendingEntry(); entry; entry = findPendingEntry()) {
      await uploadEntry(entry);
    }
  };
}
