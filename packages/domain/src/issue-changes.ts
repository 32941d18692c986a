import type { Fields } from './field-merge';
import type { IssueEvent } from './records/issue';

export type IssueChange = Pick<IssueEvent, 'field' | 'old_value' | 'new_value'>;

/** Returns one history entry for each of `fields` that differs from `issue`. `lat` and `lng` are `position`. */
export function listIssueChanges(issue: Fields, fields: Fields): IssueChange[] {
  return Object.keys(fields)
    .filter((column) => column !== 'lng')
    .map((column) => ({
      field: column === 'lat' ? 'position' : column,
      old_value: formatValue(issue, column),
      new_value: formatValue(fields, column),
    }))
    .filter((change) => change.old_value !== change.new_value);
}

function formatValue(fields: Fields, column: string): string | null {
  if (column === 'lat') return [fields.lat, fields.lng].join(',');
  const value = fields[column];
  return typeof value === 'string' || typeof value === 'number' ? String(value) : null;
}
