import { indexById } from '@site-inspection/domain/collections';
import type { GeoPoint } from '@site-inspection/domain/fields';
import { wrapLongitude } from '@site-inspection/domain/geodesy';
import { getMeasurementName } from '@site-inspection/domain/labels';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { getPackMaxZoom, MIN_PACK_ZOOM } from '@site-inspection/domain/tile-pack';
import { formatMeasurement, IMPERIAL_UNITS, METRIC_UNITS } from '@site-inspection/domain/units';
import { z } from 'zod';
import type { LinkSnapshot } from '../features/links/link-snapshot';
import { filterIssues, filterPhotos, issueQuerySchema, photoQuerySchema } from './list-query';
import type { Visit } from './visit';

/** A step is about 0.1 m. */
const STEPS_PER_DEGREE = 1e6;

/** A map shows one list with its filters. A detail page adds the `id` of its issue or photo. */
export const mapQuerySchema = z
  .object({
    ...issueQuerySchema.shape,
    ...photoQuerySchema.shape,
    list: z.enum(['issues', 'photos', 'measurements']).default('issues'),
    id: z.string().optional(),
  })
  .omit({ page: true });

export type MapQuery = z.infer<typeof mapQuerySchema>;
export type MapContent = Partial<Pick<ProjectContent, 'issues' | 'photos' | 'measurements'>>;
export type MapIssue = Pick<Issue, 'number' | 'title' | 'risk' | 'status'> & { position: GeoPoint };
export type MapMeasurement = Pick<Measurement, 'kind' | 'label' | 'points'> & { value: string; imperial_value: string };

/** Longitudes are continuous around `center`, so they pass 180 on a site that spans the antimeridian. */
export interface MapData {
  center: GeoPoint;
  min_zoom: number;
  max_native_zoom: number;
  issues: MapIssue[];
  /** Without ids, which would triple the response. A cluster opens the gallery filtered to its bounds. */
  photo_positions: GeoPoint[];
  measurements: MapMeasurement[];
}

export function buildMapData({ snapshot, tileSource }: Visit, query: MapQuery): MapData {
  const { project } = snapshot;
  const { issues = [], photos = [], measurements = [] } = selectMapContent(snapshot, query);

  function normalizePosition([lat, lng]: GeoPoint): GeoPoint {
    const continuousLng = project.center_lng + wrapLongitude(lng - project.center_lng);
    return [roundDegrees(lat), roundDegrees(continuousLng)];
  }

  return {
    center: [project.center_lat, project.center_lng],
    min_zoom: MIN_PACK_ZOOM,
    max_native_zoom: getPackMaxZoom(project, tileSource.max_zoom),
    issues: issues.map(({ number, title, risk, status, lat, lng }) => ({
      number,
      title,
      risk,
      status,
      position: normalizePosition([lat, lng]),
    })),
    photo_positions: photos.flatMap(({ lat, lng }) =>
      lat === null || lng === null ? [] : [normalizePosition([lat, lng])],
    ),
    measurements: measurements.map((measurement) => ({
      kind: measurement.kind,
      label: getMeasurementName(measurement),
      value: formatMeasurement(measurement, METRIC_UNITS),
      imperial_value: formatMeasurement(measurement, IMPERIAL_UNITS),
      points: measurement.points.map(normalizePosition),
    })),
  };
}

function roundDegrees(degrees: number): number {
  return Math.round(degrees * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
}

function selectMapContent(snapshot: LinkSnapshot, query: MapQuery): MapContent {
  switch (query.list) {
    case 'issues':
      return selectIssueMapContent(snapshot, query);
    case 'photos':
      return { photos: filterPhotos(snapshot.photos, query).filter(({ id }) => !query.id || id === query.id) };
    case 'measurements':
      return { measurements: snapshot.measurements };
  }
}

function selectIssueMapContent(snapshot: LinkSnapshot, query: MapQuery): MapContent {
  const issues = filterIssues(snapshot.issues, query).filter(({ id }) => !query.id || id === query.id);
  if (!query.id && issues.length === snapshot.issues.length) {
    // An issue's photos lie under its pin, so only the other photos get markers.
    const photos = snapshot.photos.filter(({ id }) => !snapshot.linksByPhotoId.has(id));
    return { issues, photos, measurements: snapshot.measurements };
  }
  const issuesById = indexById(issues);
  return { issues, measurements: snapshot.measurements.filter(({ issue_id }) => issuesById.has(issue_id ?? '')) };
}
