import DateTimePicker from '@react-native-community/datetimepicker';
import { getLocalDate } from '@site-inspection/domain/dates';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import type { DatePickerProps } from '../services/device';
import { useColors, useScheme } from '../ui/theme';

export const NativeDatePicker = Platform.OS === 'ios' ? InlineCalendar : CalendarDialog;

function InlineCalendar({ value, onChange }: DatePickerProps): ReactNode {
  const colors = useColors();
  const scheme = useScheme();
  return (
    <DateTimePicker
      mode="date"
      display="inline"
      value={parseISO(value)}
      onValueChange={(_event, date) => onChange(getLocalDate(date.getTime()))}
      accentColor={colors.accent}
      themeVariant={scheme}
      style={{ alignSelf: 'center' }}
    />
  );
}

function CalendarDialog({ value, onConfirm, onCancel }: DatePickerProps): ReactNode {
  // The library opens the dialog again, at `value`, whenever a prop changes, so the element is created once.
  const [dialog] = useState(() => (
    <DateTimePicker
      mode="date"
      value={parseISO(value)}
      onValueChange={(_event, date) => onConfirm(getLocalDate(date.getTime()))}
      onDismiss={onCancel}
    />
  ));
  return dialog;
}
