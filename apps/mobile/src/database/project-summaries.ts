import { groupByKey } from '@site-inspection/domain/collections';
import { issueSchema, type Risk } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { Project } from '@site-inspection/domain/records/project';
import { isOpenStatus } from '@site-inspection/domain/status-transitions';
import { z } from 'zod';
import type { LocalDatabase } from './local-database';
import { decodeRecord } from './schema';

export const SUMMARIZED_TABLES = ['projects', 'photos', 'issues'] as const;

// SQLite has window functions only from Android 11.
const COVER_PHOTOS_SQL = `
  SELECT photos.* FROM (SELECT DISTINCT project_id FROM photos) AS projects
  CROSS JOIN photos ON photos.id IN (
    SELECT id FROM photos WHERE project_id = projects.project_id ORDER BY taken_at DESC LIMIT 3
  )
  ORDER BY photos.taken_at DESC`;

const PHOTO_GROUPS_SQL = 'SELECT project_id, max(updated_at) AS updated_at FROM photos GROUP BY project_id';

const ISSUE_GROUPS_SQL = `
  SELECT project_id, max(updated_at) AS updated_at, status, risk, count(*) AS issue_count
  FROM issues GROUP BY project_id, status, risk`;

const photoGroupSchema = z.object({ project_id: z.string(), updated_at: z.number() });
const issueGroupSchema = issueSchema
  .pick({ project_id: true, updated_at: true, status: true, risk: true })
  .extend({ issue_count: z.int() });

export interface ProjectSummary {
  project: Project;
  /** At most three, newest first. */
  coverPhotos: Photo[];
  /** One entry per open issue. */
  openRisks: Risk[];
  /** The last change to the project, its photos or its issues. */
  updatedAt: number;
}

/** Returns a summary of each project, most recently updated first. SQLite aggregates, so few rows reach JavaScript. */
export async function fetchProjectSummaries(database: LocalDatabase): Promise<ProjectSummary[]> {
  const [projects, coverRows, photoRows, issueRows] = await Promise.all([
    database.fetchRecords('projects'),
    database.fetchSqlRows('photos', COVER_PHOTOS_SQL),
    database.fetchSqlRows('photos', PHOTO_GROUPS_SQL),
    database.fetchSqlRows('issues', ISSUE_GROUPS_SQL),
  ]);
  const coverPhotosByProjectId = groupByProjectId(coverRows.map((row) => decodeRecord('photos', row)));
  const photoGroupsByProjectId = groupByProjectId(photoGroupSchema.array().parse(photoRows));
  const issueGroupsByProjectId = groupByProjectId(issueGroupSchema.array().parse(issueRows));

  const summaries = projects.map((project) => {
    const photoGroups = photoGroupsByProjectId.get(project.id) ?? [];
    const issueGroups = issueGroupsByProjectId.get(project.id) ?? [];
    return {
      project,
      coverPhotos: coverPhotosByProjectId.get(project.id) ?? [],
      openRisks: issueGroups
        .filter(({ status }) => isOpenStatus(status))
        .flatMap(({ risk, issue_count }) => Array<Risk>(issue_count).fill(risk)),
      updatedAt: Math.max(...[project, ...photoGroups, ...issueGroups].map(({ updated_at }) => updated_at)),
    };
  });
  return summaries.sort((a, b) => b.updatedAt - a.updatedAt);
}

function groupByProjectId<Row extends { project_id: string }>(rows: readonly Row[]): Map<string, Row[]> {
  return groupByKey(rows, (row) => row.project_id);
}
