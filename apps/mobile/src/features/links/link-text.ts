import type { ShareLink } from '@site-inspection/domain/api/links';
import { formatRelativeTime, formatShortDate, getLocalDate } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import { NO_PHASE_LABEL } from '@site-inspection/domain/labels';
import type { ReportConflict } from '@site-inspection/domain/link-content';
import { getLinkStatus } from '@site-inspection/domain/link-status';
import type { Phase } from '@site-inspection/domain/records/project';

/** "Active · expires 8 Feb", "Expired 2 Jan" or "Revoked" */
export function describeLinkStatus(link: ShareLink, now: number): string {
  const status = getLinkStatus(link, now);
  if (status === 'revoked') return 'Revoked';
  if (link.expires_at === null) return 'Active · never expires';
  const date = formatShortDate(getLocalDate(link.expires_at), getLocalDate(now));
  return status === 'expired' ? `Expired ${date}` : `Active · expires ${date}`;
}

export function describeLastOpen({ last_opened_at }: ShareLink, now: number): string {
  return last_opened_at === null ? 'Never opened' : `Last opened ${formatRelativeTime(last_opened_at, now)}`;
}

export function describePhases(link: ShareLink, phases: readonly Phase[]): string {
  const names = phases.filter(({ id }) => link.phase_ids.includes(id)).map(({ name }) => name);
  if (names.length === phases.length && (names.length > 0 || link.include_null_phase)) return 'All phases';
  return [...names, ...(link.include_null_phase ? [NO_PHASE_LABEL] : [])].join(', ') || 'No phases';
}

/** "Demolition, Survey · all issues · no measurements" */
export function describeVisibility(link: ShareLink, phases: readonly Phase[]): string {
  if (link.kind === 'report') return 'One report only';
  const issues = link.issue_ids ? formatCount(link.issue_ids.length, 'issue') : 'all issues';
  return [describePhases(link, phases), issues, link.show_measurements ? 'measurements' : 'no measurements'].join(
    ' · ',
  );
}

/** Names the hidden phases if there are any, because they explain the hidden records. */
export function describeConflicts(conflicts: readonly ReportConflict[], phases: readonly Phase[]): string {
  const hiddenPhases = conflicts
    .filter(({ table }) => table === 'phases')
    .map(({ id }) => `“${phases.find((phase) => phase.id === id)?.name ?? NO_PHASE_LABEL}”`);
  const hiddenRecords = ['issue', 'photo', 'measurement'].flatMap((noun) => {
    const count = conflicts.filter(({ table }) => table === `${noun}s`).length;
    return count > 0 ? formatCount(count, noun) : [];
  });
  const hiddenItems = hiddenPhases.length > 0 ? [...new Set(hiddenPhases)] : hiddenRecords;
  return `This report shows ${hiddenItems.join(', ')}, which the link hides.`;
}
