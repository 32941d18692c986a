import type { ProjectContent } from '@site-inspection/domain/project-content';
import { listColumnNames, type SyncedRecord, type WritableTable } from '@site-inspection/domain/tables';
import type { Knex } from 'knex';

/**
 * Returns the project's content, unfiltered: all of it, or only the records with a version above `changes.since`.
 * `transaction` makes the six queries consistent.
 */
export async function loadProjectContent(
  transaction: Knex.Transaction,
  projectId: string,
  changes?: { workspaceId: string; since: number },
): Promise<ProjectContent> {
  // `workspace_id` lets the query use the index on versions.
  const versionCondition = changes
    ? transaction.raw('workspace_id = :workspaceId AND sync_version > :since', changes)
    : transaction.raw('true');

  /** Omits the columns that stay on the server, such as `field_clocks`, which is slow to parse. */
  async function selectRecords<Table extends WritableTable>(table: Table): Promise<SyncedRecord<Table>[]> {
    const result = await transaction.raw<{ rows: SyncedRecord<Table>[] }>(
      'SELECT ?? FROM ?? WHERE project_id = ? AND ?',
      [listColumnNames(table), table, projectId, versionCondition],
    );
    return result.rows;
  }

  return {
    phases: await selectRecords('phases'),
    photos: await selectRecords('photos'),
    markups: await selectRecords('markups'),
    issues: await selectRecords('issues'),
    issuePhotos: await selectRecords('issue_photos'),
    measurements: await selectRecords('measurements'),
  };
}
