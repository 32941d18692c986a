import type { Issue } from '@site-inspection/domain/records/issue';
import { router, useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Camera from 'lucide-react-native/icons/camera';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FilePen from 'lucide-react-native/icons/file-pen';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionSheet } from '../../ui/action-sheet';
import { goBack } from '../../ui/go-back';
import { HEADER_HEIGHT } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { showOnMap } from '../map/focus-request';
import { StatusBarScrim } from '../map/map-top-bar';
import { useProject } from '../projects/project-context';
import { usePermission } from '../workspaces/workspace-context';
import type { IssueSheetName } from './issue-edit-sheet';
import { formatIssueName } from './issue-text';

interface IssueTopBarProps {
  issue: Issue;
  /** The bar is transparent over the photos, and solid once they have scrolled away. */
  isOverPhoto: boolean;
  onOpenSheet: (name: IssueSheetName) => void;
}

export function IssueTopBar({ issue, isOverPhoto, onOpenSheet }: IssueTopBarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const variant = isOverPhoto ? 'overlay' : 'plain';
  return (
    <View style={[styles.bar, !isOverPhoto && styles.solid, { paddingTop: insets.top }]}>
      {isOverPhoto && <StatusBarScrim />}
      {!isOverPhoto && isFocused && <StatusBar style="auto" />}
      <View style={[styles.row, isOverPhoto && styles.floatingRow]}>
        <IconButton variant={variant} icon={ChevronLeft} label="Back" onPress={goBack} />
        <View style={styles.title}>
          {!isOverPhoto && (
            <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              Issue #{issue.number}
            </Text>
          )}
        </View>
        {canEdit && (
          <IconButton
            variant={variant}
            icon={Camera}
            label="Take a photo for this issue"
            onPress={() => router.navigate(`${projectPath}/camera?issueId=${issue.id}`)}
          />
        )}
        <IconButton variant={variant} icon={Ellipsis} label="More" onPress={() => setIsMenuOpen(true)} />
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={formatIssueName(issue)}
          onClose={() => setIsMenuOpen(false)}
          actions={[
            canEdit && { label: 'Edit title', icon: Pencil, onPress: () => onOpenSheet('title') },
            canEdit && { label: 'Edit description', icon: FilePen, onPress: () => onOpenSheet('description') },
            { label: 'Show on map', icon: MapPinned, onPress: () => showOnMap(projectPath, issue.id) },
            canEdit && {
              label: 'Delete issue',
              icon: Trash,
              isDestructive: true,
              onPress: () => onOpenSheet('delete'),
            },
          ]}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solid: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.background },
  row: { flexDirection: 'row', alignItems: 'center', height: HEADER_HEIGHT, paddingHorizontal: 4 },
  floatingRow: { gap: 8, paddingHorizontal: 12 },
  title: { flex: 1 },
}));
