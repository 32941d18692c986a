import type { Photo } from '@site-inspection/domain/records/photo';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { ActionToolbar, type ToolbarAction } from '../../ui/action-toolbar';
import { usePermission } from '../workspaces/workspace-context';
import { DeletePhotosSheet } from './delete-photos-sheet';
import { LinkIssueSheet } from './link-issue-sheet';
import { SharePhotosSheet } from './share-photos-sheet';

interface PhotoActionsProps {
  photos: readonly Photo[];
  /** The screen's own editing actions, shown first. */
  editActions: readonly ToolbarAction[];
  isFloating?: boolean;
  onLinked?: () => void;
  onDeleted: () => void;
}

/** The toolbar of Photo detail and of the gallery's selection. A Viewer gets only Share. */
export function PhotoActions({ photos, editActions, isFloating, onLinked, onDeleted }: PhotoActionsProps): ReactNode {
  const canEdit = usePermission('edit_content');
  const [openSheet, setOpenSheet] = useState<'link' | 'share' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const shareAction = { label: 'Share', icon: Share, onPress: () => setOpenSheet('share') };
  const editorActions = [
    ...editActions,
    { label: 'Issue', icon: Flag, onPress: () => setOpenSheet('link') },
    shareAction,
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
  ];
  const isDisabled = photos.length === 0;
  const actions = (canEdit ? editorActions : [shareAction]).map((action) => ({ ...action, isDisabled }));
  return (
    <>
      <ActionToolbar isFloating={isFloating} actions={actions} />
      {openSheet === 'link' && <LinkIssueSheet photos={photos} onLinked={onLinked} onClose={closeSheet} />}
      {openSheet === 'share' && <SharePhotosSheet photos={photos} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeletePhotosSheet photos={photos} onDeleted={onDeleted} onClose={closeSheet} />}
    </>
  );
}
