import { describe, expect, test } from 'vitest';
import {
  buildContent,
  buildIssue,
  buildIssuePhoto,
  buildMeasurement,
  buildPhase,
  buildPhoto,
  listIds,
} from '../../../test/support/content-builders';
import type { LinkScope } from './api/links';
import { findReportConflicts, selectLinkContent } from './link-content';
import type { ReportManifest } from './records/report';

const CONTENT = buildContent({
  phases: [buildPhase('survey'), buildPhase('rebuild')],
  issues: [buildIssue('crack', { phase_id: 'survey' }), buildIssue('leak', { phase_id: 'rebuild' })],
  photos: [
    buildPhoto('crack-before', { phase_id: 'survey' }),
    buildPhoto('crack-after', { phase_id: 'rebuild' }),
    buildPhoto('gate', { phase_id: 'survey' }),
  ],
  issuePhotos: [buildIssuePhoto('crack', 'crack-before'), buildIssuePhoto('crack', 'crack-after')],
  measurements: [
    buildMeasurement('crack-length', { issue_id: 'crack' }),
    buildMeasurement('yard-width', { phase_id: 'survey' }),
  ],
});

const FULL_SCOPE: LinkScope = {
  kind: 'project',
  phase_ids: ['survey', 'rebuild'],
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
  test.each<[Partial<LinkScope>, string[]]>([
    [{}, ['crack', 'leak', 'crack-before', 'crack-after', 'gate', 'crack-length', 'yard-width']],
    [{ show_measurements: false }, ['crack', 'leak', 'crack-before', 'crack-after', 'gate']],
    [{ phase_ids: ['rebuild'] }, ['leak', 'crack-after']],
    [{ phase_ids: [] }, []],
    [{ issue_ids: ['crack'] }, ['crack', 'crack-before', 'crack-after', 'crack-length']],
    [{ issue_ids: ['crack'], phase_ids: ['survey'] }, ['crack', 'crack-before', 'crack-length']],
    [{ issue_ids: ['crack'], phase_ids: ['rebuild'] }, []],
    [{ issue_ids: [] }, []],
    [{ kind: 'report' }, []],
  ])('with %j selects %j', (scope, expectedIds) => {
    const { issues, photos, measurements } = selectLinkContent(CONTENT, { ...FULL_SCOPE, ...scope });

    expect(listIds([...issues, ...photos, ...measurements])).toEqual(expectedIds);
  });
});

describe('findReportConflicts', () => {
  describe.each<[Partial<ReportManifest>, Partial<LinkScope>, string, string | null]>([
    [{ phase_ids: ['survey', 'rebuild'] }, { phase_ids: ['survey'] }, 'phases', 'rebuild'],
    [{ include_null_phase: true }, { include_null_phase: false }, 'phases', null],
    [{ issue_ids: ['crack', 'leak'] }, { issue_ids: ['crack'] }, 'issues', 'leak'],
    [{ photo_ids: ['crack-before', 'gate'] }, { issue_ids: ['crack'] }, 'photos', 'gate'],
    [{ measurement_ids: ['yard-width'] }, { show_measurements: false }, 'measurements', 'yard-width'],
    [{ phase_ids: ['deleted'] }, { include_null_phase: false }, 'phases', 'deleted'],
    [{ issue_ids: ['deleted'] }, { issue_ids: ['crack'] }, 'issues', 'deleted'],
    [{ photo_ids: ['deleted'] }, { issue_ids: ['crack'] }, 'photos', 'deleted'],
    [{ measurement_ids: ['deleted'] }, { show_measurements: false }, 'measurements', 'deleted'],
  ])('for a report with %j', (manifestFields, scope, table, id) => {
    const manifest = { ...EMPTY_MANIFEST, ...manifestFields };

    test('finds none if the link shows everything', () => {
      expect(findReportConflicts(CONTENT, FULL_SCOPE, manifest)).toEqual([]);
    });

    test(`finds ${id} if the link has ${JSON.stringify(scope)}`, () => {
      expect(findReportConflicts(CONTENT, { ...FULL_SCOPE, ...scope }, manifest)).toEqual([{ table, id }]);
    });
  });
});
