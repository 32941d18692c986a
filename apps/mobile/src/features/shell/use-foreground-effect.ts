import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onForeground` each time the app returns to the foreground, for example from the system settings. */
export function useForegroundEffect(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && handleForeground());
    return () => subscription.remove();
  }, []);
}
