import { useLocalValue } from '../../../storage';

const DEFAULT_PREFERENCES = { facing: 'front', isMuted: false };

/** The camera and voice choices, remembered on this phone. */
export function usePreferences() {
  const { value, setValue } = useLocalValue('formCheckPreferences', DEFAULT_PREFERENCES);
  return { ...value, updatePreferences: (changes) => setValue({ ...value, ...changes }) };
}
