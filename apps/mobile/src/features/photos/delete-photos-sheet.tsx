import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { useWorkspace } from '../workspaces/workspace-context';
import { deletePhotosWithUndo } from './photo-deletion';

interface DeletePhotosSheetProps {
  photos: readonly Photo[];
  onDeleted: () => void;
  onClose: () => void;
}

export function DeletePhotosSheet({ photos, onDeleted, onClose }: DeletePhotosSheetProps): ReactNode {
  const { client } = useWorkspace();
  const isSingle = photos.length === 1;
  const subject = isSingle ? 'photo' : formatCount(photos.length, 'photo');

  function deletePhotos(): void {
    deletePhotosWithUndo(
      client,
      photos.map(({ id }) => id),
    );
    onDeleted();
  }

  return (
    <ConfirmSheet
      title={isSingle ? 'Delete this photo?' : `Delete ${subject}?`}
      message={`This removes the ${subject}, with ${isSingle ? 'its' : 'their'} markup and issue links, for everyone on the team.`}
      confirmLabel={`Delete ${subject}`}
      onConfirm={deletePhotos}
      onClose={onClose}
    />
  );
}
