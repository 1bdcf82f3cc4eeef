import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls the memoized `callback` each time the app returns to the foreground. */
export function useForegroundEffect(callback) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
