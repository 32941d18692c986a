import { MINUTE_MS } from '@site-inspection/domain/clock';
import { getUtcOffsetMinutes } from '@site-inspection/domain/dates';
import { photoCreateSchema } from '@site-inspection/domain/records/photo';
import { parseISO } from 'date-fns/parseISO';
import type { CaptureTime } from './capture-metadata';

const DATE_TIME_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)/;
const OFFSET_PATTERN = /^[+-]\d\d:\d\d/;

const captureTimeSchema = photoCreateSchema.pick({ taken_at: true, utc_offset_minutes: true });

/** Returns null for an absent, all-zero or impossible date. With no `offset`, the phone's zone at that date applies. */
export function parseExifTime(dateTime = '', offset = ''): CaptureTime | null {
  const match = DATE_TIME_PATTERN.exec(dateTime);
  if (!match) return null;
  const [, year, month, day, timeOfDay] = match;
  const localTime = `${year}-${month}-${day}T${timeOfDay}`;
  const zone = OFFSET_PATTERN.exec(offset)?.[0] ?? '';
  const instant = parseISO(localTime + zone).getTime();
  const offsetMinutes = zone
    ? (parseISO(`${localTime}Z`).getTime() - instant) / MINUTE_MS
    : getUtcOffsetMinutes(instant);
  return captureTimeSchema.safeParse({ taken_at: instant, utc_offset_minutes: offsetMinutes }).data ?? null;
}

/** "2027:01:09 09:14:05": the local time where the photo was taken. */
export function formatExifDateTime({ taken_at, utc_offset_minutes }: CaptureTime): string {
  const isoText = new Date(taken_at + utc_offset_minutes * MINUTE_MS).toISOString();
  return isoText.slice(0, 19).replaceAll('-', ':').replace('T', ' ');
}

/** "-03:30" */
export function formatUtcOffset(offsetMinutes: number): string {
  const duration = new Date(Math.abs(offsetMinutes) * MINUTE_MS).toISOString().slice(11, 16);
  return `${offsetMinutes < 0 ? '-' : '+'}${duration}`;
}
