import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` on the focused screen, Android's back button calls `onBack` and stays there. */
export function useHardwareBack(isEnabled, onBack) {
  const isFocused = useIsFocused();
  const handleBackPress = useEffectEvent(() => {
    onBack();
    return true;
  });

  useEffect(() => {
    // React Native for Web logs an error for each BackHandler subscription.
    if (!isEnabled || !isFocused || Platform.OS === 'web') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
