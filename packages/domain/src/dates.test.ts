import { expect, test, vi } from 'vitest';
import { addCalendarDays, formatCaptureTime, formatDate, formatDayHeading, formatRelativeTime } from './dates';

test.each(['Pacific/Kiritimati', 'UTC', 'Pacific/Pago_Pago'])('a calendar date reads the same in %s', (timeZone) => {
  vi.stubEnv('TZ', timeZone);

  expect(formatDate('2027-01-15', 'shortWeekday')).toBe('Fri 15 Jan');
});

test('adds calendar days across a change to standard time', () => {
  vi.stubEnv('TZ', 'Europe/London');

  expect(addCalendarDays('2027-10-30', 2)).toBe('2027-11-01');
});

test('a capture time is the local time of the photo', () => {
  expect(formatCaptureTime({ taken_at: Date.parse('2027-01-10T02:30Z'), utc_offset_minutes: -480 })).toBe(
    '9 Jan 2027, 18:30',
  );
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-07', 'Thursday 7 January'],
  ['2026-12-31', 'Thursday 31 December 2026'],
])('the heading of %s is %s', (date, expectedHeading) => {
  expect(formatDayHeading(date, '2027-01-09')).toBe(expectedHeading);
});

test.each([
  ['2027-01-09T12:05', 'just now'],
  ['2027-01-09T11:55', '5 min ago'],
  ['2027-01-09T09:00', '3 h ago'],
  ['2027-01-08T23:00', 'yesterday'],
  ['2026-12-30T12:00', '30 Dec 2026'],
])('at noon on 9 January, %s is "%s"', (time, expectedText) => {
  expect(formatRelativeTime(Date.parse(time), Date.parse('2027-01-09T12:00'))).toBe(expectedText);
});
