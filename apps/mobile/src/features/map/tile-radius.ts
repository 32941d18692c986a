import type { Coordinates } from '@site-inspection/domain/fields';
import { DEFAULT_TILE_RADIUS_M, MAX_TILE_RADIUS_M, MIN_TILE_RADIUS_M } from '@site-inspection/domain/limits';
import { isPositionInPack, type PackArea } from '@site-inspection/domain/tile-pack';
import { type DistanceUnit, UNIT_SIZES } from '@site-inspection/domain/units';

const RADIUS_STEPS_M = [
  MIN_TILE_RADIUS_M,
  200,
  DEFAULT_TILE_RADIUS_M,
  800,
  1500,
  3000,
  5000,
  10_000,
  MAX_TILE_RADIUS_M,
];

export function listRadiusChoices(currentRadiusM: number): number[] {
  return [...new Set([...RADIUS_STEPS_M, currentRadiusM])].sort((a, b) => a - b);
}

/** Returns the smallest larger radius that covers every one of `positions` that a pack can reach, or null. */
export function findCoveringRadiusM(area: PackArea, positions: readonly Coordinates[]): number | null {
  const isCovered = (position: Coordinates, radiusM: number): boolean =>
    isPositionInPack(position, { ...area, tile_radius_m: radiusM });
  const reachablePositions = positions.filter(
    (position) => !isPositionInPack(position, area) && isCovered(position, MAX_TILE_RADIUS_M),
  );
  if (reachablePositions.length === 0) return null;
  return RADIUS_STEPS_M.find((radiusM) => reachablePositions.every((position) => isCovered(position, radiusM))) ?? null;
}

/** "400 m", "1.5 km", "1,310 ft" */
export function formatRadius(radiusM: number, unit: DistanceUnit): string {
  if (unit === 'ft') return `${(Math.round(radiusM / UNIT_SIZES.ft / 10) * 10).toLocaleString('en-US')} ft`;
  return radiusM < 1000 ? `${radiusM} m` : `${radiusM / 1000} km`;
}
