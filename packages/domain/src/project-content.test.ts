import { expect, test } from 'vitest';
import { buildIssue, buildIssuePhoto, buildPhase, buildPhoto, listIds } from '../../../test/support/content-builders';
import { groupLinksByIssue, groupLinksByPhoto, pairComparisonPhotos, sortPhases } from './project-content';

const CONTENT = {
  issues: [buildIssue('leak', { number: 2 }), buildIssue('crack', { number: 1 })],
  photos: [buildPhoto('new', { taken_at: 2 }), buildPhoto('old', { taken_at: 1 })],
  issuePhotos: [
    buildIssuePhoto('leak', 'new'),
    buildIssuePhoto('crack', 'new'),
    buildIssuePhoto('crack', 'old'),
    buildIssuePhoto('leak', 'absent'),
  ],
};

test("an issue's photos are oldest first", () => {
  expect(groupLinksByIssue(CONTENT).get('crack')).toMatchObject([{ photo: { id: 'old' } }, { photo: { id: 'new' } }]);
});

test("a photo's issues are in number order", () => {
  expect(groupLinksByPhoto(CONTENT).get('new')).toMatchObject([{ issue: { number: 1 } }, { issue: { number: 2 } }]);
});

test('a link to an absent photo is skipped', () => {
  expect(groupLinksByIssue(CONTENT).get('leak')).toHaveLength(1);
});

test('phases are sorted by order, then by id', () => {
  expect(listIds(sortPhases([buildPhase('b', 1), buildPhase('a', 1), buildPhase('c', 0)]))).toEqual(['c', 'a', 'b']);
});

test.each([
  [['before', null, 'after'], ['0-2'], ['1']],
  [['before', 'before', 'after', 'after'], ['0-2', '1-3'], []],
  [['before', 'after', 'after'], ['0-1', '0-2'], []],
  [['before'], [], ['0']],
  [['after'], [], ['0']],
] as const)('the stages %j give the pairs %j and the unpaired photos %j', (stages, expectedPairs, expectedIds) => {
  const linkedPhotos = stages.map((stage, index) => ({
    link: buildIssuePhoto('crack', String(index), stage),
    issue: buildIssue('crack'),
    photo: buildPhoto(String(index)),
  }));

  const { pairs, unpairedPhotos } = pairComparisonPhotos(linkedPhotos);

  expect(pairs.map(({ before, after }) => `${before.id}-${after.id}`)).toEqual(expectedPairs);
  expect(listIds(unpairedPhotos)).toEqual(expectedIds);
});
