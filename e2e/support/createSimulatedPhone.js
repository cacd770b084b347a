import axios from 'axios';
import { ApiError } from '../../src/api/ApiError';
import { createApiClient } from '../../src/api/createApiClient';
import { createTokenManager } from '../../src/api/createTokenManager';
import { openRecordStore } from '../../src/storage/openRecordStore';
import { createOutboxUploader } from '../../src/sync/createOutboxUploader';
import { downloadChanges } from '../../src/sync/downloadChanges';
import { createMemoryKeyValueStore } from '../../test/createMemoryKeyValueStore';

const sendHttpRequest = axios.getAdapter('http');

class SimulatedCrash extends Error {}

/**
 * Runs the app's real record store, sync and API client in Node, with injectable faults.
 * `onOutboxWrite(entry)` observes each write at the moment it becomes durable.
 */
export function createSimulatedPhone({ initialTokens, onOutboxWrite }) {
  const disk = createMemoryKeyValueStore();
  let tokens = initialTokens;
  let app = null;
  let faults = {};

  function countStorageWrite() {
    faults.writesBeforeCrash -= 1;
    if (faults.writesBeforeCrash < 0) throw new SimulatedCrash();
  }

  const keyValueStore = {
    ...disk,
    async setItem(key, text) {
      countStorageWrite();
      if (key.includes('/outbox/')) onOutboxWrite(JSON.parse(text));
      await disk.setItem(key, text);
    },
    async removeItem(key) {
      countStorageWrite();
      await disk.removeItem(key);
    },
  };

  async function sendFaultyRequest(config) {
    const fault = faults.requestFaults.shift();
    if (fault === 'lostRequest') throw new Error('Network Error');
    if (fault === 'expiredToken') config.headers.Authorization = 'Bearer expired';
    const response = await sendHttpRequest(config);
    if (fault === 'concurrentWrite') await faults.writeConcurrently(app);
    if (fault === 'lostResponse') throw new Error('Network Error');
    return response;
  }

  async function launchApp() {
    const clientOptions = { baseUrl: process.env.E2E_API_URL, httpAdapter: sendFaultyRequest };
    const tokenManager = createTokenManager({
      anonymousClient: createApiClient(clientOptions),
      initialTokens: tokens,
      onTokensChange(newTokens) {
        countStorageWrite();
        tokens = newTokens;
      },
      onRevocation() {
        throw new Error('The server refused a refresh token that was never revoked');
      },
    });
    const recordStore = await openRecordStore(keyValueStore, 'user');
    const connection = {
      recordStore,
      apiClient: createApiClient({ ...clientOptions, tokenManager }),
    };
    const uploadOutbox = createOutboxUploader(connection);
    return {
      recordStore,
      syncRecords: () => uploadOutbox().then(() => downloadChanges(connection)),
    };
  }

  /** Runs `action({ recordStore, syncRecords })` under the faults, relaunching after a crash. */
  async function runAction(
    action,
    { clockSkewMs = 0, writesBeforeCrash = Infinity, requestFaults = [], writeConcurrently } = {},
  ) {
    faults = { writesBeforeCrash, requestFaults: [...requestFaults], writeConcurrently };
    const getRealTimeMs = Date.now;
    Date.now = () => getRealTimeMs() + clockSkewMs;
    try {
      app ??= await launchApp();
      return await action(app);
    } catch (error) {
      const isInjected =
        error instanceof SimulatedCrash || (error instanceof ApiError && requestFaults.length > 0);
      if (!isInjected) throw error;
      return null;
    } finally {
      Date.now = getRealTimeMs;
      if (faults.writesBeforeCrash < 0) app = null;
    }
  }

  return { runAction };
}
