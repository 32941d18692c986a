import { expect, test } from 'vitest';
import {
  buildContent,
  buildIssue,
  buildIssuePhoto,
  buildMarkup,
  buildMeasurement,
  buildPhase,
  buildPhoto,
  listIds,
} from '../../../test/support/content-builders';
import { filterContent, filterContentByPhase } from './content-filters';

const CONTENT = buildContent({
  phases: [buildPhase('survey'), buildPhase('rebuild')],
  issues: [buildIssue('crack', { phase_id: 'survey' }), buildIssue('leak')],
  photos: [buildPhoto('repair', { phase_id: 'rebuild' })],
  markups: [buildMarkup('repair')],
  issuePhotos: [buildIssuePhoto('crack', 'repair')],
  measurements: [
    buildMeasurement('attached', { issue_id: 'crack', phase_id: 'rebuild' }),
    buildMeasurement('unattached', { phase_id: 'rebuild' }),
  ],
});

test("a photo is filtered by its own phase, not by its issue's", () => {
  const content = filterContentByPhase(CONTENT, { phase_ids: ['rebuild'], include_null_phase: false });

  expect(content).toMatchObject({ phases: [{ id: 'rebuild' }], issues: [], photos: [{ id: 'repair' }] });
});

test.each([
  ['survey', ['attached']],
  ['rebuild', ['unattached']],
])("an attached measurement has its issue's phase, so %s has %j", (phaseId, expectedIds) => {
  const content = filterContentByPhase(CONTENT, { phase_ids: [phaseId], include_null_phase: false });

  expect(listIds(content.measurements)).toEqual(expectedIds);
});

test('empty phase_ids selects nothing', () => {
  expect(filterContentByPhase(CONTENT, { phase_ids: [], include_null_phase: false })).toEqual(buildContent());
});

test('include_null_phase selects the records with no phase', () => {
  expect(listIds(filterContentByPhase(CONTENT, { phase_ids: [], include_null_phase: true }).issues)).toEqual(['leak']);
});

test('excluding a photo removes its markup and its issue links', () => {
  expect(filterContent(CONTENT, { isPhotoIncluded: () => false })).toMatchObject({ markups: [], issuePhotos: [] });
});
