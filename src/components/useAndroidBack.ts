import { createContext, use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** True below an overlay that owns Android back. The newest listener runs first, so a covered one could precede it. */
export const IsBackBlockedContext = createContext(false);

/** While `isEnabled`, Android back calls `onBack` instead of navigating. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isBlocked = use(IsBackBlockedContext);
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isEnabled || isBlocked || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isBlocked]);
}
