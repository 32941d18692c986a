import { SECOND_MS } from '@site-inspection/domain/clock';
import { type CapturePosition, NO_POSITION } from '../../exif/capture-metadata';
import type { PositionFix } from '../../services/location';

export const MAX_FIX_AGE_MS = 15 * SECOND_MS;

export interface SensorReadings {
  fix: PositionFix | null;
  heading: number | null;
}

/** Returns the position to record for a shot at `time`. A fix older than MAX_FIX_AGE_MS is no fix. */
export function getCapturePosition({ fix, heading }: SensorReadings, time: number): CapturePosition {
  if (!fix || time - fix.time > MAX_FIX_AGE_MS) return { ...NO_POSITION, heading };
  return { lat: fix.lat, lng: fix.lng, accuracy_m: fix.accuracyM, heading };
}
