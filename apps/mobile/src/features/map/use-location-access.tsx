import type { Coordinates } from '@site-inspection/domain/fields';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../../services/context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useDevicePermission } from '../shell/use-device-permission';

interface LocationAccess {
  isGranted: boolean;
  /** Resolves to whether location is allowed. If it is not, `deniedSheet` explains what to do. */
  requestAccess: () => Promise<boolean>;
  deniedSheet: ReactNode;
}

export function useLocationAccess(): LocationAccess {
  const { location, openSettings } = useServices();
  const { permission, requestPermission } = useDevicePermission(location);
  const [isDenied, setIsDenied] = useState(false);
  return {
    isGranted: permission === 'granted',
    async requestAccess() {
      const isGranted = (await requestPermission()) === 'granted';
      setIsDenied(!isGranted);
      return isGranted;
    },
    deniedSheet: isDenied && (
      <ConfirmSheet
        title="Location is off"
        message="Allow location for this app in your phone’s settings to use your position."
        confirmLabel="Open settings"
        isDestructive={false}
        onConfirm={openSettings}
        onClose={() => setIsDenied(false)}
      />
    ),
  };
}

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
