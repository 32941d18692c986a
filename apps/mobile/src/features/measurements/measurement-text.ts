import type { Measurement, MeasurementKind } from '@site-inspection/domain/records/measurement';
import { formatMeasurement, type UnitPreference } from '@site-inspection/domain/units';

export const KIND_LABELS: Record<MeasurementKind, string> = { distance: 'Distance', area: 'Area' };

export function getMeasurementName({ label, kind }: Measurement): string {
  return label || KIND_LABELS[kind];
}

export function formatLength(lengthM: number, units: UnitPreference): string {
  return formatMeasurement({ kind: 'distance', value_m: lengthM }, units);
}
