import type { Coordinates } from '@site-inspection/domain/fields';
import type { ComponentType } from 'react';
import type { DevicePermission } from './device';

export interface PositionFix extends Coordinates {
  accuracyM: number | null;
  /** When the position was measured, by the phone's clock. */
  time: number;
}

/** The sensor restarts when the identity of a callback changes. */
export interface HeadingSensorProps {
  /** Receives the direction of the back camera, in degrees clockwise from true north. */
  onChange: (heading: number) => void;
  onError: (error: unknown) => void;
}

export interface LocationService extends DevicePermission {
  /** Needs the permission. Resolves to the function that stops it. */
  watchPosition: (listener: (fix: PositionFix) => void) => Promise<() => void>;
  /** Needs the permission. Renders nothing, and reports while it is mounted. */
  HeadingSensor: ComponentType<HeadingSensorProps>;
  /** Returns null if nothing matches. Throws `service_unavailable`, or on Android `permission_denied`. */
  findAddress: (address: string) => Promise<Coordinates | null>;
}
