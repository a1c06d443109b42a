import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Handles Android's back action while mounted. The latest handler has priority. */
export function useBackHandler(onBack) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBack();
        return true;
      },
    );
    return () => subscription?.remove();
  }, [onBack]);
}
