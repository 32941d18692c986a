import { indexById } from '@site-inspection/domain/collections';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../ui/go-back';
import { Screen } from '../../ui/screen';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { buildLinkChange } from '../issues/photo-links';
import { usePhotoIndex } from '../photos/use-photo-index';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useRecord } from '../workspaces/workspace-context';
import { CameraGate } from './camera-gate';
import { CameraHeader } from './camera-header';
import { IssueLinkChip } from './issue-link-chip';
import { LastShotActions } from './last-shot-actions';
import { LastShotButton } from './last-shot-button';
import { ShotChips } from './shot-chips';
import { ShutterButton } from './shutter-button';
import { useCapture } from './use-capture';
import { Viewfinder } from './viewfinder';

const MAX_SUGGESTED_PHOTO_COUNT = 4;

export function CameraScreen(): ReactNode {
  return (
    <CameraGate>
      <CameraContent />
    </CameraGate>
  );
}

function CameraContent(): ReactNode {
  const insets = useSafeAreaInsets();
  const params = useLocalSearchParams<{ issueId?: string }>();
  const capture = useCapture();
  const [{ phase_id, location_label }] = useFieldDefaults();
  const [linking, setLinking] = useState({ issueId: params.issueId ?? '', isOn: params.issueId !== undefined });
  const issue = useRecord('issues', linking.issueId);
  const [shotIds, setShotIds] = useState<readonly string[]>([]);
  const [hasLastShotFailed, setHasLastShotFailed] = useState(false);
  const photoIndex = usePhotoIndex();
  const photosById = useMemo(() => indexById(photoIndex?.photos ?? []), [photoIndex?.photos]);
  const shots = shotIds.flatMap((id) => photosById.get(id) ?? []);
  const lastPhoto = shots.at(-1);
  const findIssue = (photo: Photo): Issue | undefined => photoIndex?.issuesByPhotoId.get(photo.id)?.[0];
  const earlierPhotos = shots
    .slice(-1 - MAX_SUGGESTED_PHOTO_COUNT, -1)
    .filter((photo) => !findIssue(photo) && photo.location_label === lastPhoto?.location_label)
    .reverse();
  const isSaving = capture.pendingCount > 0;

  async function takePhoto(): Promise<void> {
    const photoId = await capture.takePhoto({
      phase_id,
      location_label,
      buildRelatedChanges: (photo_id) =>
        issue && linking.isOn ? [buildLinkChange({ project_id: issue.project_id, issue_id: issue.id, photo_id })] : [],
    });
    setHasLastShotFailed(photoId === null);
    if (photoId) setShotIds((ids) => [...ids, photoId]);
  }

  const issueChip = issue && (
    <IssueLinkChip
      issue={issue}
      unlinkedPhoto={lastPhoto && !hasLastShotFailed && !findIssue(lastPhoto) ? lastPhoto : undefined}
      isSaving={isSaving}
      isLinking={linking.isOn}
      onLinkingChange={(isOn) => setLinking({ ...linking, isOn })}
    />
  );
  return (
    <Screen>
      <CameraHeader capture={capture} />
      <Viewfinder capture={capture} topControls={<ShotChips lastPhoto={lastPhoto} />} bottomControl={issueChip} />
      <View style={[styles.panel, { paddingBottom: Math.max(12, insets.bottom) }]}>
        <LastShotActions
          photo={lastPhoto}
          earlierPhotos={earlierPhotos}
          hasFailed={hasLastShotFailed}
          isSaving={isSaving}
          onIssueCreated={(issueId) => setLinking({ issueId, isOn: false })}
        />
        <View style={styles.shutterRow}>
          <View style={styles.side}>
            {lastPhoto && <LastShotButton photo={lastPhoto} issue={findIssue(lastPhoto)} shotCount={shots.length} />}
          </View>
          <ShutterButton onPress={() => void takePhoto()} />
          <View style={styles.side}>
            <Touchable hitSlop={14} onPress={goBack} style={styles.done}>
              <Text variant="headline" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                Done
              </Text>
            </Touchable>
          </View>
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  issueChip: { alignSelf: 'flex-start' },
  panel: { flexGrow: 1, gap: 12, paddingTop: 12 },
  shutterRow: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', paddingHorizontal: 28 },
  side: { flex: 1 },
  done: { alignSelf: 'flex-end' },
});
