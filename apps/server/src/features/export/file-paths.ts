import { formatCaptureTime, getCaptureDate } from '@site-inspection/domain/dates';
import { sanitizeFileName } from '@site-inspection/domain/file-names';
import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import { getUtcDate } from '@site-inspection/domain/time-zones';
import type { ExportContent } from './export-content';

/** The path in the archive, by record id, of each photo and report that has a file. */
export type FilePaths = ReadonlyMap<string, string>;

export function assignFilePaths({ phases, photos, reports }: ExportContent): FilePaths {
  const allocatePath = createPathAllocator();
  const directoriesByPhaseId = new Map(
    [{ id: null, name: NO_PHASE_LABEL }, ...phases].map(({ id, name }) => [
      id,
      allocatePath(`photos/${sanitizeFileName(name)}`),
    ]),
  );
  const paths = new Map<string, string>();
  for (const photo of photos.filter(({ sha256 }) => sha256 !== null)) {
    const directory = `${directoriesByPhaseId.get(photo.phase_id)}/${getCaptureDate(photo)}`;
    const time = formatCaptureTime(photo).slice(-'HH:mm'.length).replace(':', '');
    paths.set(photo.id, `${allocatePath(`${directory}/${time}-${photo.id.slice(0, 8)}`)}.jpg`);
  }
  for (const report of reports.filter(({ sha256 }) => sha256 !== null)) {
    paths.set(
      report.id,
      `${allocatePath(`reports/${getUtcDate(report.created_at)} ${sanitizeFileName(report.title)}`)}.pdf`,
    );
  }
  return paths;
}

/** Returns a function that appends " (2)", " (3)" and so on to a used path. Windows and macOS ignore case. */
function createPathAllocator(): (preferredPath: string) => string {
  const usedPaths = new Set<string>();
  return (preferredPath) => {
    let path = preferredPath;
    for (let number = 2; usedPaths.has(path.toUpperCase()); number += 1) path = `${preferredPath} (${number})`;
    usedPaths.add(path.toUpperCase());
    return path;
  };
}
