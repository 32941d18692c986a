import { deriveRecordId } from '@site-inspection/domain/derived-ids';
import { AppError } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { listIssueChanges } from '@site-inspection/domain/issue-changes';
import { buildRecord, parseWriteFields } from '@site-inspection/domain/record-writes';
import { issueCreateSchema } from '@site-inspection/domain/records/issue';
import { saveIssueEvents } from './issue-events';
import type { MutationContext } from './mutation-context';
import { assertProjectCapacity } from './project-limit';
import { resolveReferences } from './references';
import { updateRecord } from './update-record';

export async function createRecord(context: MutationContext): Promise<void> {
  const { table, record_id: id } = context.mutation;
  const fields = await resolveReferences(context, parseWriteFields(table, 'create', context.mutation.fields));
  const derivedId = deriveRecordId(table, fields);
  if (derivedId !== null && derivedId !== id) {
    throw new AppError('invalid_input', `record_id ${id} must be the id derived from its parents, ${derivedId}`);
  }

  // Two phones can create the same derived id, so such a create also updates a row or replaces a tombstone.
  const { status } = await context.transaction.getRowState(table, id);
  if (status === 'live' && derivedId !== null) return updateRecord(context);
  if (status === 'live' || status === 'foreign')
    throw new AppError('invalid_input', `record_id ${id} is already in use`);
  if (status === 'deleted' && derivedId === null)
    throw new AppError('record_deleted', `${table} row ${id} was deleted`);

  if (table === 'projects' && fields.archived === false) await assertProjectCapacity(context.transaction);
  if (table === 'issues') await insertIssue(context, fields);
  else insertRow(context, fields);
}

async function insertIssue(context: MutationContext, fields: Fields): Promise<void> {
  const { project_id, number: proposedNumber, title } = issueCreateSchema.parse(fields);
  const number = await context.issueNumbers.assignNumber(project_id, proposedNumber);
  insertRow(context, { ...fields, number });
  saveIssueEvents(context, { id: context.mutation.record_id, project_id }, [
    { field: 'created', old_value: null, new_value: title },
    ...listIssueChanges({ number: proposedNumber ?? number }, { number }),
  ]);
}

function insertRow({ transaction, mutation, userId, clientId, time }: MutationContext, fields: Fields): void {
  const workspaceId = transaction.workspace.id;
  transaction.saveRow(mutation.table, {
    ...buildRecord(mutation.table, fields, { id: mutation.record_id, workspaceId, userId, time }),
    workspace_id: workspaceId,
    field_clocks: { created: { time, version: transaction.nextVersion, client_id: clientId } },
  });
}
