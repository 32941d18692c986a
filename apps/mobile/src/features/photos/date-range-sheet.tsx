import { formatDate } from '@site-inspection/domain/dates';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { DateSheet } from '../../ui/date-sheet';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { type DateRange, listDatePresets, sortDateRange } from './gallery-filter';

const END_LABELS = { startDate: 'From', endDate: 'To' };

interface DateRangeSheetProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, today, onChange, onClose }: DateRangeSheetProps): ReactNode {
  const [editedEnd, setEditedEnd] = useState<keyof DateRange | null>(null);

  function selectPreset(preset: DateRange): void {
    onChange(preset);
    onClose();
  }

  function renderEnd(end: keyof DateRange): ReactNode {
    const date = range[end];
    return (
      <ListRow
        label={END_LABELS[end]}
        value={date ? formatDate(date, 'medium') : 'Any'}
        onPress={() => setEditedEnd(end)}
      />
    );
  }

  return (
    <Sheet title="Date taken" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <ChipGroup>
        {listDatePresets(today).map(({ label, startDate, endDate }) => (
          <Chip
            key={label}
            label={label}
            isSelected={startDate === range.startDate && endDate === range.endDate}
            onPress={() => selectPreset({ startDate, endDate })}
          />
        ))}
      </ChipGroup>
      <RowGroup>
        {renderEnd('startDate')}
        {renderEnd('endDate')}
      </RowGroup>
      {editedEnd && (
        <DateSheet
          title={END_LABELS[editedEnd]}
          value={range[editedEnd] ?? null}
          onSelect={(date) => onChange(sortDateRange({ ...range, [editedEnd]: date ?? undefined }))}
          onClose={() => setEditedEnd(null)}
        />
      )}
    </Sheet>
  );
}
