import { afterEach, expect, test, vi } from 'vitest';
import { parseExifTime } from './exif-time';

afterEach(() => vi.unstubAllEnvs());

test('applies the offset of the file', () => {
  expect(parseExifTime('2024:07:16 14:03:53', '-03:30')).toEqual({
    taken_at: Date.parse('2024-07-16T17:33:53Z'),
    utc_offset_minutes: -210,
  });
});

test.each([
  { dateTime: '2024:01:16 12:00:00', instant: '2024-01-16T17:00Z', offsetMinutes: -300 },
  { dateTime: '2024:07:16 12:00:00', instant: '2024-07-16T16:00Z', offsetMinutes: -240 },
])('with no offset, $dateTime gets that of the phone on that date', ({ dateTime, instant, offsetMinutes }) => {
  vi.stubEnv('TZ', 'America/New_York');

  expect(parseExifTime(dateTime, '   :  ')).toEqual({
    taken_at: Date.parse(instant),
    utc_offset_minutes: offsetMinutes,
  });
});

test.each([undefined, '0000:00:00 00:00:00', '    :  :     :  :  ', '2024:02:31 10:00:00', '1904:01:01 00:00:00'])(
  'treats %s as absent',
  (dateTime) => {
    expect(parseExifTime(dateTime)).toBeNull();
  },
);
