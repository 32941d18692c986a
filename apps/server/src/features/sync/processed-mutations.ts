import type { WorkspaceTransaction } from './workspace-transaction';

export interface ProcessedMutationRow {
  workspace_id: string;
  client_id: string;
  mutation_id: string;
  sync_version: number;
}

/** Returns those of `mutationIds` that an earlier push has applied or rejected. */
export async function listProcessedMutationIds(
  transaction: WorkspaceTransaction,
  mutationIds: string[],
): Promise<Set<string>> {
  const processedIds = await transaction
    .sql<ProcessedMutationRow>('processed_mutations')
    .where({ workspace_id: transaction.workspace.id })
    .whereRaw('mutation_id = ANY(?)', [mutationIds])
    .pluck('mutation_id');
  return new Set(processedIds);
}

export async function saveProcessedMutations(
  transaction: WorkspaceTransaction,
  clientId: string,
  versionsByMutationId: ReadonlyMap<string, number>,
): Promise<void> {
  await transaction.sql.raw(
    `INSERT INTO processed_mutations (workspace_id, client_id, mutation_id, sync_version)
     SELECT ?, ?, * FROM unnest(?::uuid[], ?::bigint[])`,
    [transaction.workspace.id, clientId, [...versionsByMutationId.keys()], [...versionsByMutationId.values()]],
  );
}
