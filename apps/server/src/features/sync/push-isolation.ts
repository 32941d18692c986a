import type { PushRequest } from '@site-inspection/domain/api/sync';
import { AppError } from '@site-inspection/domain/errors';
import pg from 'pg';
import { ZodError } from 'zod';
import type { ServerContext } from '../../context';
import type { Member } from '../../http/authentication';
import { pushMutations } from './push';

/** The SQLSTATE classes "data exception", "integrity constraint violation" and "program limit exceeded". */
const DETERMINISTIC_SQLSTATE_PATTERN = /^(22|23|54)/;

/**
 * A mutation that triggers a server defect would fail every retry and block its phone's outbox. A push that
 * fails this way is bisected, and only that mutation is rejected. Any other failure fails the request.
 */
export async function pushIsolatingFailures(
  context: ServerContext,
  member: Member,
  push: PushRequest,
  receivedAt: number,
): Promise<number> {
  try {
    return await pushMutations(context, member, push, receivedAt);
  } catch (error) {
    if (!isDeterministicFailure(error)) throw error;
    const { mutations } = push;
    if (mutations.length <= 1) {
      context.logger.error({ err: error, mutationId: mutations[0]?.mutation_id }, 'mutation failed');
      return pushMutations(context, member, push, receivedAt, new AppError('internal_error', 'mutation failed'));
    }
    const middleIndex = Math.ceil(mutations.length / 2);
    await pushIsolatingFailures(context, member, { ...push, mutations: mutations.slice(0, middleIndex) }, receivedAt);
    return pushIsolatingFailures(context, member, { ...push, mutations: mutations.slice(middleIndex) }, receivedAt);
  }
}

function isDeterministicFailure(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return DETERMINISTIC_SQLSTATE_PATTERN.test(error.code ?? '');
  return error instanceof ZodError || error instanceof TypeError || error instanceof RangeError;
}
