import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `listener` each time the app returns to the foreground. */
export function useForegroundEffect(listener: () => void) {
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  }, [listener]);
}
