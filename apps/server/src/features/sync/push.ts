import { randomUUID } from 'node:crypto';
import { type Mutation, mutationSchema, type PushRequest } from '@site-inspection/domain/api/sync';
import { AppError, parseInput } from '@site-inspection/domain/errors';
import { correctEditTime } from '@site-inspection/domain/field-merge';
import { idSchema, normalizeText } from '@site-inspection/domain/fields';
import { assertPermission } from '@site-inspection/domain/permissions';
import { issueCreateSchema } from '@site-inspection/domain/records/issue';
import { getWritePermission, writableTableSchema } from '@site-inspection/domain/tables';
import type { ServerContext } from '../../context';
import type { Member } from '../../http/authentication';
import { assertCurrentEpoch } from './clients';
import { createRecord } from './create-record';
import { deleteRecord } from './delete-record';
import { createIssueNumberAllocator, type NumberProposal } from './issue-numbers';
import { preloadMutationRows } from './preload-rows';
import { listProcessedMutationIds, saveProcessedMutations } from './processed-mutations';
import { updateRecord } from './update-record';
import { runMemberTransaction, type WorkspaceTransaction } from './workspace-transaction';

type UnparsedMutation = PushRequest['mutations'][number];

const OPERATIONS = { create: createRecord, update: updateRecord, delete: deleteRecord };
const MAX_REJECTION_MESSAGE_LENGTH = 500;

const numberProposalSchema = issueCreateSchema.pick({ project_id: true, number: true }).required();

/**
 * Applies each new mutation in order and returns the workspace's version. Every operation validates before
 * its first write, so a rejected mutation leaves nothing but its rejection. With `knownError`, every
 * new mutation is rejected with it instead.
 */
export function pushMutations(
  context: ServerContext,
  member: Member,
  push: PushRequest,
  receivedAt: number,
  knownError?: AppError,
): Promise<number> {
  const parsedMutations = push.mutations.map((input) => mutationSchema.safeParse(input).data);
  const validMutations = parsedMutations.filter((mutation) => mutation !== undefined);

  return runMemberTransaction(context, member, 'read', async (transaction, { userId, role }) => {
    assertCurrentEpoch(transaction.workspace, push.sync_epoch);
    const processedIds = await listProcessedMutationIds(
      transaction,
      push.mutations.map(({ mutation_id }) => mutation_id),
    );
    await preloadMutationRows(transaction, validMutations);
    const issueNumbers = createIssueNumberAllocator(transaction, listNumberProposals(validMutations));
    const pushContext = { transaction, userId, role, clientId: push.client_id, issueNumbers };

    const versionsByMutationId = new Map<string, number>();
    for (const [index, input] of push.mutations.entries()) {
      if (processedIds.has(input.mutation_id) || versionsByMutationId.has(input.mutation_id)) continue;
      // An acknowledgement has the first version that its mutation uses. It thus reaches the phone in the
      // same page as its rejection, and never later than the rows that the mutation wrote.
      const version = transaction.nextVersion;
      versionsByMutationId.set(input.mutation_id, version);
      try {
        if (knownError) throw knownError;
        // Parsing an invalid mutation again throws its error.
        const mutation = parsedMutations[index] ?? parseInput(mutationSchema, input);
        assertPermission(role, getWritePermission(mutation.table, mutation.operation));
        const time = correctEditTime(mutation.edited_at, push.sent_at, receivedAt);
        await OPERATIONS[mutation.operation]({ ...pushContext, mutation, time });
      } catch (error) {
        if (!(error instanceof AppError)) throw error;
        saveRejection(transaction, { input, error, clientId: push.client_id, receivedAt });
      }
      if (transaction.nextVersion === version) transaction.allocateVersion();
    }

    await issueNumbers.saveNumbers();
    await saveProcessedMutations(transaction, push.client_id, versionsByMutationId);
    return transaction.workspace.last_sync_version;
  });
}

function listNumberProposals(mutations: readonly Mutation[]): NumberProposal[] {
  return mutations
    .filter(({ table, operation }) => table === 'issues' && operation === 'create')
    .flatMap(({ fields }) => numberProposalSchema.safeParse(fields).data ?? []);
}

function saveRejection(
  transaction: WorkspaceTransaction,
  {
    input,
    error,
    clientId,
    receivedAt,
  }: { input: UnparsedMutation; error: AppError; clientId: string; receivedAt: number },
): void {
  transaction.saveRow('rejections', {
    id: randomUUID(),
    workspace_id: transaction.workspace.id,
    sync_version: transaction.nextVersion,
    client_id: clientId,
    mutation_id: input.mutation_id,
    table_name: writableTableSchema.safeParse(input.table).data ?? '',
    record_id: idSchema.safeParse(input.record_id).data ?? '',
    code: error.code,
    message: normalizeText(error.message.slice(0, MAX_REJECTION_MESSAGE_LENGTH)),
    created_at: receivedAt,
  });
}
