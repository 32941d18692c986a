import type { ProjectContent } from '@site-inspection/domain/project-content';
import { RECORD_SCHEMAS, type SyncedRecord, type WritableTable } from '@site-inspection/domain/tables';
import type { Knex } from 'knex';

/** Returns all content of the project, unfiltered. `transaction` makes the six queries consistent. */
export async function loadProjectContent(transaction: Knex.Transaction, projectId: string): Promise<ProjectContent> {
  /** Omits the columns that stay on the server, such as `field_clocks`, which is slow to parse. */
  async function selectRecords<Table extends WritableTable>(table: Table): Promise<SyncedRecord<Table>[]> {
    const columns = Object.keys(RECORD_SCHEMAS[table].shape);
    const result = await transaction.raw<{ rows: SyncedRecord<Table>[] }>('SELECT ?? FROM ?? WHERE project_id = ?', [
      columns,
      table,
      projectId,
    ]);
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
