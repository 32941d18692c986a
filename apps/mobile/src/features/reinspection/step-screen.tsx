import { CONTROL_HEIGHT, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { LinkedPhoto } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { z } from 'zod';
import { useServices } from '../../services/context';
import { definePreference } from '../../sync/preferences';
import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { usePreference } from '../auth/account-context';
import { CameraHeader } from '../camera/camera-header';
import { ShutterButton } from '../camera/shutter-button';
import type { Capture } from '../camera/use-capture';
import { Viewfinder } from '../camera/viewfinder';
import { useWorkspace } from '../workspaces/workspace-context';
import { PhotoOverlay } from './photo-overlay';
import type { Step, Verdict } from './reinspection-state';
import { saveVerdict } from './save-verdict';
import { StepCard } from './step-card';
import { listPhotoChanges, listVerdictStatuses } from './step-changes';

const opacitySchema = z.enum(['0', '25', '50', '75']);
const OPACITY_PREFERENCE = definePreference('overlay-opacity-percent', opacitySchema, '50');
const OPACITY_OPTIONS = opacitySchema.options.map((value) => ({ value, label: value === '0' ? 'Off' : `${value}%` }));

interface StepScreenProps {
  capture: Capture;
  issue: Issue;
  links: readonly LinkedPhoto[];
  earlierPhoto: LinkedPhoto | undefined;
  step: Step;
  /** "3 of 10" */
  progressText: string;
  onPhotoTaken: (step: Step) => void;
  onCompleted: (step: Step) => void;
  onBack?: () => void;
  onClose: () => void;
}

/** One issue: the shutter, then the verdict. */
export function StepScreen({
  capture,
  issue,
  links,
  earlierPhoto,
  step,
  progressText,
  onPhotoTaken,
  onCompleted,
  onBack,
  onClose,
}: StepScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { playHaptic } = useServices();
  const { client, role } = useWorkspace();
  const [opacityPercent, setOpacityPercent] = usePreference(OPACITY_PREFERENCE);
  const [retakenPhotoId, setRetakenPhotoId] = useState<string | null>(null);
  const newPhoto = links.find(({ photo }) => photo.id === step.photoId && photo.id !== retakenPhotoId)?.photo;

  const shot = useAction(async () => {
    const photoId = await capture.takePhoto({
      // In the issue's own phase, the photo appears wherever the issue does.
      phase_id: issue.phase_id,
      location_label: issue.location_label,
      buildRelatedChanges: (id) => listPhotoChanges(issue, step, earlierPhoto, id),
    });
    if (photoId) onPhotoTaken({ ...step, photoId });
  });

  const verdictSaving = useAction(async (verdict: Verdict) => {
    const statuses = listVerdictStatuses(verdict, step.initialStatus, issue.status, role);
    if (verdict !== step.verdict) await saveVerdict(client, issue, verdict, statuses);
    if (verdict === 'not_fixed' && issue.status === 'closed' && statuses.length === 0)
      showToast(`#${issue.number} stays closed. Ask a Manager or the Owner to reopen it.`);
    playHaptic('success');
    onCompleted({ ...step, verdict });
  });

  const card = <StepCard issue={issue} progressText={progressText} location={capture.location} />;
  const backButton = (
    <Button
      label="Back"
      variant="plain"
      isDisabled={!onBack || shot.isRunning}
      onPress={() => onBack?.()}
      style={styles.flexible}
    />
  );
  const skipButton = (
    <Button
      label="Skip"
      variant="plain"
      isDisabled={shot.isRunning}
      onPress={() => onCompleted(step)}
      style={styles.flexible}
    />
  );

  return (
    <Screen>
      <CameraHeader capture={capture} onClose={onClose} />
      <Viewfinder capture={capture} topControls={card} isCovered={newPhoto !== undefined}>
        {earlierPhoto && !newPhoto && (
          <PhotoOverlay label="Earlier photo" photo={earlierPhoto.photo} opacity={Number(opacityPercent) / 100} />
        )}
        {newPhoto && <PhotoOverlay label="New photo" photo={newPhoto} opacity={1} />}
      </Viewfinder>
      <View style={[styles.panel, { paddingBottom: Math.max(12, insets.bottom) }]}>
        {newPhoto ? (
          <View style={styles.row}>
            <Button
              icon={X}
              label="Not fixed"
              variant="danger"
              onPress={() => verdictSaving.run('not_fixed')}
              style={styles.flexible}
            />
            <Button icon={Check} label="Fixed" onPress={() => verdictSaving.run('fixed')} style={styles.flexible} />
          </View>
        ) : (
          <View style={styles.row}>
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {earlierPhoto ? 'Old photo' : 'This issue has no earlier photo.'}
            </Text>
            {earlierPhoto && (
              <View style={styles.flexible}>
                <SegmentedControl options={OPACITY_OPTIONS} value={opacityPercent} onChange={setOpacityPercent} />
              </View>
            )}
          </View>
        )}
        <View style={[styles.row, styles.shutterRow]}>
          {backButton}
          {newPhoto ? (
            <Button label="Retake" variant="plain" onPress={() => setRetakenPhotoId(step.photoId)} />
          ) : (
            <ShutterButton onPress={shot.run} />
          )}
          {skipButton}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, minHeight: CONTROL_HEIGHT },
  shutterRow: { flexGrow: 1, minHeight: 84 },
  flexible: { flex: 1 },
});
