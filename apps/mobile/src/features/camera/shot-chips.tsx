import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Photo } from '@site-inspection/domain/records/photo';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { updatePhotos } from '../photos/photo-commands';
import { LocationLabelSheet } from '../projects/location-label-sheet';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useWorkspace } from '../workspaces/workspace-context';
import { OverlayChip } from './overlay-chip';

type ShotFields = Partial<Pick<Photo, 'phase_id' | 'location_label'>>;

/** The phase and location label of the next shots. A change is also offered for `lastPhoto`. */
export function ShotChips({ lastPhoto }: { lastPhoto?: Photo }): ReactNode {
  const { client } = useWorkspace();
  const { phases } = useProject();
  const [defaults, setDefaults] = useFieldDefaults();
  const [openSheet, setOpenSheet] = useState<'phase' | 'location' | null>(null);
  const update = useAction((photo: Photo, fields: ShotFields) => updatePhotos(client, [photo], fields));
  const phaseName = getPhaseName(phases, defaults.phase_id);

  function selectPhase(phase_id: string | null): void {
    setDefaults({ phase_id });
    if (phase_id !== lastPhoto?.phase_id) offerForLastPhoto(getPhaseName(phases, phase_id), { phase_id });
  }

  function selectLocation(location_label: string | null): void {
    setDefaults({ location_label });
    if (location_label && lastPhoto?.location_label === null) offerForLastPhoto(location_label, { location_label });
  }

  function offerForLastPhoto(name: string, fields: ShotFields): void {
    if (lastPhoto)
      showToast(`Next photos: ${name}`, { label: 'Last one too', onPress: () => update.run(lastPhoto, fields) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.phase}>
        <OverlayChip
          icon={Layers}
          trailingIcon={ChevronDown}
          label={phaseName}
          accessibilityLabel={`Phase: ${phaseName}`}
          onPress={() => setOpenSheet('phase')}
        />
      </View>
      <OverlayChip
        icon={MapPin}
        trailingIcon={ChevronDown}
        label={defaults.location_label ?? 'Location'}
        accessibilityLabel={`Location: ${defaults.location_label ?? 'none'}`}
        onPress={() => setOpenSheet('location')}
      />
      {openSheet === 'phase' && (
        <PhaseSheet value={defaults.phase_id} onSelect={selectPhase} onClose={() => setOpenSheet(null)} />
      )}
      {openSheet === 'location' && (
        <LocationLabelSheet
          value={defaults.location_label}
          onSubmit={selectLocation}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: 8 }, phase: { maxWidth: '52%' } });
