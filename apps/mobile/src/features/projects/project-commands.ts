import { assertPlanCapacity } from '@site-inspection/domain/plan-limits';
import { router } from 'expo-router';
import { useAction } from '../../ui/use-action';
import { runWithinPlan } from '../plan/open-plan';
import { type CurrentWorkspace, useWorkspace } from '../workspaces/workspace-context';

/** The phone checks the limit too, so that nobody fills a project offline which the server will refuse. */
export function requireProjectCapacity({ client, workspace }: CurrentWorkspace): Promise<void> {
  return runWithinPlan(async () => {
    const activeProjects = await client.database.fetchRecords('projects', { archived: false });
    assertPlanCapacity(workspace.plan, 'projects', activeProjects.length);
  });
}

/** Returns a function that opens the new project form, or Plan if the limit is reached. */
export function useOpenNewProject(): () => void {
  const currentWorkspace = useWorkspace();
  return useAction(async () => {
    await requireProjectCapacity(currentWorkspace);
    router.navigate('/new-project');
  }).run;
}
