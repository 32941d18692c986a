import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './clock';
import type { Photo } from './records/photo';

type CaptureTime = Pick<Photo, 'taken_at' | 'utc_offset_minutes'>;

const DATE_PATTERNS = {
  /** 15 Jan */
  short: 'd MMM',
  /** Fri 15 Jan */
  shortWeekday: 'EEE d MMM',
  /** 15 Jan 2027 */
  medium: 'd MMM yyyy',
  /** 15 January */
  dayMonth: 'd MMMM',
  /** 15 January 2027 */
  long: 'd MMMM yyyy',
  /** Friday 15 January */
  weekday: 'EEEE d MMMM',
  /** Friday 15 January 2027 */
  full: 'EEEE d MMMM yyyy',
};

/** Returns this device's local time minus UTC at `instant`. */
export function getUtcOffsetMinutes(instant: number): number {
  // Subtraction instead of negation, which gives -0 in UTC.
  return 0 - new Date(instant).getTimezoneOffset();
}

/** Returns the calendar date of `instant` in this device's time zone. */
export function getLocalDate(instant: number): string {
  return format(instant, 'yyyy-MM-dd');
}

/** Returns the calendar date where the photo was taken, in any reader's time zone. */
export function getCaptureDate(photo: CaptureTime): string {
  return formatWallClock(photo).slice(0, 10);
}

/** Returns `getCaptureDate` as days since 1970-01-01. It allocates nothing, so it suits loops over every photo. */
export function getCaptureEpochDay(photo: CaptureTime): number {
  return Math.floor(getWallClockTime(photo) / DAY_MS);
}

export function convertToEpochDay(calendarDate: string): number {
  return Date.parse(calendarDate) / DAY_MS;
}

export function convertFromEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

/** "9 Jan 2027, 09:14": the local time where the photo was taken. */
export function formatCaptureTime(photo: CaptureTime): string {
  return `${formatDate(getCaptureDate(photo), 'medium')}, ${formatWallClock(photo).slice(11, 16)}`;
}

export function formatDate(calendarDate: string, style: keyof typeof DATE_PATTERNS): string {
  return format(parseISO(calendarDate), DATE_PATTERNS[style]);
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return format(addDays(parseISO(calendarDate), dayCount), 'yyyy-MM-dd');
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

/** "Today", "Yesterday" or "Thursday 7 January", with the year if it is not that of `today`. */
export function formatDayHeading(calendarDate: string, today: string): string {
  const dayCount = countDaysBetween(calendarDate, today);
  if (dayCount === 0) return 'Today';
  if (dayCount === 1) return 'Yesterday';
  return formatDate(calendarDate, isSameYear(calendarDate, today) ? 'weekday' : 'full');
}

/** "15 Jan", with the year if it is not that of `today`. */
export function formatShortDate(calendarDate: string, today: string): string {
  return formatDate(calendarDate, isSameYear(calendarDate, today) ? 'short' : 'medium');
}

/** "just now", "5 min ago", "3 h ago", "yesterday" or "7 Jan". */
export function formatRelativeTime(instant: number, now: number): string {
  const elapsedMs = now - instant;
  if (elapsedMs < MINUTE_MS) return 'just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  const dayCount = differenceInCalendarDays(now, instant);
  if (dayCount === 0) return `${Math.floor(elapsedMs / HOUR_MS)} h ago`;
  if (dayCount === 1) return 'yesterday';
  return formatShortDate(getLocalDate(instant), getLocalDate(now));
}

export function isSameYear(firstDate: string, secondDate: string): boolean {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function formatWallClock(photo: CaptureTime): string {
  return new Date(getWallClockTime(photo)).toISOString();
}

function getWallClockTime(photo: CaptureTime): number {
  return photo.taken_at + photo.utc_offset_minutes * MINUTE_MS;
}
