import type { MeasurementKind } from './records/measurement';

export const DISTANCE_UNITS = ['m', 'ft'] as const;
export const AREA_UNITS = ['m²', 'ft²', 'ha', 'ac'] as const;

export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type AreaUnit = (typeof AREA_UNITS)[number];
export type Unit = DistanceUnit | AreaUnit;

export interface UnitPreference {
  distance: DistanceUnit;
  area: AreaUnit;
}

export const METRIC_UNITS: UnitPreference = { distance: 'm', area: 'm²' };
export const IMPERIAL_UNITS: UnitPreference = { distance: 'ft', area: 'ft²' };

const FOOT_M = 0.3048;

/** Metres or square metres in one unit. */
export const UNIT_SIZES: Record<Unit, number> = {
  m: 1,
  ft: FOOT_M,
  'm²': 1,
  'ft²': FOOT_M ** 2,
  ha: 10_000,
  ac: 43_560 * FOOT_M ** 2,
};

const TWO_DECIMALS = new Intl.NumberFormat('en-US', { minimumFractionDigits: 2, maximumFractionDigits: 2 });

/** Formats `valueM` in `unit` without the unit symbol: "2,533.90". */
export function formatUnitValue(valueM: number, unit: Unit): string {
  return TWO_DECIMALS.format(valueM / UNIT_SIZES[unit]);
}

/** "2,533.90 m²" */
export function formatMeasurement(
  measurement: { kind: MeasurementKind; value_m: number },
  units: UnitPreference,
): string {
  const unit = units[measurement.kind];
  return `${formatUnitValue(measurement.value_m, unit)} ${unit}`;
}

/** Applies the choice of one unit. The other kind follows it into the same system, so a perimeter matches its area. */
export function selectUnit(units: UnitPreference, unit: Unit): UnitPreference {
  if (unit === units.distance) return units;
  if (unit === 'm') return METRIC_UNITS;
  if (unit === 'ft') return IMPERIAL_UNITS;
  return { distance: unit === 'm²' || unit === 'ha' ? 'm' : 'ft', area: unit };
}
