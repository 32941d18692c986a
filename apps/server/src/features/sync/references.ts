import { AppError } from '@site-inspection/domain/errors';
import type { Fields } from '@site-inspection/domain/field-merge';
import { TABLE_REFERENCES } from '@site-inspection/domain/tables';
import type { MutationContext } from './mutation-context';

/**
 * Checks that every id in `fields` belongs to one project, and returns `fields` with that `project_id`.
 * An optional reference to a row that does not exist, or to an assignee who is not a member, becomes null.
 */
export async function resolveReferences(
  { transaction, mutation, activeUserIds }: MutationContext,
  fields: Fields,
): Promise<Fields> {
  const resolvedFields = { ...fields };
  for (const { table, column, parentTable, onDelete } of TABLE_REFERENCES) {
    const parentId = fields[column];
    if (table !== mutation.table || typeof parentId !== 'string') continue;
    const parent = await transaction.getRowState(parentTable, parentId);
    if (parent.status === 'live') {
      const parentProjectId = 'project_id' in parent.row ? parent.row.project_id : parent.row.id;
      resolvedFields.project_id ??= parentProjectId;
      if (resolvedFields.project_id === parentProjectId) continue;
    } else if (onDelete === 'set_null' && parent.status !== 'foreign') {
      resolvedFields[column] = null;
      continue;
    }
    if (parent.status === 'deleted') throw new AppError('record_deleted', `${column} ${parentId} was deleted`);
    throw new AppError('invalid_reference', `${column} ${parentId} is not in the record's project`);
  }
  if (typeof fields.assignee_id === 'string' && !activeUserIds.has(fields.assignee_id))
    resolvedFields.assignee_id = null;
  return resolvedFields;
}
