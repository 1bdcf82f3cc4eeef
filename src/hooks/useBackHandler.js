import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls the memoized `onBack` instead of navigating. */
export function useBackHandler(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
