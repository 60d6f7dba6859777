import { useEffect, useState } from 'react';

const TYPING_DELAY_MS = 200;

/** `value`, once it has stayed the same for `delayMs`. */
export function useDebouncedValue<Value>(value: Value, delayMs: number = TYPING_DELAY_MS): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return (): void => clearTimeout(timer);
  }, [value, delayMs]);

  return debouncedValue;
}
