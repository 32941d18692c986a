import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import Calendar from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { Chip, ChipRow } from '../../ui/chip';
import { useToday } from '../issues/use-today';
import { useProject } from '../projects/project-context';
import { DateRangeSheet } from './date-range-sheet';
import { describeDateRange, type GalleryFilter, NO_PHASE_ID } from './gallery-filter';

interface GalleryChipsProps {
  filter: GalleryFilter;
  hasPhotosWithoutPhase: boolean;
  onChange: (filter: GalleryFilter) => void;
}

export function GalleryChips({ filter, hasPhotosWithoutPhase, onChange }: GalleryChipsProps): ReactNode {
  const { phases } = useProject();
  const today = useToday();
  const [isPickingDates, setIsPickingDates] = useState(false);
  const options = [
    { id: undefined, name: 'All phases' },
    ...phases,
    ...(hasPhotosWithoutPhase || filter.phaseId === NO_PHASE_ID ? [{ id: NO_PHASE_ID, name: NO_PHASE_LABEL }] : []),
  ];
  return (
    <>
      <ChipRow>
        <Chip
          icon={Calendar}
          label={describeDateRange(filter, today)}
          isSelected={Boolean(filter.startDate ?? filter.endDate)}
          onPress={() => setIsPickingDates(true)}
        />
        {options.map(({ id, name }) => (
          <Chip
            key={id ?? 'all'}
            label={name}
            isSelected={filter.phaseId === id}
            onPress={() => onChange({ ...filter, phaseId: id })}
          />
        ))}
      </ChipRow>
      {isPickingDates && (
        <DateRangeSheet
          range={filter}
          today={today}
          onChange={(range) => onChange({ ...filter, ...range })}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </>
  );
}
