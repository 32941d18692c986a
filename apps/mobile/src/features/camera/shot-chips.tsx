import type { Photo } from '@site-inspection/domain/records/photo';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Layers from 'lucide-react-native/icons/layers';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../ui/use-action';
import { updatePhotos } from '../photos/photo-commands';
import { LocationLabelSheet } from '../projects/location-label-sheet';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useWorkspace } from '../workspaces/workspace-context';
import { OverlayChip } from './overlay-chip';

/** The phase and location label of the next shots. A change is also offered for `lastPhoto`. */
export function ShotChips({ lastPhoto }: { lastPhoto?: Photo }): ReactNode {
  const { client } = useWorkspace();
  const [{ phase_id, location_label }, setDefaults] = useFieldDefaults();
  const phaseName = getPhaseName(useProject().phases, phase_id);
  const [openSheet, setOpenSheet] = useState<'phase' | 'location' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const update = useAction((photo: Photo) => updatePhotos(client, [photo], { phase_id, location_label }));

  return (
    <>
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
          label={location_label ?? 'Location'}
          accessibilityLabel={`Location: ${location_label ?? 'none'}`}
          onPress={() => setOpenSheet('location')}
        />
      </View>
      {lastPhoto && (lastPhoto.phase_id !== phase_id || lastPhoto.location_label !== location_label) && (
        <View style={styles.row}>
          <OverlayChip icon={CornerDownRight} label="Apply to last photo" onPress={() => update.run(lastPhoto)} />
        </View>
      )}
      {openSheet === 'phase' && (
        <PhaseSheet value={phase_id} onSelect={(phaseId) => setDefaults({ phase_id: phaseId })} onClose={closeSheet} />
      )}
      {openSheet === 'location' && (
        <LocationLabelSheet
          value={location_label}
          onSubmit={(label) => setDefaults({ location_label: label })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8, pointerEvents: 'box-none' },
  phase: { maxWidth: '52%' },
});
