import { AppError } from '@site-inspection/domain/errors';
import { type Fields, mergeFields } from '@site-inspection/domain/field-merge';
import { listIssueChanges } from '@site-inspection/domain/issue-changes';
import { applyWriteFields, parseWriteFields } from '@site-inspection/domain/record-writes';
import { type IssueStatus, issueStatusSchema } from '@site-inspection/domain/records/issue';
import { assertStatusTransition } from '@site-inspection/domain/status-transitions';
import type { WritableTable } from '@site-inspection/domain/tables';
import type { Rows } from '../../database/rows';
import { saveIssueEvents } from './issue-events';
import type { MutationContext } from './mutation-context';
import { assertProjectCapacity } from './project-limit';
import { resolveReferences } from './references';

type WritableRow = Rows[WritableTable];

export async function updateRecord(context: MutationContext): Promise<void> {
  const { table } = context.mutation;
  const row = await getLiveRow(context, table);
  const { project_id: _projectId, ...fields } = await resolveReferences(
    context,
    parseWriteFields(table, 'update', context.mutation.fields),
    'project_id' in row ? row.project_id : undefined,
  );

  switch (table) {
    case 'projects':
      return updateProject(context, await getLiveRow(context, table), fields);
    case 'issues':
      return updateIssue(context, await getLiveRow(context, table), fields);
    case 'measurements':
      return updateMeasurement(context, await getLiveRow(context, table), fields);
    case 'markups':
      // Shapes merge by id, so no write to a markup loses.
      return saveUpdate(context, row, { ...fields, updated_by: context.userId });
    default:
      return saveUpdate(context, row, mergeWrite(context, row, fields).rowFields);
  }
}

async function updateProject(context: MutationContext, project: Rows['projects'], fields: Fields): Promise<void> {
  const { rowFields } = mergeWrite(context, project, fields);
  if (project.archived && rowFields.archived === false) await assertProjectCapacity(context.transaction);
  saveUpdate(context, project, rowFields);
}

function updateIssue(context: MutationContext, issue: Rows['issues'], { status, ...fields }: Fields): void {
  const nextStatus = status === undefined ? issue.status : issueStatusSchema.parse(status);
  if (nextStatus !== issue.status) assertStatusChange(context, issue.status, nextStatus);
  const { rowFields, winningFields, losingFields } = mergeWrite(context, issue, fields);
  saveUpdate(context, issue, { ...rowFields, status: nextStatus });
  saveIssueEvents(context, issue, [
    ...listIssueChanges(issue, { ...winningFields, status: nextStatus }),
    ...listIssueChanges(issue, losingFields).map((change) => ({ ...change, superseded: true })),
  ]);
}

/** A status change is compare-and-set: last-write-wins could produce a transition that is not allowed. */
function assertStatusChange(
  { mutation, role }: MutationContext,
  currentStatus: IssueStatus,
  nextStatus: IssueStatus,
): void {
  if (!mutation.from_status) throw new AppError('invalid_input', 'from_status is required with a status change');
  assertStatusTransition(mutation.from_status, nextStatus, role);
  if (mutation.from_status !== currentStatus) {
    throw new AppError(
      'status_conflict',
      `from_status ${mutation.from_status} differs from the current status ${currentStatus}`,
    );
  }
}

/** A measurement that is detached keeps its issue's phase. */
async function updateMeasurement(
  context: MutationContext,
  measurement: Rows['measurements'],
  fields: Fields,
): Promise<void> {
  const detachedIssueId = fields.issue_id === null ? measurement.issue_id : null;
  const issue = detachedIssueId === null ? null : await context.transaction.findRow('issues', detachedIssueId);
  const writeFields = issue ? { phase_id: issue.phase_id, ...fields } : fields;
  saveUpdate(context, measurement, mergeWrite(context, measurement, writeFields).rowFields);
}

async function getLiveRow<Table extends WritableTable>(
  { transaction, mutation }: MutationContext,
  table: Table,
): Promise<Rows[Table]> {
  const state = await transaction.getRowState(table, mutation.record_id);
  if (state.status === 'live') return state.row;
  throw new AppError(
    state.status === 'deleted' ? 'record_deleted' : 'not_found',
    `${table} has no row ${mutation.record_id}`,
  );
}

function mergeWrite(
  { transaction, mutation, clientId, time }: MutationContext,
  row: WritableRow,
  fields: Fields,
): { rowFields: Fields; winningFields: Fields; losingFields: Fields } {
  const clock = { time, version: transaction.nextVersion, client_id: clientId };
  const { winningFields, losingFields, clocks } = mergeFields(row.field_clocks, {
    fields,
    clock,
    baseVersion: mutation.base_version ?? 0,
  });
  return { rowFields: { ...winningFields, field_clocks: clocks }, winningFields, losingFields };
}

/** Saves the row even if no field won, so that its version rises and the loser pulls the winning values. */
function saveUpdate({ transaction, mutation, time }: MutationContext, row: WritableRow, fields: Fields): void {
  transaction.saveRow(mutation.table, {
    ...row,
    ...applyWriteFields(mutation.table, row, fields),
    updated_at: Math.max(row.updated_at, time),
  });
}
