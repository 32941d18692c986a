import type { Issue } from '@site-inspection/domain/records/issue';
import { router } from 'expo-router';
import { showToast } from '../../ui/toast';
import { usePreference } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { createWalk, listRemainingIssues, WALK_PREFERENCE } from './walk';

/** Returns a function that starts a walk over `issues`, or resumes an unfinished walk that has some of them left. */
export function useStartReinspection(): (issues: readonly Issue[]) => void {
  const { project, projectPath } = useProject();
  const [walk, setWalk] = usePreference(WALK_PREFERENCE, project.id);
  return (issues) => {
    const startWalk = (): void => setWalk(createWalk(issues.map(({ id }) => id)));
    const hasProgress = walk !== null && walk.completedSteps.length + walk.openSteps.length > 0;
    if (hasProgress && listRemainingIssues(walk, issues).length > 0)
      showToast('Continuing where you stopped.', { label: 'Start over', onPress: startWalk });
    else startWalk();
    router.navigate(`${projectPath}/reinspect`);
  };
}
