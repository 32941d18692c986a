import type { Issue } from '@site-inspection/domain/records/issue';
import { router } from 'expo-router';
import { showToast } from '../../ui/toast';
import { usePreference } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { createReinspection, listRemainingIssues, REINSPECTION_PREFERENCE } from './reinspection-state';

/** Returns a function that starts a re-inspection of `issues`, or resumes one that has some of them left. */
export function useStartReinspection(): (issues: readonly Issue[]) => void {
  const { project, projectPath } = useProject();
  const [reinspection, setReinspection] = usePreference(REINSPECTION_PREFERENCE, project.id);
  return (issues) => {
    const startReinspection = (): void => setReinspection(createReinspection(issues.map(({ id }) => id)));
    const hasProgress = reinspection !== null && reinspection.completedSteps.length + reinspection.openSteps.length > 0;
    if (hasProgress && listRemainingIssues(reinspection, issues).length > 0)
      showToast('Continuing where you stopped', { label: 'Start over', onPress: startReinspection });
    else startReinspection();
    router.navigate(`${projectPath}/reinspect`);
  };
}
