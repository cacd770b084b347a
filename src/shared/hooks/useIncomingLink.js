import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onMatch(match)` for the launch URL and each later URL that matches the constant `pattern`. */
export function useIncomingLink(pattern, onMatch) {
  const handleUrl = useEffectEvent((url) => {
    const match = url?.match(pattern);
    if (match) onMatch(match);
  });

  useEffect(() => {
    Linking.getInitialURL().then((url) => handleUrl(url));
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
