import { formatDate, getLocalDate } from '@site-inspection/domain/dates';
import { formatCount } from '@site-inspection/domain/format-text';
import type { Report } from '@site-inspection/domain/records/report';
import type { Option } from '../../ui/option-sheet';

/** The counts tell apart two reports of one day, whose default titles are equal. */
export function listReportOptions(reports: readonly Report[]): Option<string | null>[] {
  const options = reports.map(({ id, title, created_at, manifest }) => ({
    value: id,
    label: title,
    description: [
      formatDate(getLocalDate(created_at), 'medium'),
      formatCount(manifest.issue_ids.length, 'issue'),
      formatCount(manifest.photo_ids.length, 'photo'),
    ].join(' · '),
  }));
  return [{ value: null, label: 'None' }, ...options];
}
