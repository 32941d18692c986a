import { AppError } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { TABLE_REFERENCES } from '@site-inspection/domain/tables';
import type { MutationContext } from './mutation-context';
import type { WorkspaceTransaction } from './workspace-transaction';

/**
 * Checks that every id in `fields` belongs to one project, and returns `fields` with that `project_id`. An update
 * passes the `projectId` of its record. An optional reference to a row that does not exist, or to an assignee who is
 * not a member, becomes null.
 */
export async function resolveReferences(
  { transaction, mutation }: MutationContext,
  fields: Fields,
  projectId?: string,
): Promise<Fields> {
  const resolvedFields = { ...fields };
  for (const { table, column, parentTable, onDelete } of TABLE_REFERENCES) {
    const parentId = fields[column];
    if (table !== mutation.table || typeof parentId !== 'string') continue;
    const parent = await transaction.getRowState(parentTable, parentId);
    if (parent.status === 'live') {
      const parentProjectId = 'project_id' in parent.row ? parent.row.project_id : parent.row.id;
      resolvedFields.project_id ??= projectId ?? parentProjectId;
      if (resolvedFields.project_id === parentProjectId) continue;
    } else if (onDelete === 'set_null' && parent.status !== 'foreign') {
      resolvedFields[column] = null;
      continue;
    }
    if (parent.status === 'deleted') throw new AppError('record_deleted', `${column} ${parentId} was deleted`);
    throw new AppError('invalid_reference', `${column} ${parentId} is not in the record's project`);
  }
  if (typeof fields.assignee_id === 'string' && !(await isActiveMember(transaction, fields.assignee_id)))
    resolvedFields.assignee_id = null;
  return resolvedFields;
}

async function isActiveMember(transaction: WorkspaceTransaction, userId: string): Promise<boolean> {
  const memberships = await transaction.listChildRows('memberships', 'user_id', [userId]);
  return memberships.some(({ status }) => status === 'active');
}
