import { indexById } from '@site-inspection/domain/collections';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Phase } from '@site-inspection/domain/records/project';
import { useMemo } from 'react';
import { useHiddenPhotoIds } from '../photos/photo-deletion';
import { useFocusedRecords } from '../workspaces/workspace-context';
import { useProject } from './project-context';

/**
 * Returns the open project's live records, or undefined while they load. Each list keeps its identity until
 * one of its records changes. A reference to a phase or issue that was deleted on this phone reads as null.
 */
export function useProjectContent(): ProjectContent | undefined {
  const { project, phases } = useProject();
  const filter = { project_id: project.id };
  const storedPhotos = useFocusedRecords('photos', filter);
  const storedIssues = useFocusedRecords('issues', filter);
  const storedMeasurements = useFocusedRecords('measurements', filter);
  const markups = useFocusedRecords('markups', filter);
  const issuePhotos = useFocusedRecords('issue_photos', filter);

  const hiddenIds = useHiddenPhotoIds();
  const photos = useMemo(
    () => storedPhotos && clearDeletedPhases(storedPhotos, phases).filter(({ id }) => !hiddenIds.has(id)),
    [storedPhotos, phases, hiddenIds],
  );
  const issues = useMemo(() => storedIssues && clearDeletedPhases(storedIssues, phases), [storedIssues, phases]);
  const measurements = useMemo(
    () => storedMeasurements && issues && clearDeletedIssues(clearDeletedPhases(storedMeasurements, phases), issues),
    [storedMeasurements, phases, issues],
  );
  return useMemo(
    () =>
      photos &&
      issues &&
      measurements &&
      markups &&
      issuePhotos && { phases, photos, issues, measurements, markups, issuePhotos },
    [phases, photos, issues, measurements, markups, issuePhotos],
  );
}

function clearDeletedPhases<Item extends { phase_id: string | null }>(
  items: readonly Item[],
  phases: readonly Phase[],
): Item[] {
  const phasesById = indexById(phases);
  return items.map((item) =>
    item.phase_id === null || phasesById.has(item.phase_id) ? item : { ...item, phase_id: null },
  );
}

function clearDeletedIssues(measurements: readonly Measurement[], issues: readonly Issue[]): Measurement[] {
  const issuesById = indexById(issues);
  return measurements.map((item) =>
    item.issue_id === null || issuesById.has(item.issue_id) ? item : { ...item, issue_id: null },
  );
}
