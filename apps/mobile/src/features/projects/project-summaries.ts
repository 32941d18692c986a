import { groupByKey } from '@site-inspection/domain/collections';
import type { Risk } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Project } from '@site-inspection/domain/records/project';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';
import { useMemo } from 'react';
import { useFocusedRecords } from '../workspaces/workspace-context';

const COVER_PHOTO_COUNT = 3;

export interface ProjectSummary {
  project: Project;
  /** Newest first. */
  coverPhotos: Photo[];
  /** One entry per open issue. */
  openRisks: Risk[];
  /** The last change to the project, its photos or its issues. */
  updatedAt: number;
}

/** Returns a summary of each project, most recently updated first, or undefined while they load. */
export function useProjectSummaries(): ProjectSummary[] | undefined {
  const projects = useFocusedRecords('projects');
  const photos = useFocusedRecords('photos');
  const issues = useFocusedRecords('issues');
  return useMemo(() => {
    if (!projects || !photos || !issues) return undefined;
    const photosByProjectId = groupByKey(photos, (photo) => photo.project_id);
    const issuesByProjectId = groupByKey(issues, (issue) => issue.project_id);
    const summaries = projects.map((project) => {
      const projectPhotos = photosByProjectId.get(project.id) ?? [];
      const projectIssues = issuesByProjectId.get(project.id) ?? [];
      return {
        project,
        coverPhotos: selectCoverPhotos(projectPhotos),
        openRisks: projectIssues.filter((issue) => isOpenStatus(issue.status)).map((issue) => issue.risk),
        updatedAt: [...projectPhotos, ...projectIssues].reduce(
          (latest, record) => Math.max(latest, record.updated_at),
          project.updated_at,
        ),
      };
    });
    return summaries.sort((a, b) => b.updatedAt - a.updatedAt);
  }, [projects, photos, issues]);
}

/** Returns the newest COVER_PHOTO_COUNT of `photos` without sorting them all. */
function selectCoverPhotos(photos: readonly Photo[]): Photo[] {
  let coverPhotos: Photo[] = [];
  // Rows are mostly stored oldest first, so in reverse nearly every photo is skipped.
  for (const photo of [...photos].reverse()) {
    const oldestCover = coverPhotos[COVER_PHOTO_COUNT - 1];
    if (oldestCover && oldestCover.taken_at >= photo.taken_at) continue;
    coverPhotos = [...coverPhotos, photo].sort((a, b) => b.taken_at - a.taken_at).slice(0, COVER_PHOTO_COUNT);
  }
  return coverPhotos;
}
