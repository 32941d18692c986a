import { createNameLookup } from '@site-inspection/domain/issue-csv';
import { type ProjectContent, sortPhases } from '@site-inspection/domain/project-content';
import type { IssueComment } from '@site-inspection/domain/records/comment';
import type { IssueEvent } from '@site-inspection/domain/records/issue';
import type { Project } from '@site-inspection/domain/records/project';
import type { Membership } from '@site-inspection/domain/records/workspace';
import { listColumnNames } from '@site-inspection/domain/tables';
import type { Knex } from 'knex';
import { getRow, selectRows } from '../../database/queries';
import type { Rows } from '../../database/rows';
import { loadProjectContent } from '../links/project-rows';

type ExportedReport = Omit<Rows['reports'], 'manifest' | 'workspace_id' | 'field_clocks'>;

export interface ExportContent extends ProjectContent {
  project: Project;
  reports: readonly ExportedReport[];
  issueEvents: readonly IssueEvent[];
  comments: readonly IssueComment[];
  memberships: readonly Membership[];
  /** Returns the name of a phase or a user. */
  findName: (id: string | null) => string | null;
}

/** Reads one snapshot, and releases its connection before the download starts. */
export function loadExportContent(database: Knex, projectId: string): Promise<ExportContent> {
  return database.transaction((snapshot) => readContent(snapshot, projectId), {
    isolationLevel: 'repeatable read',
    readOnly: true,
  });
}

async function readContent(snapshot: Knex.Transaction, projectId: string): Promise<ExportContent> {
  const project = await getRow(snapshot, 'projects', projectId);
  const content = await loadProjectContent(snapshot, projectId);
  const memberships = await selectRows(snapshot, 'memberships', 'workspace_id', [project.workspace_id]);
  return {
    ...content,
    project,
    phases: sortPhases(content.phases),
    photos: content.photos.toSorted((a, b) => a.taken_at - b.taken_at || a.id.localeCompare(b.id)),
    issues: content.issues.toSorted((a, b) => a.number - b.number),
    measurements: content.measurements.toSorted((a, b) => a.created_at - b.created_at),
    reports: await snapshot('reports')
      .where({ project_id: projectId })
      .orderBy(['created_at', 'id'])
      .select<ExportedReport[]>(listColumnNames('reports').filter((column) => column !== 'manifest')),
    issueEvents: await selectRows(snapshot, 'issue_events', 'project_id', [projectId]),
    comments: await selectRows(snapshot, 'comments', 'project_id', [projectId]),
    memberships,
    findName: createNameLookup({ phases: content.phases, memberships }),
  };
}
