import debounce from 'lodash.debounce';
import { useEffect, useMemo } from 'react';

/** Debounces the memoized `callback`. A pending call is cancelled on unmount. */
export function useDebouncedCallback(callback, delayMs) {
  const debouncedCallback = useMemo(() => debounce(callback, delayMs), [callback, delayMs]);
  useEffect(() => debouncedCallback.cancel, [debouncedCallback]);
  return debouncedCallback;
}
