import { formatCsv, formatIsoInstant } from './csv';
import { RISK_LABELS, STATUS_LABELS } from './labels';
import type { Issue } from './records/issue';
import type { Phase } from './records/project';
import type { Membership } from './records/workspace';

interface NamedRecords {
  phases: readonly Pick<Phase, 'id' | 'name'>[];
  memberships: readonly Pick<Membership, 'user_id' | 'display_name'>[];
}

/** Returns a function from a phase id or a user id to its name, or to null if there is none. */
export function createNameLookup({ phases, memberships }: NamedRecords): (id: string | null) => string | null {
  const namesById = new Map([
    ...phases.map(({ id, name }) => [id, name] as const),
    ...memberships.map(({ user_id, display_name }) => [user_id, display_name] as const),
  ]);
  return (id) => (id === null ? null : (namesById.get(id) ?? null));
}

/** One row for each of `issues`, in the given order. */
export function formatIssueCsv(issues: readonly Issue[], namedRecords: NamedRecords): string {
  const findName = createNameLookup(namedRecords);
  return formatCsv<Issue>(
    {
      Number: (issue) => issue.number,
      Title: (issue) => issue.title,
      Description: (issue) => issue.description,
      Risk: (issue) => RISK_LABELS[issue.risk],
      Status: (issue) => STATUS_LABELS[issue.status],
      Phase: (issue) => findName(issue.phase_id),
      Location: (issue) => issue.location_label,
      Assignee: (issue) => findName(issue.assignee_id),
      'Due date': (issue) => issue.due_date,
      Latitude: (issue) => issue.lat,
      Longitude: (issue) => issue.lng,
      'Created by': (issue) => findName(issue.created_by),
      Created: (issue) => formatIsoInstant(issue.created_at),
      Updated: (issue) => formatIsoInstant(issue.updated_at),
      'Issue ID': (issue) => issue.id,
    },
    issues,
  );
}
