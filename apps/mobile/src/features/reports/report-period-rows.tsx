import { addCalendarDays } from '@site-inspection/domain/dates';
import type { Report } from '@site-inspection/domain/records/report';
import GitCompare from 'lucide-react-native/icons/git-compare';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '../../ui/card';
import { DateRow } from '../../ui/date-sheet';
import { ListRow } from '../../ui/list-row';
import { OptionSheet } from '../../ui/option-sheet';
import { Section } from '../../ui/section';
import { ErrorText } from '../../ui/text-field';
import { listReportOptions } from './report-options';
import type { ReportDraft } from './use-report-draft';

const DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Yesterday', dayOffset: -1 },
  { label: 'A week ago', dayOffset: -7 },
];

/** The date range, and the earlier report that a progress report is compared with. */
export function ReportPeriodRows({ draft, reports }: { draft: ReportDraft; reports: readonly Report[] }): ReactNode {
  const [isChoosingBaseline, setIsChoosingBaseline] = useState(false);
  const { changeFilters } = draft;
  const { filters, progress, today } = draft.model;
  const dateShortcuts = DATE_SHORTCUTS.map(({ label, dayOffset }) => ({
    label,
    date: addCalendarDays(today, dayOffset),
  }));
  const isRangeInverted =
    filters.start_date !== null && filters.end_date !== null && filters.start_date > filters.end_date;
  return (
    <>
      <Section
        title="Period"
        footnote={
          progress ? 'The report opens with what is new, fixed, reopened and overdue since that one.' : undefined
        }
      >
        <RowGroup>
          <DateRow
            label="From"
            emptyLabel="Any date"
            shortcuts={dateShortcuts}
            value={filters.start_date}
            onSelect={(date) => changeFilters({ start_date: date })}
          />
          <DateRow
            label="To"
            emptyLabel="Any date"
            shortcuts={dateShortcuts}
            value={filters.end_date}
            onSelect={(date) => changeFilters({ end_date: date })}
          />
          {reports.length > 0 && (
            <ListRow
              icon={GitCompare}
              label="Compare with"
              value={progress?.baseline.title ?? 'None'}
              onPress={() => setIsChoosingBaseline(true)}
            />
          )}
        </RowGroup>
        {isRangeInverted && <ErrorText message="“From” is after “To”, so nothing matches." />}
      </Section>
      {isChoosingBaseline && (
        <OptionSheet
          title="Compare with"
          options={listReportOptions(reports)}
          value={filters.baseline_report_id}
          onSelect={(id) => changeFilters({ baseline_report_id: id })}
          onClose={() => setIsChoosingBaseline(false)}
        />
      )}
    </>
  );
}
