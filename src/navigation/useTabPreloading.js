import { useEffect } from 'react';
import { useHasLaunchSettled } from './useHasLaunchSettled';

// The gap leaves the JavaScript thread free for a tap between two tabs.
const PRELOAD_INTERVAL_MS = 300;

/** Renders the unopened tabs one by one after launch, so that their first open is immediate. */
export function useTabPreloading(navigation) {
  const hasLaunchSettled = useHasLaunchSettled();

  useEffect(() => {
    if (!hasLaunchSettled) return undefined;
    let timer;
    function preloadTab(tabIndex) {
      const { routes, index: focusedIndex } = navigation.getState();
      if (tabIndex >= routes.length) return;
      if (tabIndex !== focusedIndex)
        navigation.preload(routes[tabIndex].name, routes[tabIndex].params);
      timer = setTimeout(() => preloadTab(tabIndex + 1), PRELOAD_INTERVAL_MS);
    }

    preloadTab(1);
    return () => clearTimeout(timer);
  }, [hasLaunchSettled, navigation]);
}
