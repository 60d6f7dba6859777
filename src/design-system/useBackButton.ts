import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled`, Android's back button calls `onBack` instead of navigating. */
export function useBackButton(onBack: () => void, isEnabled: boolean = true): void {
  useEffect(() => {
    if (!isEnabled || process.env.EXPO_OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return (): void => subscription.remove();
  }, [onBack, isEnabled]);
}
