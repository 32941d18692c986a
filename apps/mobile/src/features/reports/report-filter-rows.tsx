import Contrast from 'lucide-react-native/icons/contrast';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import User from 'lucide-react-native/icons/user';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '../../ui/card';
import type { IconComponent } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { MultiOptionSheet, type Option } from '../../ui/option-sheet';
import { Section } from '../../ui/section';
import { RISK_OPTIONS, STATUS_OPTIONS } from '../issues/issue-field-sheets';
import { useWorkspace } from '../workspaces/workspace-context';
import type { ReportDraft } from './use-report-draft';

export function ReportFilterRows({ draft }: { draft: ReportDraft }): ReactNode {
  const { members } = useWorkspace();
  const { changeFilters } = draft;
  const { filters } = draft.model;
  const memberOptions = members.map((member) => ({ value: member.user_id, label: member.display_name }));
  return (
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
