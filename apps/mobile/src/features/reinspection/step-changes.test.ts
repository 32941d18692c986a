import { expect, test } from 'vitest';
import { buildIssue, buildIssuePhoto, buildMarkup, buildPhoto } from '../../../../../test/support/content-builders';
import { findEarlierPhoto, listVerdictStatuses } from './step-changes';

test.each([
  ['fixed', 'open', 'editor', ['in_progress', 'resolved']],
  ['fixed', 'in_progress', 'editor', ['resolved']],
  ['fixed', 'resolved', 'editor', ['closed']],
  ['fixed', 'closed', 'editor', []],
  ['not_fixed', 'open', 'editor', []],
  ['not_fixed', 'in_progress', 'editor', []],
  ['not_fixed', 'resolved', 'editor', ['open']],
  ['not_fixed', 'closed', 'editor', []],
  ['not_fixed', 'closed', 'manager', ['open']],
] as const)('%s on a %s issue by a %s sets %j', (verdict, status, role, expectedStatuses) => {
  expect(listVerdictStatuses(verdict, status, status, role)).toEqual(expectedStatuses);
});

test('fixed does not close an issue that this re-inspection has resolved', () => {
  expect(listVerdictStatuses('fixed', 'open', 'resolved', 'editor')).toEqual([]);
});

test('a verdict that is corrected to not_fixed restores in_progress', () => {
  expect(listVerdictStatuses('not_fixed', 'in_progress', 'resolved', 'editor')).toEqual(['open', 'in_progress']);
});

test('the earlier photo is the one with markup', () => {
  const issue = buildIssue();
  const markedPhoto = buildPhoto();
  const links = [buildPhoto(), markedPhoto].map((photo) => ({ issue, photo, link: buildIssuePhoto(issue, photo) }));
  const markup = buildMarkup(markedPhoto, [
    { id: 'label', type: 'text', text: 'crack', points: [[0.5, 0.5]], color: '#FFD60A', stroke: 9 },
  ]);

  expect(findEarlierPhoto(links, [markup])?.photo).toBe(markedPhoto);
});

test('of two "before" photos with no "after" photo, the earlier photo is the first', () => {
  const issue = buildIssue();
  const links = [buildPhoto(), buildPhoto()].map((photo) => ({
    issue,
    photo,
    link: { ...buildIssuePhoto(issue, photo), comparison_stage: 'before' as const },
  }));

  expect(findEarlierPhoto(links, [])).toBe(links[0]);
});
