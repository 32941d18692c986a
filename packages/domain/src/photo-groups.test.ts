import { expect, test } from 'vitest';
import { buildPhase, buildPhoto } from '../../../test/support/content-builders';
import { groupPhotos } from './photo-groups';

const survey = buildPhase('Survey');
const rebuild = buildPhase('Rebuild');

test('the phase with the newest photo comes first', () => {
  const photos = [buildPhoto({ phase_id: survey.id, taken_at: 1 }), buildPhoto({ phase_id: rebuild.id, taken_at: 2 })];

  expect(groupPhotos(photos, [survey, rebuild]).map(({ phase }) => phase?.name)).toEqual(['Rebuild', 'Survey']);
});

test('days and their photos are newest first', () => {
  const photos = ['2027-01-08T09:00Z', '2027-01-09T09:00Z', '2027-01-09T10:00Z'].map((time) =>
    buildPhoto({ caption: time, taken_at: Date.parse(time) }),
  );

  expect(groupPhotos(photos, [])[0]?.days).toMatchObject([
    { date: '2027-01-09', photos: [{ caption: '2027-01-09T10:00Z' }, { caption: '2027-01-09T09:00Z' }] },
    { date: '2027-01-08', photos: [{ caption: '2027-01-08T09:00Z' }] },
  ]);
});

test('a photo belongs to the local day where it was taken', () => {
  const photo = buildPhoto({ taken_at: Date.parse('2027-01-10T02:00Z'), utc_offset_minutes: -480 });

  expect(groupPhotos([photo], [])[0]?.days).toMatchObject([{ date: '2027-01-09' }]);
});

test('photos of a deleted phase join those with no phase', () => {
  const photos = [buildPhoto({ phase_id: survey.id }), buildPhoto()];

  expect(groupPhotos(photos, [])).toMatchObject([{ phase: null, photoCount: 2 }]);
});
