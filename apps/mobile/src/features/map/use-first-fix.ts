import type { Coordinates } from '@site-inspection/domain/fields';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/context';

/** Calls `onFix` once each time `isEnabled` becomes true, with a position that was reported after that. */
export function useFirstFix(isEnabled: boolean, onFix: (position: Coordinates) => void): void {
  const { location, monitoring } = useServices();
  const handleFix = useEffectEvent(onFix);
  useEffect(() => {
    if (!isEnabled) return;
    let isPending = true;
    const subscription = location
      .watchPosition(({ lat, lng }) => {
        if (isPending) handleFix({ lat, lng });
        isPending = false;
      })
      .catch(monitoring.reportError);
    return () => {
      isPending = false;
      void subscription.then((stopWatching) => stopWatching?.());
    };
  }, [isEnabled, location, monitoring]);
}
