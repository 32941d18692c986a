import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useServices } from '../services/context';
import { Button } from './button';
import { RowGroup } from './card';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

const DEFAULT_EMPTY_LABEL = 'No date';

interface DateSheetProps {
  title: string;
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null;
  /** One-tap choices, such as "Tomorrow". */
  shortcuts?: readonly { label: string; date: string }[];
  /** What null means. */
  emptyLabel?: string;
  onSelect: (date: string | null) => void;
  onClose: () => void;
}

export function DateSheet({
  title,
  value,
  shortcuts = [],
  emptyLabel = DEFAULT_EMPTY_LABEL,
  onSelect,
  onClose,
}: DateSheetProps): ReactNode {
  const { DatePicker, clock } = useServices();
  const [pickedDate, setPickedDate] = useState<string | null>(null);

  function selectDate(date: string | null): void {
    onClose();
    onSelect(date);
  }

  if (pickedDate !== null) {
    return (
      <Sheet
        title={title}
        onClose={onClose}
        footer={<Button label={`Set ${formatDate(pickedDate, 'medium')}`} onPress={() => selectDate(pickedDate)} />}
      >
        <DatePicker
          value={pickedDate}
          onChange={setPickedDate}
          onConfirm={selectDate}
          onCancel={() => setPickedDate(null)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <RowGroup>
        {shortcuts.map(({ label, date }) => (
          <ListRow
            key={label}
            label={label}
            description={formatDate(date, 'weekday')}
            trailing={null}
            onPress={() => selectDate(date)}
          />
        ))}
        <ListRow
          icon={Calendar}
          label="Pick a date"
          onPress={() => setPickedDate(value ?? getLocalDate(clock.getTime()))}
        />
        {value !== null && (
          <ListRow icon={CalendarX} label={emptyLabel} trailing={null} onPress={() => selectDate(null)} />
        )}
      </RowGroup>
    </Sheet>
  );
}

/** A ListRow that shows a date and opens a DateSheet. */
export function DateRow({
  label,
  ...sheetProps
}: Omit<DateSheetProps, 'title' | 'onClose'> & { label: string }): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  const { value, emptyLabel = DEFAULT_EMPTY_LABEL } = sheetProps;
  return (
    <>
      <ListRow
        icon={Calendar}
        label={label}
        value={value ? formatDate(value, 'medium') : emptyLabel}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <DateSheet {...sheetProps} title={label} onClose={() => setIsPicking(false)} />}
    </>
  );
}
