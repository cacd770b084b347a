import { useEffect, useState } from 'react';
import { getToday } from '../utils/days';
import { MINUTE_MS } from '../utils/durations';
import { useOnResume } from './useOnResume';

/** Returns the current local day. It changes at midnight and when the app resumes on a new day. */
export function useToday() {
  const [today, setToday] = useState(getToday);

  useOnResume(() => setToday(getToday()));

  // Checking on each minute boundary also follows a change of clock or time zone.
  useEffect(() => {
    let timer;
    function scheduleCheck() {
      timer = setTimeout(
        () => {
          setToday(getToday());
          scheduleCheck();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleCheck();
    return () => clearTimeout(timer);
  }, []);

  return today;
}
