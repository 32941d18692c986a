import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { type ReactNode, useState } from 'react';
import { useServices } from '../services/context';
import { Button } from './button';
import { RowGroup } from './card';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

interface DateSheetProps {
  title: string;
  /** A calendar date, `YYYY-MM-DD`. */
  value: string | null;
  /** One-tap choices, such as "Tomorrow". */
  shortcuts?: readonly { label: string; date: string }[];
  onSelect: (date: string | null) => void;
  onClose: () => void;
}

export function DateSheet({ title, value, shortcuts = [], onSelect, onClose }: DateSheetProps): ReactNode {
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
          <ListRow icon={CalendarX} label="No date" trailing={null} onPress={() => selectDate(null)} />
        )}
      </RowGroup>
    </Sheet>
  );
}
