import type { Photo } from '@site-inspection/domain/records/photo';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import type { SheetAction } from '../../ui/action-sheet';
import { DarkScheme } from '../../ui/theme';
import { usePermission } from '../workspaces/workspace-context';
import { DeletePhotosSheet } from './delete-photos-sheet';
import { LinkIssueSheet } from './link-issue-sheet';
import { PhotoToolbar } from './photo-toolbar';
import { SharePhotosSheet } from './share-photos-sheet';

interface PhotoActionsProps {
  photos: readonly Photo[];
  /** The screen's own editing action, shown first. */
  editAction: SheetAction;
  isFloating?: boolean;
  onLinked?: () => void;
  onDeleted: () => void;
}

/** The toolbar of Photo detail and of the gallery's selection. A Viewer gets only Share. */
export function PhotoActions({ photos, editAction, isFloating, onLinked, onDeleted }: PhotoActionsProps): ReactNode {
  const canEdit = usePermission('edit_content');
  const [openSheet, setOpenSheet] = useState<'link' | 'share' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <DarkScheme>
        <PhotoToolbar
          isFloating={isFloating}
          isDisabled={photos.length === 0}
          actions={[
            canEdit && editAction,
            canEdit && { label: 'Link issue', icon: Flag, onPress: () => setOpenSheet('link') },
            { label: 'Share', icon: Share, onPress: () => setOpenSheet('share') },
            canEdit && { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenSheet('delete') },
          ]}
        />
      </DarkScheme>
      {openSheet === 'link' && <LinkIssueSheet photos={photos} onLinked={onLinked} onClose={closeSheet} />}
      {openSheet === 'share' && <SharePhotosSheet photos={photos} onClose={closeSheet} />}
      {openSheet === 'delete' && <DeletePhotosSheet photos={photos} onDeleted={onDeleted} onClose={closeSheet} />}
    </>
  );
}
