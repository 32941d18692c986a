import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import type { DevicePermission, PermissionState } from '../../services/device';
import { useForegroundEffect } from './use-foreground-effect';

interface PermissionStatus {
  /** Null until the first check completes. */
  permission: PermissionState | null;
  requestPermission: () => Promise<PermissionState>;
}

/** Follows a device permission, also when the user changes it in the system settings. */
export function useDevicePermission(service: DevicePermission): PermissionStatus {
  const { monitoring } = useServices();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  const checkPermission = useCallback(
    () => void service.getPermission().then(setPermission, monitoring.reportError),
    [service, monitoring],
  );
  useEffect(checkPermission, [checkPermission]);
  useForegroundEffect(checkPermission);

  const requestPermission = useCallback(async () => {
    const result = await service.requestPermission();
    setPermission(result);
    return result;
  }, [service]);
  return { permission, requestPermission };
}
