import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** For a step within a screen: Android's Back calls `onBack`, and doesn't leave the screen. */
export function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
