import { useEffect, useState } from 'react';

/** Returns `initialValue` at first, then `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue(value, delayMs, initialValue = value) {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeout);
  }, [value, delayMs]);
  return debouncedValue;
}
