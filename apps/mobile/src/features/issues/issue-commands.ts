import { listIssueChanges } from '@site-inspection/domain/issue-changes';
import { MAX_ISSUE_NUMBER } from '@site-inspection/domain/limits';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { CreateFields, UpdateFields } from '@site-inspection/domain/tables';
import type { RecordChange } from '../../sync/record-change';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { buildLinkChange } from './photo-links';

/** Creates the issue and its photo links in one write, and returns its id. The server may change its number. */
export async function createIssue(
  client: WorkspaceClient,
  fields: CreateFields<'issues'>,
  photos: readonly Photo[],
): Promise<string> {
  const { project_id } = fields;
  const id = client.services.createUuid();
  const issues = await client.database.fetchRecords('issues', { project_id });
  const number = issues.reduce((highest, issue) => Math.max(highest, issue.number), 0) + 1;
  await client.writeChanges([
    { table: 'issues', operation: 'create', id, fields: { ...fields, number: Math.min(number, MAX_ISSUE_NUMBER) } },
    ...photos.map((photo) => buildLinkChange({ project_id, issue_id: id, photo_id: photo.id })),
  ]);
  return id;
}

export function buildIssueUpdate({ id }: Issue, fields: UpdateFields<'issues'>): RecordChange {
  return { table: 'issues', operation: 'update', id, fields };
}

/** Writes nothing if `fields` equal those of `issue`. */
export async function updateIssue(
  client: WorkspaceClient,
  issue: Issue,
  fields: UpdateFields<'issues'>,
): Promise<void> {
  if (listIssueChanges(issue, fields).length > 0) await client.writeChanges([buildIssueUpdate(issue, fields)]);
}

/** The issue's measurements take its phase at once, as they will on the server. */
export async function deleteIssue(client: WorkspaceClient, { id, phase_id }: Issue): Promise<void> {
  const measurements = await client.database.fetchRecords('measurements', { issue_id: id });
  const phaseUpdates = measurements
    .filter((measurement) => measurement.phase_id !== phase_id)
    .map((measurement): RecordChange => ({
      table: 'measurements',
      operation: 'update',
      id: measurement.id,
      fields: { phase_id },
    }));
  await client.writeChanges([...phaseUpdates, { table: 'issues', operation: 'delete', id }]);
}
