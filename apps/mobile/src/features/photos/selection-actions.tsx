import { formatCount } from '@site-inspection/domain/format-text';
import type { Photo } from '@site-inspection/domain/records/photo';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { LocationLabelSheet } from '../projects/location-label-sheet';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';
import { PhotoActions } from './photo-actions';
import { updatePhotos } from './photo-commands';

/** What the gallery can do with the selected `photos`. `onFinish` is called after an action changed them. */
export function SelectionActions({ photos, onFinish }: { photos: readonly Photo[]; onFinish: () => void }): ReactNode {
  const { client } = useWorkspace();
  const { phases } = useProject();
  const [openSheet, setOpenSheet] = useState<'phase' | 'location' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const countText = formatCount(photos.length, 'photo');
  const phaseUpdate = useAction(async (phase_id: string | null) => {
    await updatePhotos(client, photos, { phase_id });
    showToast(`Moved ${countText} to ${getPhaseName(phases, phase_id)}`);
    onFinish();
  });

  async function updateLocation(location_label: string | null): Promise<void> {
    await updatePhotos(client, photos, { location_label });
    showToast(`Location ${location_label ? 'set for' : 'removed from'} ${countText}`);
    onFinish();
  }

  return (
    <>
      <PhotoActions
        isFloating
        photos={photos}
        editActions={[
          { label: 'Phase', icon: Layers, onPress: () => setOpenSheet('phase') },
          { label: 'Location', icon: MapPin, onPress: () => setOpenSheet('location') },
        ]}
        onLinked={onFinish}
        onDeleted={onFinish}
      />
      {openSheet === 'phase' && (
        <PhaseSheet title={`Move ${countText} to`} onSelect={phaseUpdate.run} onClose={closeSheet} />
      )}
      {openSheet === 'location' && (
        <LocationLabelSheet value={photos[0]?.location_label ?? null} onSubmit={updateLocation} onClose={closeSheet} />
      )}
    </>
  );
}
