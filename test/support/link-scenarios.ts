import { randomUUID } from 'node:crypto';
import type { CreateLinkRequest } from '@site-inspection/domain/api/links';
import { deriveIssuePhotoId, deriveMarkupId } from '@site-inspection/domain/derived-ids';
import type { WritableTable } from '@site-inspection/domain/tables';
import fc from 'fast-check';
import { SITE_CENTER } from './record-factories';
import type { TestMutation } from './sync-requests';

const PHASE_INDEXES = [0, 1, 2];
const ISSUE_INDEXES = [0, 1, 2, 3];
const phaseIndexArbitrary = fc.constantFrom(null, ...PHASE_INDEXES);

/** A project and a link. Records refer to each other by index, and a null phase index is "No phase". */
interface LinkScenario {
  issuePhaseIndexes: (number | null)[];
  photos: { phaseIndex: number | null; issueIndexes: number[] }[];
  measurements: { phaseIndex: number | null; issueIndex: number | null }[];
  visiblePhaseIndexes: (number | null)[];
  selectedIssueIndexes: number[] | null;
  showMeasurements: boolean;
}

export const linkScenarioArbitrary: fc.Arbitrary<LinkScenario> = fc.record({
  issuePhaseIndexes: fc.tuple(...ISSUE_INDEXES.map(() => phaseIndexArbitrary)),
  photos: fc.array(
    fc.record({ phaseIndex: phaseIndexArbitrary, issueIndexes: fc.subarray(ISSUE_INDEXES, { maxLength: 2 }) }),
    { minLength: 2, maxLength: 4 },
  ),
  measurements: fc.array(
    fc.record({
      phaseIndex: phaseIndexArbitrary,
      issueIndex: fc.option(fc.constantFrom(...ISSUE_INDEXES), { freq: 2 }),
    }),
    { minLength: 2, maxLength: 5 },
  ),
  visiblePhaseIndexes: fc.subarray([null, ...PHASE_INDEXES]),
  selectedIssueIndexes: fc.option(fc.subarray(ISSUE_INDEXES), { freq: 2 }),
  showMeasurements: fc.boolean(),
});

export interface MarkedRecord {
  table: WritableTable;
  id: string;
  /** Unique text in every text field of the record. */
  marker: string;
  /** Unique too, so that a position in map data identifies its record. */
  lat: number;
  isVisible: boolean;
}

interface ScenarioPlan {
  mutations: TestMutation[];
  records: MarkedRecord[];
  linkFields: Partial<CreateLinkRequest>;
}

/** Computes each record's expected visibility from the indexes, independently of `selectLinkContent`. */
export function planLinkScenario(scenario: LinkScenario, projectId: string): ScenarioPlan {
  const { visiblePhaseIndexes, selectedIssueIndexes, showMeasurements } = scenario;
  const hasAllIssues = selectedIssueIndexes === null;
  const { lng } = SITE_CENTER;
  const mutations: TestMutation[] = [];
  const records: MarkedRecord[] = [];

  function addRecord(
    table: WritableTable,
    isVisible: boolean,
    getFields: (record: MarkedRecord) => object,
  ): MarkedRecord {
    const lat = Number(`33.755${10 + records.length}7`);
    const record = { table, id: randomUUID(), marker: `marker-${table}-${records.length}-end`, lat, isVisible };
    records.push(record);
    addMutation(table, record.id, getFields(record));
    return record;
  }

  function addMutation(table: WritableTable, id: string, fields: object): void {
    mutations.push({ table, operation: 'create', record_id: id, fields: { project_id: projectId, ...fields } });
  }

  const phases = PHASE_INDEXES.map((index) =>
    addRecord('phases', visiblePhaseIndexes.includes(index), ({ marker }) => ({ name: marker })),
  );
  const getPhaseId = (index: number | null): string | null => phases[index ?? -1]?.id ?? null;

  const issues = scenario.issuePhaseIndexes.map((phaseIndex, index) => {
    const isVisible =
      visiblePhaseIndexes.includes(phaseIndex) && (hasAllIssues || selectedIssueIndexes.includes(index));
    const issue = addRecord('issues', isVisible, ({ marker, lat }) => ({
      phase_id: getPhaseId(phaseIndex),
      title: marker,
      description: marker,
      location_label: marker,
      lat,
      lng,
    }));
    addRecord('comments', false, ({ marker }) => ({ issue_id: issue.id, body: marker }));
    return issue;
  });

  for (const { phaseIndex, issueIndexes } of scenario.photos) {
    const linkedIssues = issues.filter((_issue, index) => issueIndexes.includes(index));
    const isVisible =
      visiblePhaseIndexes.includes(phaseIndex) && (hasAllIssues || linkedIssues.some((issue) => issue.isVisible));
    const fields = { phase_id: getPhaseId(phaseIndex), taken_at: 0, width: 8, height: 8, lng };
    const photo = addRecord('photos', isVisible, ({ marker, lat }) => ({
      ...fields,
      caption: marker,
      location_label: marker,
      lat,
    }));
    const shape = { id: 'label', type: 'text', points: [[0.5, 0.5]], color: '#FFD60A', stroke: 8, text: photo.marker };
    addMutation('markups', deriveMarkupId(photo.id), { photo_id: photo.id, shapes: [shape] });
    for (const issue of linkedIssues) {
      addMutation('issue_photos', deriveIssuePhotoId(issue.id, photo.id), { issue_id: issue.id, photo_id: photo.id });
    }
  }

  for (const { phaseIndex, issueIndex } of scenario.measurements) {
    const issue = issues[issueIndex ?? -1];
    const isInScope = issue ? issue.isVisible : hasAllIssues && visiblePhaseIndexes.includes(phaseIndex);
    const fields = { kind: 'distance', issue_id: issue?.id, phase_id: getPhaseId(phaseIndex) };
    addRecord('measurements', showMeasurements && isInScope, ({ marker, lat }) => ({
      ...fields,
      label: marker,
      points: [lng, lng + 0.001].map((pointLng) => [lat, pointLng]),
    }));
  }

  const linkFields = {
    phase_ids: phases.filter((phase) => phase.isVisible).map(({ id }) => id),
    include_null_phase: visiblePhaseIndexes.includes(null),
    issue_ids: hasAllIssues
      ? null
      : issues.filter((_issue, index) => selectedIssueIndexes.includes(index)).map(({ id }) => id),
    show_measurements: showMeasurements,
  };
  return { mutations, records, linkFields };
}
