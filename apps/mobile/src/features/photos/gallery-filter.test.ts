import { expect, test } from 'vitest';
import { buildPhase, buildPhoto } from '../../../../../test/support/content-builders';
import { describeDateRange, filterPhotos, NO_PHASE_ID, sortDateRange } from './gallery-filter';

test('a date range applies to the local day where the photo was taken', () => {
  const photo = buildPhoto({ taken_at: Date.parse('2027-01-09T03:00Z'), utc_offset_minutes: -480 });

  expect(filterPhotos([photo], { startDate: '2027-01-08', endDate: '2027-01-08' })).toEqual([photo]);
});

test('"No phase" keeps only photos without a phase', () => {
  const photo = buildPhoto();

  expect(filterPhotos([photo, buildPhoto({ phase_id: buildPhase('Survey').id })], { phaseId: NO_PHASE_ID })).toEqual([
    photo,
  ]);
});

test('a query matches across the caption and the location label', () => {
  const photo = buildPhoto({ caption: 'Façade crack', location_label: 'Berth 2' });

  expect(filterPhotos([photo, buildPhoto()], { query: ' berth FACADE ' })).toEqual([photo]);
});

test.each([
  { range: {}, expected: 'Any date' },
  { range: { startDate: '2027-01-03', endDate: '2027-01-09' }, expected: 'Last 7 days' },
  { range: { startDate: '2026-12-30', endDate: '2027-01-02' }, expected: '30 Dec 2026 – 2 Jan' },
  { range: { endDate: '2027-01-02' }, expected: 'Until 2 Jan' },
])('describes a range as $expected', ({ range, expected }) => {
  expect(describeDateRange(range, '2027-01-09')).toBe(expected);
});

test('swaps the ends of a reversed range', () => {
  expect(sortDateRange({ startDate: '2027-01-09', endDate: '2027-01-02' })).toEqual({
    startDate: '2027-01-02',
    endDate: '2027-01-09',
  });
});
