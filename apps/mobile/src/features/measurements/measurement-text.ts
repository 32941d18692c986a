import { formatMeasurement, type UnitPreference } from '@site-inspection/domain/units';

export function formatLength(lengthM: number, units: UnitPreference): string {
  return formatMeasurement({ kind: 'distance', value_m: lengthM }, units);
}
