import { MAX_CAPTION_LENGTH } from '@site-inspection/domain/limits';
import { type Photo, photoCreateSchema } from '@site-inspection/domain/records/photo';
import { type ReactNode, useState } from 'react';
import { TextSheet } from '../../ui/text-sheet';
import { useWorkspace } from '../workspaces/workspace-context';
import { updatePhotos } from './photo-commands';

export function CaptionSheet({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const { client } = useWorkspace();
  // Saving unchanged text must not undo an edit that a teammate made while the sheet was open.
  const [initialCaption] = useState(photo.caption);
  return (
    <TextSheet
      title="What does it show?"
      label="Caption"
      multiline
      maxLength={MAX_CAPTION_LENGTH}
      initialValue={initialCaption}
      schema={photoCreateSchema.shape.caption}
      onSubmit={(caption) => caption !== initialCaption && updatePhotos(client, [photo], { caption })}
      onClose={onClose}
    />
  );
}
