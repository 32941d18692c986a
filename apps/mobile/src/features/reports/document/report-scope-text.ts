import { formatDate } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import { MAX_REPORT_PHOTO_COUNT } from '@site-inspection/domain/limits';
import { ISSUE_STATUSES } from '@site-inspection/domain/records/issue';
import { RISKS } from '@site-inspection/domain/risks';
import type { ReportFilters } from '@site-inspection/domain/records/report';
import type { ReportContext } from './report-context';
import type { ReportModel } from './report-model';

/** "Covers phase Demolition; status Open and In progress; all risk levels." */
export function describeFilters({ model, getMemberName }: ReportContext): string {
  const { filters } = model;
  const statuses = ISSUE_STATUSES.filter((status) => filters.statuses.includes(status)).map(
    (status) => STATUS_LABELS[status],
  );
  const risks = RISKS.filter((risk) => filters.risks.includes(risk)).map((risk) => RISK_LABELS[risk]);
  const clauses = [
    describePhases(model),
    isPartialSelection(statuses, ISSUE_STATUSES) ? `status ${joinWords(statuses)}` : 'all statuses',
    isPartialSelection(risks, RISKS) ? `risk ${joinWords(risks)}` : 'all risk levels',
    filters.assignee_ids.length > 0 ? `assigned to ${joinWords(filters.assignee_ids.map(getMemberName))}` : null,
    describeDateRange(filters),
  ];
  const excludedParts = [
    filters.include_photos ? null : 'photos',
    filters.include_measurements ? null : 'measurements',
    filters.include_map ? null : 'maps',
  ].filter((part) => part !== null);
  const exclusion = excludedParts.length > 0 ? ` Without ${joinWords(excludedParts)}.` : '';
  return `Covers ${clauses.filter((clause) => clause !== null).join('; ')}.${exclusion}`;
}

/** Returns one sentence for each reason why a matching photo is not shown. */
export function describeOmittedPhotos({ model, photoUris }: ReportContext): string[] {
  const reasons = [
    { count: model.overLimitPhotoCount, text: `left out, because a report holds at most ${MAX_REPORT_PHOTO_COUNT}` },
    { count: model.deselectedPhotoCount, text: 'left out by the author' },
    { count: model.content.photos.length - photoUris.size, text: 'not on the phone that made this report' },
  ];
  return reasons
    .filter(({ count }) => count > 0)
    .map(({ count, text }) => `${formatCount(count, 'photo was', 'photos were')} ${text}.`);
}

function describePhases({ content, manifest, hasAllPhases }: ReportModel): string {
  if (hasAllPhases) return 'all phases';
  const names = content.phases.map((phase) => phase.name);
  if (names.length === 0) return manifest.include_null_phase ? 'items with no phase' : 'no phases';
  const phases = `${names.length === 1 ? 'phase' : 'phases'} ${joinWords(names)}`;
  return manifest.include_null_phase ? `${phases}, and items with no phase` : phases;
}

function describeDateRange({ start_date, end_date }: ReportFilters): string | null {
  const [start, end] = [start_date, end_date].map((date) => date && formatDate(date, 'long'));
  if (start && end) return start === end ? start : `${start} to ${end}`;
  if (start) return `from ${start}`;
  return end ? `up to ${end}` : null;
}

function isPartialSelection(selection: readonly string[], choices: readonly string[]): boolean {
  return selection.length > 0 && selection.length < choices.length;
}

function joinWords(words: readonly string[]): string {
  return words.length > 1 ? `${words.slice(0, -1).join(', ')} and ${words.at(-1)}` : words.join('');
}
