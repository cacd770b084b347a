import { createStore, del, get, keys, set } from 'idb-keyval';
import { getDevSettings, setDevSettings } from '../devSettings';
import { createFakeHealthStore, HEALTH_CONTROLS } from '../fakes/createFakeHealthStore';
import { createFakeNotifications, NOTIFICATION_CONTROLS } from '../fakes/createFakeNotifications';
import { createFakePermissions, PERMISSION_CONTROLS } from '../fakes/createFakePermissions';
import { createBrowserPoseEstimator, POSE_CONTROLS } from '../pose/createBrowserPoseEstimator';
import { browserFileStore } from './browserFileStore';
import { ignoreSvgPropWarnings } from './ignoreSvgPropWarnings';

const TOKENS_KEY = 'tokens';

export function createBrowserServices({ apiUrl }) {
  ignoreSvgPropWarnings();
  const valueStore = createStore('tercet', 'values');
  return {
    apiUrl,
    crashReporter: { reportError: console.error },
    fileStore: browserFileStore,
    healthStore: createFakeHealthStore(getDevSettings, setDevSettings),
    notifications: createFakeNotifications(getDevSettings, setDevSettings),
    permissions: createFakePermissions(getDevSettings, setDevSettings),
    poseEstimator: createBrowserPoseEstimator(getDevSettings),
    keyValueStore: {
      getItem: async (key) => (await get(key, valueStore)) ?? null,
      setItem: (key, text) => set(key, text, valueStore),
      removeItem: (key) => del(key, valueStore),
      getAllKeys: () => keys(valueStore),
    },
    tokenStore: {
      getTokens: async () => JSON.parse(localStorage.getItem(TOKENS_KEY)),
      setTokens: async (tokens) => localStorage.setItem(TOKENS_KEY, JSON.stringify(tokens)),
      clearTokens: async () => localStorage.removeItem(TOKENS_KEY),
    },
    devControls: [
      ...PERMISSION_CONTROLS,
      ...NOTIFICATION_CONTROLS,
      ...HEALTH_CONTROLS,
      ...POSE_CONTROLS,
    ],
  };
}
