import * as Speech from 'expo-speech';
import { useEffect } from 'react';

// With its own audio session, iOS lowers the user's music for the voice instead of stopping it.
const SPEECH_OPTIONS = { language: 'en', useApplicationAudioSession: false };

/** Says "Ready" when the lifter is first in position, and then each change of the count. */
export function useSpokenCount(store, isMuted) {
  useEffect(() => {
    if (isMuted) return undefined;

    let hasStarted = store.getState().reps.length > 0;
    const unsubscribe = store.subscribe(({ status, reps }, previous) => {
      if (reps.length !== previous.reps.length) Speech.speak(String(reps.length), SPEECH_OPTIONS);
      if (status === 'counting' && !hasStarted) {
        hasStarted = true;
        Speech.speak('Ready', SPEECH_OPTIONS);
      }
    });
    return () => {
      unsubscribe();
      Speech.stop();
    };
  }, [store, isMuted]);
}
