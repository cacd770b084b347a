import { create } from 'zustand';

const STORAGE_KEY = 'devSettings';

/** The state of the fakes. The dev panel edits it, and each fake supplies its own defaults. */
export const useDevSettings = create(() =>
  JSON.parse(globalThis.localStorage?.getItem(STORAGE_KEY) ?? '{}'),
);

export const getDevSettings = useDevSettings.getState;
export const setDevSettings = useDevSettings.setState;

useDevSettings.subscribe((settings) =>
  globalThis.localStorage?.setItem(STORAGE_KEY, JSON.stringify(settings)),
);

// End-to-end tests control the fakes through this object.
globalThis.tercetDev = { getDevSettings, setDevSettings };
