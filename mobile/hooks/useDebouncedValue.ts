import { useEffect, useState } from 'react';

/** Follows `value` once it has been unchanged for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number) {
  const [debounced, setDebounced] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebounced(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debounced;
}
