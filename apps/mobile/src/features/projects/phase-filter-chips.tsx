import { toggleValue } from '@site-inspection/domain/collections';
import type { PhaseFilter } from '@site-inspection/domain/content-filters';
import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import type { Phase } from '@site-inspection/domain/records/project';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Chip, ChipGroup } from '../../ui/chip';
import { Section } from '../../ui/section';

interface PhaseFilterChipsProps {
  phases: readonly Phase[];
  /** Offers "No phase". */
  hasNullPhase: boolean;
  filter: PhaseFilter;
  onChange: (filter: { phase_ids: string[]; include_null_phase: boolean }) => void;
}

/** The phase choice of a report or a link. */
export function PhaseFilterChips({ phases, hasNullPhase, filter, onChange }: PhaseFilterChipsProps): ReactNode {
  const options = [...phases, ...(hasNullPhase ? [{ id: null, name: NO_PHASE_LABEL }] : [])];
  const selectedIds = [...filter.phase_ids, ...(filter.include_null_phase ? [null] : [])];

  function togglePhase(phaseId: string | null): void {
    const ids = toggleValue(selectedIds, phaseId);
    onChange({ phase_ids: ids.filter((id) => id !== null), include_null_phase: ids.includes(null) });
  }

  if (options.length === 0) return null;
  const isEmpty = !options.some(({ id }) => selectedIds.includes(id));
  return (
    <Section title="Phases" footnote={isEmpty ? 'With no phase selected, nothing is included.' : undefined}>
      <ChipGroup>
        {options.map(({ id, name }) => {
          const isSelected = selectedIds.includes(id);
          return (
            <Chip
              key={id}
              label={name}
              icon={isSelected ? Check : undefined}
              isSelected={isSelected}
              onPress={() => togglePhase(id)}
            />
          );
        })}
      </ChipGroup>
    </Section>
  );
}
