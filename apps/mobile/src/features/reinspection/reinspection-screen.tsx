import { router } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';
import { goBack } from '../../ui/go-back';
import { usePreference } from '../auth/account-context';
import { CameraGate } from '../camera/camera-gate';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { CurrentStep } from './current-step';
import { listRemainingIssues, REINSPECTION_PREFERENCE, reopenLastStep } from './reinspection-state';
import { SummaryScreen } from './summary-screen';

export function ReinspectionScreen(): ReactNode {
  const { project, projectPath } = useProject();
  const content = useProjectContent();
  const [reinspection, setReinspection] = usePreference(REINSPECTION_PREFERENCE, project.id);
  const [exitPath, setExitPath] = useState(`${projectPath}/issues`);
  const hasReinspection = reinspection !== null;
  useEffect(() => {
    if (!hasReinspection) router.dismissTo(exitPath);
  }, [hasReinspection, exitPath]);

  function finishReinspection(path: string): void {
    setExitPath(path);
    setReinspection(null);
  }

  if (!reinspection || !content) return null;
  if (listRemainingIssues(reinspection, content.issues).length === 0) {
    return (
      <SummaryScreen
        reinspection={reinspection}
        issues={content.issues}
        onBack={reinspection.completedSteps.length > 0 ? () => setReinspection(reopenLastStep(reinspection)) : goBack}
        onFinish={finishReinspection}
      />
    );
  }
  return (
    <CameraGate>
      <CurrentStep reinspection={reinspection} content={content} onChange={setReinspection} />
    </CameraGate>
  );
}
