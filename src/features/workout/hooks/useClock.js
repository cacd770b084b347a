import { useEffect, useState } from 'react';
import { useOnResume } from '../../../shared/hooks/useOnResume';

const SECOND_MS = 1000;

/** Returns the current time in ms, updated at every whole second before or after `referenceMs`. */
export function useClock(referenceMs) {
  const [nowMs, setNowMs] = useState(Date.now);

  useOnResume(() => setNowMs(Date.now()));

  useEffect(() => {
    let timeout;
    function scheduleTick() {
      const delayMs = (((referenceMs - Date.now()) % SECOND_MS) + SECOND_MS) % SECOND_MS;
      timeout = setTimeout(() => {
        setNowMs(Date.now());
        scheduleTick();
      }, delayMs || SECOND_MS);
    }
    scheduleTick();
    return () => clearTimeout(timeout);
  }, [referenceMs]);

  return nowMs;
}

/** Returns the whole seconds left on `timer`. */
export function useRemainingSec({ startedAtMs, endsAtMs }) {
  const nowMs = Math.max(useClock(endsAtMs), startedAtMs);
  return Math.max(0, Math.ceil((endsAtMs - nowMs) / SECOND_MS));
}
