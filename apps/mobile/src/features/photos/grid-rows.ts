import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import type { PhotoGroup } from '@site-inspection/domain/photo-groups';
import type { Photo } from '@site-inspection/domain/records/photo';

export const COLUMN_COUNT = 3;
export const TILE_GAP = 2;

export type GridRow = { key: string } & (
  | { type: 'phase'; name: string; photoCount: number }
  | { type: 'day'; date: string; photos: Photo[] }
  | { type: 'photos'; photos: Photo[] }
);

/** Flattens `groups` into the rows of a virtualized list. */
export function buildGridRows(groups: readonly PhotoGroup[]): GridRow[] {
  const rows: GridRow[] = [];
  for (const { phase, photoCount, days } of groups) {
    const phaseKey = phase?.id ?? 'no-phase';
    rows.push({ type: 'phase', key: phaseKey, name: phase?.name ?? NO_PHASE_LABEL, photoCount });
    for (const { date, photos } of days) {
      rows.push({ type: 'day', key: `${phaseKey}/${date}`, date, photos });
      for (let index = 0; index < photos.length; index += COLUMN_COUNT) {
        rows.push({
          type: 'photos',
          key: `${phaseKey}/${date}/${index}`,
          photos: photos.slice(index, index + COLUMN_COUNT),
        });
      }
    }
  }
  return rows;
}
