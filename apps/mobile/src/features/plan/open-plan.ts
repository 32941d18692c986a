import { AppError, type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import { LIMIT_ERROR_CODES } from '@site-inspection/domain/plan-limits';
import { router } from 'expo-router';

export function openPlan(reason: ErrorCode): void {
  router.push({ pathname: '/plan', params: { reason } });
}

/** Runs `command`. If a plan limit refuses it, opens Plan with the reason and rejects as `cancelled`. */
export async function runWithinPlan<Result>(
  command: () => Promise<Result> | Result,
  onLimit?: () => unknown,
): Promise<Result> {
  try {
    return await command();
  } catch (error) {
    const reason = getErrorCode(error);
    if (!Object.values(LIMIT_ERROR_CODES).includes(reason)) throw error;
    await onLimit?.();
    openPlan(reason);
    throw new AppError('cancelled', `the Plan screen is showing ${reason}`, { cause: error });
  }
}
