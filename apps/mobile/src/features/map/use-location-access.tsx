import { type ReactNode, useState } from 'react';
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
