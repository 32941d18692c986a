import { formatIsoInstant } from '@site-inspection/domain/csv';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { ExportContent } from './export-content';
import type { FilePaths } from './file-paths';

type Position = [lng: number, lat: number];

type Geometry =
  | { type: 'Point'; coordinates: Position }
  | { type: 'LineString'; coordinates: Position[] }
  | { type: 'Polygon'; coordinates: Position[][] };

/** An RFC 7946 FeatureCollection of the site center, the issues, the located photos and the measurements. */
export function formatGeoJson(
  { project, issues, photos, measurements, findName }: ExportContent,
  paths: FilePaths,
): string {
  const features: object[] = [];
  function addFeature(id: string, geometry: Geometry, properties: object): void {
    features.push({ type: 'Feature', id, geometry, properties });
  }

  addFeature(project.id, buildPoint(project.center_lat, project.center_lng), { kind: 'site', name: project.name });
  for (const { id, lat, lng, title, number, risk, status, phase_id } of issues)
    addFeature(id, buildPoint(lat, lng), {
      kind: 'issue',
      name: title,
      number,
      risk,
      status,
      phase: findName(phase_id),
    });
  for (const { id, lat, lng, caption, taken_at, phase_id } of photos) {
    if (lat === null || lng === null) continue;
    const properties = { file: paths.get(id) ?? null, taken_at: formatIsoInstant(taken_at), phase: findName(phase_id) };
    addFeature(id, buildPoint(lat, lng), { kind: 'photo', name: caption, ...properties });
  }
  for (const measurement of measurements) {
    const { id, kind, label, value_m, issue_id } = measurement;
    addFeature(id, buildShape(measurement), { kind, name: label, value_m, issue_id });
  }
  return JSON.stringify({ type: 'FeatureCollection', features });
}

function buildPoint(lat: number, lng: number): Geometry {
  return { type: 'Point', coordinates: [lng, lat] };
}

/** A polygon's ring must be closed and counterclockwise. */
function buildShape({ kind, points }: Measurement): Geometry {
  const positions = points.map(([lat, lng]): Position => [lng, lat]);
  if (kind === 'distance') return { type: 'LineString', coordinates: positions };
  const ring = [...positions, ...positions.slice(0, 1)];
  return { type: 'Polygon', coordinates: [isClockwise(ring) ? ring.toReversed() : ring] };
}

function isClockwise(ring: readonly Position[]): boolean {
  let doubledArea = 0;
  for (const [index, [lng, lat]] of ring.entries()) {
    const [nextLng, nextLat] = ring[index + 1] ?? [lng, lat];
    doubledArea += (nextLng - lng) * (nextLat + lat);
  }
  return doubledArea > 0;
}
