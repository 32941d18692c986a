import type { Phase } from '@site-inspection/domain/records/project';
import { expect, test } from 'vitest';
import { listPhaseChanges, phaseDraftSchema } from './phase-changes';

function buildPhase(id: string, order: number): Phase {
  return {
    id,
    name: id,
    order,
    project_id: 'project',
    start_date: null,
    end_date: null,
    sync_version: 1,
    created_at: 0,
    updated_at: 0,
  };
}

const survey = buildPhase('survey', 0);
const rebuild = buildPhase('rebuild', 1);

test('a rename writes only the name', () => {
  expect(listPhaseChanges('project', [survey, rebuild], [survey, { ...rebuild, name: 'Repair' }])).toEqual([
    { table: 'phases', operation: 'update', id: 'rebuild', fields: { name: 'Repair' } },
  ]);
});

test('a swap writes both orders', () => {
  expect(listPhaseChanges('project', [survey, rebuild], [rebuild, survey])).toMatchObject([
    { id: 'rebuild', fields: { order: 0 } },
    { id: 'survey', fields: { order: 1 } },
  ]);
});

test('a phase that is no longer listed is deleted', () => {
  expect(listPhaseChanges('project', [survey, rebuild], [survey])).toEqual([
    { table: 'phases', operation: 'delete', id: 'rebuild' },
  ]);
});

test('a phase cannot end before it starts', () => {
  const draft = {
    id: '6f1d3c52-8a47-4be0-9d35-2c7e41b9a6f8',
    name: 'Survey',
    start_date: '2027-02-01',
    end_date: '2027-01-31',
  };

  expect(phaseDraftSchema.safeParse(draft).error?.issues).toMatchObject([{ path: ['end_date'] }]);
});
