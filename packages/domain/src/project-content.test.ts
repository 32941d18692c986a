import { expect, test } from 'vitest';
import { buildIssue, buildIssuePhoto, buildPhase, buildPhoto } from '../../../test/support/content-builders';
import { groupLinksByIssue, groupLinksByPhoto, pairComparisonPhotos, sortPhases } from './project-content';

const crack = buildIssue({ number: 1 });
const leak = buildIssue({ number: 2 });
const oldPhoto = buildPhoto({ taken_at: 1 });
const newPhoto = buildPhoto({ taken_at: 2 });
const content = {
  issues: [leak, crack],
  photos: [newPhoto, oldPhoto],
  issuePhotos: [buildIssuePhoto(leak, newPhoto), buildIssuePhoto(crack, newPhoto), buildIssuePhoto(crack, oldPhoto)],
};

test("an issue's photos are oldest first", () => {
  expect(groupLinksByIssue(content).get(crack.id)).toMatchObject([{ photo: oldPhoto }, { photo: newPhoto }]);
});

test("a photo's issues are in number order", () => {
  expect(groupLinksByPhoto(content).get(newPhoto.id)).toMatchObject([{ issue: crack }, { issue: leak }]);
});

test('a link to an absent photo is skipped', () => {
  expect(groupLinksByIssue({ ...content, photos: [oldPhoto] }).get(crack.id)).toHaveLength(1);
});

test('phases are sorted by their order', () => {
  const phases = sortPhases([buildPhase('Rebuild', 1), buildPhase('Survey', 0)]);

  expect(phases.map(({ name }) => name)).toEqual(['Survey', 'Rebuild']);
});

test.each([
  [['before', null, 'after'], ['0-2'], ['1']],
  [['before', 'before', 'after', 'after'], ['0-2', '1-3'], []],
  [['before', 'after', 'after'], ['0-1', '0-2'], []],
  [['before'], [], ['0']],
  [['after'], [], ['0']],
] as const)('the stages %j give the pairs %j and the unpaired photos %j', (stages, expectedPairs, expectedCaptions) => {
  const linkedPhotos = stages.map((stage, index) => {
    const photo = buildPhoto({ caption: String(index) });
    return { link: buildIssuePhoto(crack, photo, stage), issue: crack, photo };
  });

  const { pairs, unpairedPhotos } = pairComparisonPhotos(linkedPhotos);

  expect(pairs.map(({ before, after }) => `${before.caption}-${after.caption}`)).toEqual(expectedPairs);
  expect(unpairedPhotos.map(({ caption }) => caption)).toEqual(expectedCaptions);
});
