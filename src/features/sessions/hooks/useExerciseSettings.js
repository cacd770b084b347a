import keyBy from 'lodash/keyBy';
import { useRecordQuery, useRecordStore, useRecordWriter } from '../../../storage';

const DEFAULT_SETTING = { note: '', weightUnit: null };

/** Queries the user's settings by exercise id. An exercise that was never adjusted has none. */
export function useExerciseSettings() {
  return useRecordQuery({
    queryKey: ['exerciseSettingsById'],
    collections: ['exerciseSettings'],
    readData: async (recordStore) => keyBy(await recordStore.getRecords('exerciseSettings'), 'id'),
  });
}

/** Returns an exercise's `setting`, and `saveSetting`, which merges changes into it. */
export function useExerciseSetting(exerciseId) {
  const recordStore = useRecordStore();
  const { saveRecord } = useRecordWriter();
  const { data: settingsById } = useExerciseSettings();

  async function saveSetting(changes) {
    const storedSetting = await recordStore.findRecord('exerciseSettings', exerciseId);
    return saveRecord('exerciseSettings', { ...storedSetting, ...changes, id: exerciseId });
  }

  return { setting: settingsById?.[exerciseId] ?? DEFAULT_SETTING, saveSetting };
}
