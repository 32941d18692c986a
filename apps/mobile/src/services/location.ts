import type { Coordinates } from '@site-inspection/domain/fields';
import type { DevicePermission } from './device';

export interface PositionFix extends Coordinates {
  accuracyM: number | null;
  /** When the position was measured. */
  time: number;
}

/** Each `watch` function needs the permission, and resolves to the function that stops it. */
export interface LocationService extends DevicePermission {
  watchPosition: (listener: (fix: PositionFix) => void) => Promise<() => void>;
  /** Degrees clockwise from true north. */
  watchHeading: (listener: (heading: number) => void) => Promise<() => void>;
  /** Returns null if nothing matches. Throws `service_unavailable`, or on Android `permission_denied`. */
  findAddress: (address: string) => Promise<Coordinates | null>;
}
