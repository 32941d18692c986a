import { useEffect, useState } from 'react';
import { useServices } from '../../services/context';

/** Returns the latest value of `location.watchPosition` or `location.watchHeading` while `isEnabled`. */
export function useSensor<Value>(
  watchValue: (listener: (value: Value) => void) => Promise<() => void>,
  isEnabled: boolean,
): Value | null {
  const { monitoring } = useServices();
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = watchValue(setValue).catch(monitoring.reportError);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [watchValue, isEnabled, monitoring]);
  return isEnabled ? value : null;
}
