import type { GeoPoint } from '@site-inspection/domain/fields';
import { formatCount } from '@site-inspection/domain/format-text';
import { groupLinksByIssue, type ProjectContent } from '@site-inspection/domain/project-content';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Pause from 'lucide-react-native/icons/pause';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useServices } from '../../services/context';
import { ActionSheet } from '../../ui/action-sheet';
import { goBack } from '../../ui/go-back';
import { getCapturePosition } from '../camera/capture-position';
import { useCapture } from '../camera/use-capture';
import { useProject } from '../projects/project-context';
import {
  completeStep,
  findCurrentStep,
  listRemainingIssues,
  type Reinspection,
  reopenLastStep,
  setCurrentStep,
  skipRemainingSteps,
} from './reinspection-state';
import { findEarlierPhoto } from './step-changes';
import { StepScreen } from './step-screen';

/** Chooses the issue that StepScreen shows, and turns its events into the next state. */
export function CurrentStep({
  reinspection,
  content,
  onChange,
}: {
  reinspection: Reinspection;
  content: ProjectContent;
  onChange: (reinspection: Reinspection) => void;
}): ReactNode {
  const { clock } = useServices();
  const { project } = useProject();
  const capture = useCapture();
  const [isStopSheetOpen, setIsStopSheetOpen] = useState(false);
  const { readings } = capture.location;
  const linksByIssueId = useMemo(() => groupLinksByIssue(content), [content]);

  // Until the first fix arrives, the re-inspection starts from the site center.
  const firstFix = useStore(readings, ({ fix }) => (reinspection.origin ? null : fix));
  useEffect(() => {
    if (firstFix) onChange({ ...reinspection, origin: [firstFix.lat, firstFix.lng] });
  }, [firstFix, reinspection, onChange]);

  const current = findCurrentStep(reinspection, content.issues, [project.center_lat, project.center_lng]);
  if (!current) return null;
  const { issue, step } = current;
  const links = linksByIssueId.get(issue.id) ?? [];
  const earlierLinks = links.filter(({ photo }) => photo.id !== step.photoId);

  /** Indoors there is no fix, and the user stands at the issue that they have just checked. */
  function getOrigin(): GeoPoint {
    const { lat, lng } = getCapturePosition(readings.getState(), clock.getTime());
    return [lat ?? issue.lat, lng ?? issue.lng];
  }

  const completedCount = reinspection.completedSteps.length;
  const remainingCount = listRemainingIssues(reinspection, content.issues).length;
  // The summary unmounts the camera, so it is not offered while a shot is pending. `goBack` waits for the shot.
  const canFinish = completedCount > 0 && capture.pendingCount === 0;
  return (
    <>
      <StepScreen
        capture={capture}
        issue={issue}
        links={links}
        earlierPhoto={findEarlierPhoto(earlierLinks, content.markups)}
        step={step}
        progressText={`${completedCount + 1} of ${completedCount + remainingCount}`}
        onPhotoTaken={(nextStep) => onChange(setCurrentStep(reinspection, nextStep))}
        onCompleted={(completedStep) => onChange(completeStep(reinspection, completedStep, getOrigin()))}
        onBack={completedCount > 0 ? () => onChange(reopenLastStep(reinspection)) : undefined}
        onClose={canFinish ? () => setIsStopSheetOpen(true) : goBack}
      />
      {isStopSheetOpen && (
        <ActionSheet
          title={`${formatCount(remainingCount, 'issue')} left`}
          actions={[
            { label: 'Continue later', description: 'Re-inspect picks up from here', icon: Pause, onPress: goBack },
            {
              label: 'Finish now',
              description: 'Skips the rest and shows the summary',
              icon: ClipboardCheck,
              onPress: () => onChange(skipRemainingSteps(reinspection, content.issues)),
            },
          ]}
          onClose={() => setIsStopSheetOpen(false)}
        />
      )}
    </>
  );
}
