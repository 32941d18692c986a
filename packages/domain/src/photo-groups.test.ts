import { expect, test } from 'vitest';
import { buildPhase, buildPhoto } from '../../../test/support/content-builders';
import { groupPhotos } from './photo-groups';

test('the phase with the newest photo comes first', () => {
  const photos = [
    buildPhoto('old', { phase_id: 'survey', taken_at: 1 }),
    buildPhoto('new', { phase_id: 'rebuild', taken_at: 2 }),
  ];

  const groups = groupPhotos(photos, [buildPhase('survey'), buildPhase('rebuild')]);

  expect(groups.map(({ phase }) => phase?.id)).toEqual(['rebuild', 'survey']);
});

test('days and their photos are newest first', () => {
  const photos = ['2027-01-08T09:00Z', '2027-01-09T09:00Z', '2027-01-09T10:00Z'].map((time) =>
    buildPhoto(time, { taken_at: Date.parse(time) }),
  );

  expect(groupPhotos(photos, [])[0]?.days).toMatchObject([
    { date: '2027-01-09', photos: [{ id: '2027-01-09T10:00Z' }, { id: '2027-01-09T09:00Z' }] },
    { date: '2027-01-08', photos: [{ id: '2027-01-08T09:00Z' }] },
  ]);
});

test('a photo belongs to the local day where it was taken', () => {
  const photo = buildPhoto('evening', { taken_at: Date.parse('2027-01-10T02:00Z'), utc_offset_minutes: -480 });

  expect(groupPhotos([photo], [])[0]?.days).toMatchObject([{ date: '2027-01-09' }]);
});

test('photos of a deleted phase join those with no phase', () => {
  const photos = [buildPhoto('first', { phase_id: 'deleted' }), buildPhoto('second')];

  expect(groupPhotos(photos, [])).toMatchObject([{ phase: null, photoCount: 2 }]);
});
