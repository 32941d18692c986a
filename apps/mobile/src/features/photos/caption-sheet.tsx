import { MAX_CAPTION_LENGTH } from '@site-inspection/domain/limits';
import { type Photo, photoCreateSchema } from '@site-inspection/domain/records/photo';
import type { ReactNode } from 'react';
import { TextSheet } from '../../ui/text-sheet';
import { useWorkspace } from '../workspaces/workspace-context';
import { updatePhotos } from './photo-commands';

export function CaptionSheet({ photo, onClose }: { photo: Photo; onClose: () => void }): ReactNode {
  const { client } = useWorkspace();
  return (
    <TextSheet
      title="What does it show?"
      label="Caption"
      multiline
      maxLength={MAX_CAPTION_LENGTH}
      initialValue={photo.caption}
      schema={photoCreateSchema.shape.caption}
      onSubmit={(caption) => updatePhotos(client, [photo], { caption })}
      onClose={onClose}
    />
  );
}
