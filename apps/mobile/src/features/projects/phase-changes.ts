import { indexById } from '@site-inspection/domain/collections';
import { type Phase, phaseSchema } from '@site-inspection/domain/records/project';
import type { z } from 'zod';
import type { RecordChange } from '../../sync/record-change';

export const phaseDraftSchema = phaseSchema
  .pick({ id: true, name: true, start_date: true, end_date: true })
  .refine(({ start_date, end_date }) => !start_date || !end_date || start_date <= end_date, {
    path: ['end_date'],
    error: 'A phase can’t end before it starts.',
  });

export type PhaseDraft = z.infer<typeof phaseDraftSchema>;

const EDITABLE_COLUMNS = ['name', 'order', 'start_date', 'end_date'] as const;

/** Returns the changes that turn `phases` into `drafts`. An update has only the fields that differ. */
export function listPhaseChanges(
  projectId: string,
  phases: readonly Phase[],
  drafts: readonly PhaseDraft[],
): RecordChange[] {
  const phasesById = indexById(phases);
  const draftsById = indexById(drafts);
  const deletions = phases
    .filter(({ id }) => !draftsById.has(id))
    .map(({ id }): RecordChange => ({ table: 'phases', operation: 'delete', id }));
  const writes = drafts.flatMap(({ id, name, start_date, end_date }, order): RecordChange[] => {
    const fields = { name, order, start_date, end_date };
    const phase = phasesById.get(id);
    if (!phase) return [{ table: 'phases', operation: 'create', id, fields: { ...fields, project_id: projectId } }];
    const changedEntries = EDITABLE_COLUMNS.filter((column) => fields[column] !== phase[column]).map(
      (column) => [column, fields[column]] as const,
    );
    return changedEntries.length > 0
      ? [{ table: 'phases', operation: 'update', id, fields: Object.fromEntries(changedEntries) }]
      : [];
  });
  return [...deletions, ...writes];
}
