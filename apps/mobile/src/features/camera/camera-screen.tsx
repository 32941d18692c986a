import { indexById } from '@site-inspection/domain/collections';
import { useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '../../ui/header';
import { Screen } from '../../ui/screen';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { buildLinkChange } from '../issues/photo-links';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useProjectContent } from '../projects/use-project-content';
import { useRecord } from '../workspaces/workspace-context';
import { CameraGate } from './camera-gate';
import { CameraHeader } from './camera-header';
import { LastShotActions } from './last-shot-actions';
import { LastShotButton } from './last-shot-button';
import { OverlayChip } from './overlay-chip';
import { ShotChips } from './shot-chips';
import { ShutterButton } from './shutter-button';
import { useCapture } from './use-capture';
import { Viewfinder } from './viewfinder';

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
  const photos = useProjectContent()?.photos;
  const photosById = useMemo(() => indexById(photos ?? []), [photos]);
  const shots = shotIds.flatMap((id) => photosById.get(id) ?? []);
  const lastPhoto = shots.at(-1);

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

  const controls = (
    <>
      <ShotChips lastPhoto={lastPhoto} />
      {issue && (
        <View style={styles.issueChip}>
          <OverlayChip
            icon={linking.isOn ? Flag : Plus}
            trailingIcon={linking.isOn ? X : undefined}
            label={linking.isOn ? `Adding to issue #${issue.number}` : `Add more to issue #${issue.number}`}
            isOn={linking.isOn}
            onPress={() => setLinking({ ...linking, isOn: !linking.isOn })}
          />
        </View>
      )}
    </>
  );
  return (
    <Screen>
      <CameraHeader capture={capture} />
      <Viewfinder capture={capture} controls={controls} />
      <View style={[styles.panel, { paddingBottom: Math.max(12, insets.bottom) }]}>
        <LastShotActions
          photo={lastPhoto}
          hasFailed={hasLastShotFailed}
          isSaving={capture.pendingCount > 0}
          onIssueCreated={(issueId) => setLinking({ issueId, isOn: false })}
        />
        <View style={styles.shutterRow}>
          <View style={styles.side}>{lastPhoto && <LastShotButton photo={lastPhoto} shotCount={shots.length} />}</View>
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
