import { describe, expect, test } from 'vitest';
import {
  buildContent,
  buildIssue,
  buildIssuePhoto,
  buildMeasurement,
  buildPhase,
  buildPhoto,
} from '../../../test/support/content-builders';
import type { LinkScope } from './api/links';
import { findReportConflicts, selectLinkContent } from './link-content';
import type { ReportManifest } from './records/report';

const survey = buildPhase('Survey');
const rebuild = buildPhase('Rebuild');
const crack = buildIssue({ title: 'Crack', phase_id: survey.id });
const leak = buildIssue({ title: 'Leak', phase_id: rebuild.id });
const beforePhoto = buildPhoto({ caption: 'Before', phase_id: survey.id });
const afterPhoto = buildPhoto({ caption: 'After', phase_id: rebuild.id });
const gatePhoto = buildPhoto({ caption: 'Gate', phase_id: survey.id });
const yardWidth = buildMeasurement({ label: 'Yard width', phase_id: survey.id });
const content = buildContent({
  phases: [survey, rebuild],
  issues: [crack, leak],
  photos: [beforePhoto, afterPhoto, gatePhoto],
  issuePhotos: [buildIssuePhoto(crack, beforePhoto), buildIssuePhoto(crack, afterPhoto)],
  measurements: [buildMeasurement({ label: 'Crack length', issue_id: crack.id }), yardWidth],
});

const FULL_SCOPE: LinkScope = {
  kind: 'project',
  phase_ids: [survey.id, rebuild.id],
  include_null_phase: true,
  issue_ids: null,
  show_measurements: true,
};

const EMPTY_MANIFEST: ReportManifest = {
  phase_ids: [],
  include_null_phase: false,
  issue_ids: [],
  photo_ids: [],
  measurement_ids: [],
  issue_statuses: {},
};

describe('selectLinkContent', () => {
  test.each<[string, Partial<LinkScope>, string[]]>([
    ['no restriction', {}, ['Crack', 'Leak', 'Before', 'After', 'Gate', 'Crack length', 'Yard width']],
    ['hidden measurements', { show_measurements: false }, ['Crack', 'Leak', 'Before', 'After', 'Gate']],
    ['one phase', { phase_ids: [rebuild.id] }, ['Leak', 'After']],
    ['no phases', { phase_ids: [] }, []],
    ['one issue', { issue_ids: [crack.id] }, ['Crack', 'Before', 'After', 'Crack length']],
    ['an issue and its phase', { issue_ids: [crack.id], phase_ids: [survey.id] }, ['Crack', 'Before', 'Crack length']],
    ['an issue and another phase', { issue_ids: [crack.id], phase_ids: [rebuild.id] }, []],
    ['no issues', { issue_ids: [] }, []],
    ['the report kind', { kind: 'report' }, []],
  ])('selects the allowed records of a link with %s', (_description, scope, expectedNames) => {
    const { issues, photos, measurements } = selectLinkContent(content, { ...FULL_SCOPE, ...scope });

    expect([
      ...issues.map(({ title }) => title),
      ...photos.map(({ caption }) => caption),
      ...measurements.map(({ label }) => label),
    ]).toEqual(expectedNames);
  });
});

describe.each<[string, Partial<ReportManifest>, Partial<LinkScope>, string, string | null]>([
  ['a phase', { phase_ids: [survey.id, rebuild.id] }, { phase_ids: [survey.id] }, 'phases', rebuild.id],
  ['"No phase"', { include_null_phase: true }, { include_null_phase: false }, 'phases', null],
  ['an issue', { issue_ids: [crack.id, leak.id] }, { issue_ids: [crack.id] }, 'issues', leak.id],
  ['a photo', { photo_ids: [beforePhoto.id, gatePhoto.id] }, { issue_ids: [crack.id] }, 'photos', gatePhoto.id],
  ['a measurement', { measurement_ids: [yardWidth.id] }, { show_measurements: false }, 'measurements', yardWidth.id],
  ['a deleted phase', { phase_ids: ['deleted'] }, { include_null_phase: false }, 'phases', 'deleted'],
  ['a deleted issue', { issue_ids: ['deleted'] }, { issue_ids: [crack.id] }, 'issues', 'deleted'],
  ['a deleted photo', { photo_ids: ['deleted'] }, { issue_ids: [crack.id] }, 'photos', 'deleted'],
  ['a deleted measurement', { measurement_ids: ['deleted'] }, { show_measurements: false }, 'measurements', 'deleted'],
])('a report that shows %s', (_description, manifestFields, scope, table, id) => {
  const manifest = { ...EMPTY_MANIFEST, ...manifestFields };

  test('has no conflict with a link that shows everything', () => {
    expect(findReportConflicts(content, FULL_SCOPE, manifest)).toEqual([]);
  });

  test('conflicts with a link that hides it', () => {
    expect(findReportConflicts(content, { ...FULL_SCOPE, ...scope }, manifest)).toEqual([{ table, id }]);
  });
});
