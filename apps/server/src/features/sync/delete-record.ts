import { TABLE_REFERENCES } from '@site-inspection/domain/tables';
import type { Rows, RowTable } from '../../database/rows';
import { getProjectPrefix, getRecordPrefix } from '../media/media-keys';
import { type Edit, updateIssueFields } from './issue-events';
import type { MutationContext } from './mutation-context';
import type { WorkspaceTransaction } from './workspace-transaction';

/** Deletes the record, its dependent rows and its files. Deleting a record that does not exist does nothing. */
export async function deleteRecord(context: MutationContext): Promise<void> {
  const { transaction } = context;
  const { table, record_id: id } = context.mutation;
  const row = await transaction.findRow(table, id);
  if (!row) return;

  if (table === 'phases' && 'project_id' in row) await clearPhaseReferences(context, row);
  if (table === 'issues' && 'phase_id' in row) await detachMeasurements(transaction, row);
  if (table === 'projects') transaction.deletedMediaPrefixes.push(getProjectPrefix(row.workspace_id, id));
  if ((table === 'photos' || table === 'reports') && 'project_id' in row)
    transaction.deletedMediaPrefixes.push(getRecordPrefix(table, row));
  await deleteCascading(transaction, table, [id]);
}

async function deleteCascading(transaction: WorkspaceTransaction, table: RowTable, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  for (const id of ids) transaction.deleteRow(table, id);
  for (const reference of TABLE_REFERENCES) {
    if (reference.parentTable !== table || reference.onDelete !== 'cascade') continue;
    const childRows = await transaction.listChildRows(reference.table, reference.column, ids);
    await deleteCascading(
      transaction,
      reference.table,
      childRows.map((childRow) => childRow.id),
    );
  }
}

async function clearPhaseReferences(edit: Edit, phase: Pick<Rows['phases'], 'id' | 'project_id'>): Promise<void> {
  const { transaction } = edit;
  for (const table of ['photos', 'measurements'] as const) {
    for (const row of await transaction.listChildRows(table, 'phase_id', [phase.id]))
      transaction.saveRow(table, { ...row, phase_id: null });
  }
  for (const issue of await transaction.listChildRows('issues', 'phase_id', [phase.id]))
    updateIssueFields(edit, issue, { phase_id: null });
  // The phase's content now has no phase. A link that hid the phase must not start to show it.
  await transaction
    .sql('share_links')
    .where({ project_id: phase.project_id })
    .whereRaw('? <> ALL(phase_ids)', [phase.id])
    .update({ include_null_phase: false });
}

async function detachMeasurements(
  transaction: WorkspaceTransaction,
  issue: Pick<Rows['issues'], 'id' | 'phase_id'>,
): Promise<void> {
  for (const measurement of await transaction.listChildRows('measurements', 'issue_id', [issue.id])) {
    transaction.saveRow('measurements', { ...measurement, issue_id: null, phase_id: issue.phase_id });
  }
}
