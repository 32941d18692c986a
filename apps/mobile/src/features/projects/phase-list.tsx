import { formatDate } from '@site-inspection/domain/dates';
import type { Phase } from '@site-inspection/domain/records/project';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { RowGroup } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { useAction } from '../../ui/use-action';
import type { PhaseDraft } from './phase-changes';
import { PhaseFormSheet } from './phase-form-sheet';

interface PhaseListProps {
  phases: readonly PhaseDraft[];
  /** The project does not exist yet, so deleting a phase needs no confirmation. */
  isDraft?: boolean;
  /** Receives the whole list, in order, after each edit. */
  onChange: (phases: PhaseDraft[]) => unknown;
}

/** Adds, renames, dates, reorders and deletes phases. */
export function PhaseList({ phases, isDraft = false, onChange }: PhaseListProps): ReactNode {
  const { createUuid } = useServices();
  const [editedPhase, setEditedPhase] = useState<PhaseDraft | null>(null);
  const listedPhase = phases.find(({ id }) => id === editedPhase?.id);
  const isNew = listedPhase === undefined;

  const reordering = useAction(async (phase: PhaseDraft) => {
    const otherPhases = phases.filter((other) => other !== phase);
    otherPhases.splice(phases.indexOf(phase) - 1, 0, phase);
    await onChange(otherPhases);
  });

  return (
    <>
      <RowGroup>
        {phases.map((phase, index) => (
          <View key={phase.id} style={styles.row}>
            <View style={styles.flexible}>
              <ListRow
                icon={Pencil}
                label={phase.name}
                description={describeDates(phase)}
                trailing={null}
                onPress={() => setEditedPhase(phase)}
              />
            </View>
            {index > 0 && (
              <IconButton icon={ArrowUp} label={`Move ${phase.name} up`} onPress={() => reordering.run(phase)} />
            )}
          </View>
        ))}
        <ListRow
          icon={Plus}
          label="Add a phase"
          trailing={null}
          onPress={() => setEditedPhase({ id: createUuid(), name: '', start_date: null, end_date: null })}
        />
      </RowGroup>
      {editedPhase && (
        <PhaseFormSheet
          phase={listedPhase ?? editedPhase}
          confirmsDeletion={!isDraft}
          onSave={(saved) =>
            onChange(isNew ? [...phases, saved] : phases.map((phase) => (phase.id === saved.id ? saved : phase)))
          }
          onDelete={isNew ? undefined : () => onChange(phases.filter(({ id }) => id !== editedPhase.id))}
          onClose={() => setEditedPhase(null)}
        />
      )}
    </>
  );
}

function describeDates({ start_date, end_date }: Pick<Phase, 'start_date' | 'end_date'>): string | undefined {
  if (start_date && end_date) return `${formatDate(start_date, 'medium')} – ${formatDate(end_date, 'medium')}`;
  if (start_date) return `From ${formatDate(start_date, 'medium')}`;
  return end_date ? `Until ${formatDate(end_date, 'medium')}` : undefined;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  flexible: { flex: 1 },
});
