import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * `saveAndLeave` runs `saveInput` and goes back if it resolves to a truthy value. Leaving happens
 * after a render with `isSaved` true, so that the screen's DiscardGuard is already off.
 */
export function useLeaveAfterSave(saveInput) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);

  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return { isSaved, saveAndLeave: async (input) => setIsSaved(Boolean(await saveInput(input))) };
}
