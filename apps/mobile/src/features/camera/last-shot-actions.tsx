import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import PenLine from 'lucide-react-native/icons/pen-line';
import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, type IconComponent } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { NewIssueSheet } from '../issues/new-issue-sheet';
import { CaptionSheet } from '../photos/caption-sheet';
import { getPhotoPosition } from '../photos/photo-text';
import { useProject } from '../projects/project-context';

/** In a narrower window, measured in unscaled text, the buttons have no room for their icons. */
const MIN_WIDTH_FOR_ICONS = 380;

interface LastShotActionsProps {
  photo?: Photo;
  /** The shots before `photo` that a new issue offers to link too. */
  earlierPhotos: readonly Photo[];
  isSaving: boolean;
  /** A shot after `photo` failed. */
  hasFailed: boolean;
  onIssueCreated: (issueId: string) => void;
}

/** Caption, Draw and Issue for the last shot. They are disabled while a newer shot is being saved. */
export function LastShotActions({
  photo,
  earlierPhotos,
  isSaving,
  hasFailed,
  onIssueCreated,
}: LastShotActionsProps): ReactNode {
  const styles = useStyles();
  const { projectPath } = useProject();
  const [openSheet, setOpenSheet] = useState<'caption' | 'issue' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  if (!photo || hasFailed) {
    const hint = hasFailed ? 'Take that photo again' : 'Each photo is saved as you take it';
    return (
      <View style={styles.row}>
        <Text color="textSecondary" align="center" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.hint}>
          {isSaving ? 'Saving…' : hint}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <View style={styles.status}>
        {!isSaving && <Icon icon={Check} size={16} color="success" />}
        <Text
          weight={600}
          color={isSaving ? 'textSecondary' : 'success'}
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {isSaving ? 'Saving…' : 'Saved'}
        </Text>
      </View>
      <ActionButton
        label="Caption"
        icon={photo.caption ? Check : TextAlignStart}
        isDisabled={isSaving}
        onPress={() => setOpenSheet('caption')}
      />
      <ActionButton
        label="Draw"
        icon={PenLine}
        isDisabled={isSaving}
        onPress={() => router.navigate(`${projectPath}/markup/${photo.id}`)}
      />
      <ActionButton label="Issue" icon={Flag} isPrimary isDisabled={isSaving} onPress={() => setOpenSheet('issue')} />
      {openSheet === 'caption' && <CaptionSheet photo={photo} onClose={closeSheet} />}
      {openSheet === 'issue' && (
        <NewIssueSheet
          position={getPhotoPosition(photo)}
          photos={[photo]}
          suggestedPhotos={earlierPhotos}
          onCreated={onIssueCreated}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

interface ActionButtonProps {
  label: string;
  icon: IconComponent;
  isPrimary?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

function ActionButton({ label, icon, isPrimary = false, isDisabled, onPress }: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const color = isPrimary ? 'background' : 'text';
  return (
    <Touchable
      disabled={isDisabled}
      hitSlop={2}
      onPress={onPress}
      style={[styles.button, isPrimary && styles.primary, isDisabled && styles.disabled]}
    >
      {width / fontScale >= MIN_WIDTH_FOR_ICONS && <Icon icon={icon} size={16} color={color} />}
      <Text weight={600} color={color} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 44, paddingHorizontal: SCREEN_MARGIN },
  hint: { flex: 1 },
  status: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { fontSize: 14 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 44,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  primary: { borderColor: colors.text, backgroundColor: colors.text },
  disabled: { opacity: 0.45 },
}));
