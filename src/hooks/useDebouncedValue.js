import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 250;

export function useDebouncedValue(value) {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(setDebouncedValue, DEBOUNCE_DELAY_MS, value);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}
