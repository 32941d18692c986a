import { addCalendarDays } from '@site-inspection/domain/dates';
import type { Report } from '@site-inspection/domain/records/report';
import Contrast from 'lucide-react-native/icons/contrast';
import GitCompare from 'lucide-react-native/icons/git-compare';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { RowGroup, Section } from '../../ui/card';
import { DateRow } from '../../ui/date-sheet';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MultiOptionSheet, type Option, OptionSheet } from '../../ui/option-sheet';
import { ErrorText } from '../../ui/text-field';
import { RISK_OPTIONS, STATUS_OPTIONS } from '../issues/issue-field-sheets';
import { useWorkspace } from '../workspaces/workspace-context';
import { listReportOptions } from './report-options';
import type { ReportDraft } from './use-report-draft';

const DATE_SHORTCUTS = [
  { label: 'Today', dayOffset: 0 },
  { label: 'Yesterday', dayOffset: -1 },
  { label: 'A week ago', dayOffset: -7 },
];

export function ReportFilterRows({ draft, reports }: { draft: ReportDraft; reports: readonly Report[] }): ReactNode {
  const { members } = useWorkspace();
  const [isChoosingBaseline, setIsChoosingBaseline] = useState(false);
  const { changeFilters } = draft;
  const { filters, progress, today } = draft.model;
  const dateShortcuts = DATE_SHORTCUTS.map(({ label, dayOffset }) => ({
    label,
    date: addCalendarDays(today, dayOffset),
  }));
  const memberOptions = members.map((member) => ({ value: member.user_id, label: member.display_name }));
  const isRangeInverted =
    filters.start_date !== null && filters.end_date !== null && filters.start_date > filters.end_date;
  return (
    <>
      <Section title="Issues">
        <RowGroup>
          <FilterRow
            icon={Contrast}
            label="Status"
            options={STATUS_OPTIONS}
            values={filters.statuses}
            onChange={(statuses) => changeFilters({ statuses })}
          />
          <FilterRow
            icon={TriangleAlert}
            label="Risk"
            options={RISK_OPTIONS}
            values={filters.risks}
            onChange={(risks) => changeFilters({ risks })}
          />
          <FilterRow
            icon={User}
            label="Assignee"
            options={memberOptions}
            values={filters.assignee_ids}
            onChange={(ids) => changeFilters({ assignee_ids: ids })}
          />
        </RowGroup>
      </Section>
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

interface FilterRowProps<Value> {
  icon: IconComponent;
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

function FilterRow<Value extends string>({ icon, label, ...sheetProps }: FilterRowProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabels = sheetProps.options
    .filter(({ value }) => sheetProps.values.includes(value))
    .map((option) => option.label);
  return (
    <>
      <ListRow icon={icon} label={label} value={selectedLabels.join(', ') || 'Any'} onPress={() => setIsOpen(true)} />
      {isOpen && <MultiOptionSheet {...sheetProps} title={label} onClose={() => setIsOpen(false)} />}
    </>
  );
}
