import { wrapLongitude } from '@site-inspection/domain/geodesy';
import { type Issue, issueStatusSchema, riskSchema } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { z } from 'zod';

/** The value of the `phase` parameter that selects items with no phase. */
export const NULL_PHASE_VALUE = 'none';
/** Covers the rounding of positions in the map data, from which the browser computes `area`. */
const AREA_MARGIN_DEGREES = 1e-6;

// Visitors edit and truncate URLs, so an invalid parameter is ignored instead of rejected.
export const pageQuerySchema = z.object({ page: z.coerce.number().int().min(1).optional().catch(undefined) });

const phaseQuerySchema = pageQuerySchema.extend({ phase: z.string().min(1).optional().catch(undefined) });

export const issueQuerySchema = phaseQuerySchema.extend({
  status: issueStatusSchema.optional().catch(undefined),
  risk: riskSchema.optional().catch(undefined),
});

export const photoQuerySchema = phaseQuerySchema.extend({
  /** `west,south,east,north` in degrees. */
  area: z
    .string()
    .regex(/^(-?\d+(\.\d+)?,){3}-?\d+(\.\d+)?$/)
    .optional()
    .catch(undefined),
});

export type IssueQuery = z.infer<typeof issueQuerySchema>;
export type PhotoQuery = z.infer<typeof photoQuerySchema>;
export type ListQuery = IssueQuery & PhotoQuery;

export function filterIssues(issues: readonly Issue[], { phase, status, risk }: IssueQuery): Issue[] {
  return issues.filter(
    (issue) => isInPhase(issue, phase) && (!status || issue.status === status) && (!risk || issue.risk === risk),
  );
}

export function filterPhotos(photos: readonly Photo[], { phase, area }: PhotoQuery): Photo[] {
  const bounds = area?.split(',').map(Number);
  return photos.filter((photo) => isInPhase(photo, phase) && (!bounds || isInBounds(photo, bounds)));
}

/** Appends the defined values of `query` to `path`. */
export function buildUrl(path: string, query: Record<string, string | number | undefined>): string {
  const parameters = new URLSearchParams();
  for (const [name, value] of Object.entries(query)) {
    if (value !== undefined) parameters.set(name, String(value));
  }
  parameters.sort();
  return parameters.size === 0 ? path : `${path}?${parameters.toString()}`;
}

/** The fragment scrolls a phone's browser past the heading and the map, to the list. */
export function buildListUrl(path: string, query: ListQuery = {}): string {
  return `${buildUrl(path, query)}#content`;
}

function isInPhase(record: { phase_id: string | null }, phase: string | undefined): boolean {
  return !phase || (record.phase_id ?? NULL_PHASE_VALUE) === phase;
}

function isInBounds({ lat, lng }: Photo, [west = 0, south = 0, east = 0, north = 0]: number[]): boolean {
  if (lat === null || lng === null) return false;
  return (
    Math.abs(lat - (south + north) / 2) <= (north - south) / 2 + AREA_MARGIN_DEGREES &&
    Math.abs(wrapLongitude(lng - (west + east) / 2)) <= (east - west) / 2 + AREA_MARGIN_DEGREES
  );
}
