import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Routes Android's back button to `onPress` instead of the navigator. */
export function useBackButton(isEnabled: boolean, onPress: () => void) {
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onPress();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled, onPress]);
}
