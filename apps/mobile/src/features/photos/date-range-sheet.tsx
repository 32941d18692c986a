import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { Chip, ChipGroup } from '../../ui/chip';
import { DateRow } from '../../ui/date-sheet';
import { Sheet } from '../../ui/sheet';
import { type DateRange, listDatePresets, sortDateRange } from './gallery-filter';

interface DateRangeSheetProps {
  range: DateRange;
  today: string;
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeSheet({ range, today, onChange, onClose }: DateRangeSheetProps): ReactNode {
  function selectPreset(preset: DateRange): void {
    onChange(preset);
    onClose();
  }

  function changeRange(changes: DateRange): void {
    onChange(sortDateRange({ ...range, ...changes }));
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
        <DateRow
          label="From"
          emptyLabel="Any date"
          value={range.startDate ?? null}
          onSelect={(date) => changeRange({ startDate: date ?? undefined })}
        />
        <DateRow
          label="To"
          emptyLabel="Any date"
          value={range.endDate ?? null}
          onSelect={(date) => changeRange({ endDate: date ?? undefined })}
        />
      </RowGroup>
    </Sheet>
  );
}
