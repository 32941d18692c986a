import { expect, test } from 'vitest';
import {
  buildContent,
  buildIssue,
  buildIssuePhoto,
  buildMarkup,
  buildMeasurement,
  buildPhase,
  buildPhoto,
} from '../../../test/support/content-builders';
import { filterContent, filterContentByPhase } from './content-filters';
import { groupLinksByIssue, pairComparisonPhotos } from './project-content';

const survey = buildPhase('Survey');
const rebuild = buildPhase('Rebuild');
const issue = buildIssue({ phase_id: survey.id });
const photo = buildPhoto({ phase_id: rebuild.id });
const content = buildContent({
  phases: [survey, rebuild],
  issues: [issue, buildIssue({ title: 'Leak' })],
  photos: [photo],
  markups: [buildMarkup(photo, [])],
  issuePhotos: [buildIssuePhoto(issue, photo)],
  measurements: [
    buildMeasurement({ label: 'Attached', issue_id: issue.id, phase_id: rebuild.id }),
    buildMeasurement({ label: 'Unattached', phase_id: rebuild.id }),
  ],
});

test("a photo is filtered by its own phase, not by its issue's", () => {
  const filteredContent = filterContentByPhase(content, { phase_ids: [rebuild.id], include_null_phase: false });

  expect(filteredContent).toMatchObject({ phases: [rebuild], issues: [], photos: [photo] });
});

test("an attached measurement has its issue's phase", () => {
  const { measurements } = filterContentByPhase(content, { phase_ids: [survey.id], include_null_phase: false });

  expect(measurements).toMatchObject([{ label: 'Attached' }]);
});

test('an unattached measurement has its own phase', () => {
  const { measurements } = filterContentByPhase(content, { phase_ids: [rebuild.id], include_null_phase: false });

  expect(measurements).toMatchObject([{ label: 'Unattached' }]);
});

test('empty phase_ids selects nothing', () => {
  expect(filterContentByPhase(content, { phase_ids: [], include_null_phase: false })).toEqual(buildContent());
});

test('include_null_phase selects the records with no phase', () => {
  const { issues } = filterContentByPhase(content, { phase_ids: [], include_null_phase: true });

  expect(issues).toMatchObject([{ title: 'Leak' }]);
});

test('excluding a photo removes its markup and its issue links', () => {
  expect(filterContent(content, { isPhotoIncluded: () => false })).toMatchObject({ markups: [], issuePhotos: [] });
});

test.each(['Before 1', 'After 1'])('excluding "%s" leaves only the second comparison pair', (excludedCaption) => {
  const captions = ['Before 1', 'Before 2', 'After 1', 'After 2'];
  const photos = captions.map((caption, index) => buildPhoto({ caption, taken_at: index }));
  const issuePhotos = photos.map((stagedPhoto) => ({
    ...buildIssuePhoto(issue, stagedPhoto),
    comparison_stage: stagedPhoto.caption.startsWith('Before') ? ('before' as const) : ('after' as const),
  }));

  const filteredContent = filterContent(buildContent({ issues: [issue], photos, issuePhotos }), {
    isPhotoIncluded: ({ caption }) => caption !== excludedCaption,
  });

  expect(pairComparisonPhotos(groupLinksByIssue(filteredContent).get(issue.id) ?? []).pairs).toMatchObject([
    { before: { caption: 'Before 2' }, after: { caption: 'After 2' } },
  ]);
});
