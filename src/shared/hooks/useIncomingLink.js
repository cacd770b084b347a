import * as Linking from 'expo-linking';
import { useEffect, useEffectEvent } from 'react';

// Listeners mount again at each sign-in, and the launch URL must be handled only once.
const checkedLaunchPatterns = new Set();

/** Calls `onMatch(match)` for the launch URL and each later URL that matches the constant `pattern`. */
export function useIncomingLink(pattern, onMatch) {
  const handleUrl = useEffectEvent((url) => {
    const match = url?.match(pattern);
    if (match) onMatch(match);
  });

  useEffect(() => {
    if (!checkedLaunchPatterns.has(pattern)) Linking.getInitialURL().then((url) => handleUrl(url));
    checkedLaunchPatterns.add(pattern);
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, [pattern]);
}
