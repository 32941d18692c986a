import { groupByKey, indexById } from './collections';
import { convertFromEpochDay, getCaptureEpochDay } from './dates';
import type { Photo } from './records/photo';
import type { Phase } from './records/project';

export interface PhotoGroup {
  /** Null for photos with no phase, or whose phase was deleted. */
  phase: Phase | null;
  photoCount: number;
  days: { date: string; photos: Photo[] }[];
}

/** Groups by phase, then by the local day of capture. Phases, days and photos are each newest first. */
export function groupPhotos(photos: readonly Photo[], phases: readonly Phase[]): PhotoGroup[] {
  const phasesById = indexById(phases);
  const sortedPhotos = [...photos].sort((a, b) => b.taken_at - a.taken_at || (a.id < b.id ? -1 : 1));
  const photosByPhase = groupByKey(sortedPhotos, (photo) => phasesById.get(photo.phase_id ?? '') ?? null);
  return [...photosByPhase].map(([phase, phasePhotos]) => ({
    phase,
    photoCount: phasePhotos.length,
    days: [...groupByKey(phasePhotos, getCaptureEpochDay)]
      .map(([epochDay, dayPhotos]) => ({ date: convertFromEpochDay(epochDay), photos: dayPhotos }))
      .sort((a, b) => (a.date < b.date ? 1 : -1)),
  }));
}
