/** `denied` means that only the system settings can grant it. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface DevicePermission {
  getPermission: () => Promise<PermissionState>;
  requestPermission: () => Promise<PermissionState>;
}

export type HapticEffect = 'selection' | 'impact' | 'success' | 'error';

/** The screen stays on while any tag holds the lock. */
export interface WakeLockService {
  acquireLock: (tag: string) => Promise<void>;
  releaseLock: (tag: string) => Promise<void>;
}

export interface DeviceLocale {
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  usesFeet: boolean;
}

/** Dates are `YYYY-MM-DD`. An inline picker calls `onChange`; a dialog calls `onConfirm` or `onCancel`. */
export interface DatePickerProps {
  value: string;
  onChange: (date: string) => void;
  onConfirm: (date: string) => void;
  onCancel: () => void;
}
