import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import Layers from 'lucide-react-native/icons/layers';
import { type ReactNode, useState } from 'react';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';
import { PhotoActions } from './photo-actions';
import { updatePhotos } from './photo-commands';

/** What the gallery can do with the selected `photos`. `onFinish` is called after an action changed them. */
export function SelectionActions({ photos, onFinish }: { photos: readonly Photo[]; onFinish: () => void }): ReactNode {
  const { client } = useWorkspace();
  const { phases } = useProject();
  const [isMoving, setIsMoving] = useState(false);
  const countText = formatCount(photos.length, 'photo');
  const move = useAction(async (phase_id: string | null) => {
    await updatePhotos(client, photos, { phase_id });
    showToast(`Moved ${countText} to ${getPhaseName(phases, phase_id)}`);
    onFinish();
  });

  return (
    <>
      <PhotoActions
        isFloating
        photos={photos}
        editAction={{ label: 'Move', icon: Layers, onPress: () => setIsMoving(true) }}
        onLinked={onFinish}
        onDeleted={onFinish}
      />
      {isMoving && <PhaseSheet title={`Move ${countText} to`} onSelect={move.run} onClose={() => setIsMoving(false)} />}
    </>
  );
}
