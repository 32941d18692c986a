import { DAY_MS, HOUR_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import type { Coordinates } from '@site-inspection/domain/fields';
import { computeMetresPerPixel, projectToPixel, unprojectPixel } from '@site-inspection/domain/tile-math';
import type { AssetSet } from './asset-set';
import type { DemoWriter } from './demo-writer';
import type { SiteOffset } from './project-definition';

export interface DemoScope {
  writer: DemoWriter;
  assets: AssetSet;
  now: number;
}

export interface PhaseScope extends DemoScope {
  parentIds: { project_id: string; phase_id: string };
}

export function convertOffset({ assets }: DemoScope, [east, north]: SiteOffset): Coordinates {
  const center = projectToPixel(assets.siteCenter, 0);
  const metresPerPixel = computeMetresPerPixel(assets.siteCenter.lat, 0);
  return unprojectPixel({ x: center.x + east / metresPerPixel, y: center.y - north / metresPerPixel }, 0);
}

/** Returns an instant in the site visit of `ageDays` ago. Visits start at 09:00, or earlier if today's would not be over. */
export function getVisitTime({ now }: DemoScope, ageDays: number, elapsedMinutes = 0): number {
  const startTime = Math.min(new Date(now).setHours(9, 0, 0, 0), now - 2 * HOUR_MS);
  return startTime - ageDays * DAY_MS + elapsedMinutes * MINUTE_MS;
}
