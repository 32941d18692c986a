import type { GeoPoint } from '@site-inspection/domain/fields';
import { groupLinksByIssue, type ProjectContent } from '@site-inspection/domain/project-content';
import { router } from 'expo-router';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { usePreference } from '../auth/account-context';
import { CameraGate } from '../camera/camera-gate';
import { getCapturePosition } from '../camera/capture-position';
import { useCapture } from '../camera/use-capture';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { StepScreen } from './step-screen';
import { SummaryScreen } from './summary-screen';
import {
  completeStep,
  findCurrentStep,
  listRemainingIssues,
  reopenLastStep,
  setCurrentStep,
  type Walk,
  WALK_PREFERENCE,
} from './walk';

export function ReinspectionScreen(): ReactNode {
  const { project, projectPath } = useProject();
  const content = useProjectContent();
  const [walk, setWalk] = usePreference(WALK_PREFERENCE, project.id);
  const [exitPath, setExitPath] = useState(`${projectPath}/issues`);
  const hasWalk = walk !== null;
  useEffect(() => {
    if (!hasWalk) router.dismissTo(exitPath);
  }, [hasWalk, exitPath]);

  function finishWalk(path: string): void {
    setExitPath(path);
    setWalk(null);
  }

  if (!walk || !content) return null;
  if (listRemainingIssues(walk, content.issues).length === 0) {
    return (
      <SummaryScreen
        walk={walk}
        issues={content.issues}
        onBack={() => setWalk(reopenLastStep(walk))}
        onFinish={finishWalk}
      />
    );
  }
  return (
    <CameraGate>
      <CurrentStep walk={walk} content={content} onChange={setWalk} />
    </CameraGate>
  );
}

function CurrentStep({
  walk,
  content,
  onChange,
}: {
  walk: Walk;
  content: ProjectContent;
  onChange: (walk: Walk) => void;
}): ReactNode {
  const { clock } = useServices();
  const { project } = useProject();
  const capture = useCapture();
  const { readings } = capture.location;
  const linksByIssueId = useMemo(() => groupLinksByIssue(content), [content]);

  // Until the first fix arrives, the walk starts from the site center.
  const firstFix = useStore(readings, ({ fix }) => (walk.origin ? null : fix));
  useEffect(() => {
    if (firstFix) onChange({ ...walk, origin: [firstFix.lat, firstFix.lng] });
  }, [firstFix, walk, onChange]);

  const current = findCurrentStep(walk, content.issues, [project.center_lat, project.center_lng]);
  if (!current) return null;
  const { issue, step } = current;

  /** Indoors there is no fix, and the user stands at the issue that they have just checked. */
  function getOrigin(): GeoPoint {
    const { lat, lng } = getCapturePosition(readings.getState(), clock.getTime());
    return [lat ?? issue.lat, lng ?? issue.lng];
  }

  const completedCount = walk.completedSteps.length;
  return (
    <StepScreen
      capture={capture}
      issue={issue}
      links={linksByIssueId.get(issue.id) ?? []}
      step={step}
      progressText={`${completedCount + 1} of ${completedCount + listRemainingIssues(walk, content.issues).length}`}
      onPhotoTaken={(nextStep) => onChange(setCurrentStep(walk, nextStep))}
      onCompleted={(completedStep) => onChange(completeStep(walk, completedStep, getOrigin()))}
      onBack={completedCount > 0 ? () => onChange(reopenLastStep(walk)) : undefined}
    />
  );
}
