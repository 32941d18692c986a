import type { Role } from './permissions';
import type { IssueStatus, Risk } from './records/issue';
import type { Measurement } from './records/measurement';

export const RISK_LABELS: Record<Risk, string> = { low: 'Low', medium: 'Medium', high: 'High', critical: 'Critical' };

export const STATUS_LABELS: Record<IssueStatus, string> = {
  open: 'Open',
  in_progress: 'In progress',
  resolved: 'Resolved',
  closed: 'Closed',
};

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  manager: 'Manager',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const NO_PHASE_LABEL = 'No phase';

export const MEASUREMENT_KIND_LABELS: Record<Measurement['kind'], string> = { distance: 'Distance', area: 'Area' };

export function getMeasurementName({ label, kind }: Pick<Measurement, 'label' | 'kind'>): string {
  return label || MEASUREMENT_KIND_LABELS[kind];
}
