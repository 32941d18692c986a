import { assertPlanCapacity } from '@site-inspection/domain/plan-limits';
import type { WorkspaceTransaction } from './workspace-transaction';

/** Throws `project_limit` unless the workspace may have one more active project. */
export async function assertProjectCapacity(transaction: WorkspaceTransaction): Promise<void> {
  const { plan } = transaction.workspace;
  if (plan === 'pro') return;
  const activeProjects = await transaction.listRows('projects', 'archived', [false]);
  assertPlanCapacity(plan, 'projects', activeProjects.length);
}
