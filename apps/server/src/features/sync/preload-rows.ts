import type { Mutation } from '@site-inspection/domain/api/sync';
import { groupByKey } from '@site-inspection/domain/collections';
import { idSchema } from '@site-inspection/domain/fields';
import { TABLE_REFERENCES } from '@site-inspection/domain/tables';
import type { RowTable } from '../../database/rows';
import type { WorkspaceTransaction } from './workspace-transaction';

/** Loads the rows that `mutations` write, their parents, and the children of those that they delete. */
export async function preloadMutationRows(
  transaction: WorkspaceTransaction,
  mutations: readonly Mutation[],
): Promise<void> {
  const mutationsByTable = groupByKey<Mutation, RowTable>(mutations, (mutation) => mutation.table);
  for (const [table, tableMutations] of mutationsByTable) {
    await transaction.preloadRows(table, listRecordIds(tableMutations));
  }
  for (const { table, column, parentTable } of TABLE_REFERENCES) {
    const parentValues = new Set(
      mutationsByTable
        .get(table)
        ?.map(({ fields }) => fields[column])
        .filter(Boolean),
    );
    const parentIds = [...parentValues].flatMap((value) => idSchema.safeParse(value).data ?? []);
    await transaction.preloadRows(parentTable, parentIds);
    const parentDeletes = mutationsByTable.get(parentTable)?.filter(({ operation }) => operation === 'delete') ?? [];
    if (parentDeletes.length > 0) await transaction.listChildRows(table, column, listRecordIds(parentDeletes));
  }
}

function listRecordIds(mutations: readonly Mutation[]): string[] {
  return mutations.map((mutation) => mutation.record_id);
}
