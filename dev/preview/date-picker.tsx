import type { DatePickerProps } from '@site-inspection/mobile/src/services/device';
import type { ReactNode } from 'react';

export function PreviewDatePicker({ value, onChange }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date"
      value={value}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{ padding: 14, border: '1px solid #8592A3', borderRadius: 12, font: '17px Inter_400Regular' }}
    />
  );
}
