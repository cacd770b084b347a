import { createStore } from 'zustand/vanilla';
import { createFakeBilling } from '../dev/fakes/createFakeBilling';
import { createFakeHealthStore } from '../dev/fakes/createFakeHealthStore';
import { createFakeNotifications } from '../dev/fakes/createFakeNotifications';
import { createFakePermissions } from '../dev/fakes/createFakePermissions';
import { createFakeHttpAdapter } from './createFakeHttpAdapter';
import { createMemoryKeyValueStore } from './createMemoryKeyValueStore';

/** Returns in-memory services. `settings` configures the fakes, which record to `settingsStore`. */
export function createTestServices({ tokens = null, http = {}, settings = {} } = {}) {
  const settingsStore = createStore(() => ({ ...settings, tokens }));
  const { getState, setState } = settingsStore;
  return {
    settingsStore,
    apiUrl: 'http://127.0.0.1',
    httpAdapter: createFakeHttpAdapter(http),
    billing: createFakeBilling(getState),
    crashReporter: { reportError: jest.fn() },
    fileStore: { deleteAccountFiles: jest.fn() },
    healthStore: createFakeHealthStore(getState, setState),
    keyValueStore: createMemoryKeyValueStore(),
    notifications: createFakeNotifications(getState, setState),
    permissions: createFakePermissions(getState, setState),
    tokenStore: {
      getTokens: async () => getState().tokens,
      setTokens: async (newTokens) => setState({ tokens: newTokens }),
      clearTokens: async () => setState({ tokens: null }),
    },
  };
}
