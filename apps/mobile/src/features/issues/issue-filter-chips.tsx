import { type ReactNode, useState } from 'react';
import { Chip } from '../../ui/chip';
import { MultiOptionSheet, type Option } from '../../ui/option-sheet';
import { useAccount } from '../auth/account-context';
import { listPhaseOptions } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { RISK_OPTIONS, STATUS_OPTIONS, useAssigneeOptions } from './issue-field-sheets';
import { hasOnlyOpenStatuses, type IssueFilter } from './issue-filter';

interface IssueFilterChipsProps {
  /** ChipRow or ChipGroup. */
  container: (props: { children: ReactNode }) => ReactNode;
  filter: IssueFilter;
  onChange: (filter: IssueFilter) => void;
}

export function IssueFilterChips({ container: Container, filter, onChange }: IssueFilterChipsProps): ReactNode {
  const { user } = useAccount();
  const phaseOptions = listPhaseOptions(useProject().phases);
  const assigneeOptions = useAssigneeOptions();
  const [openTitle, setOpenTitle] = useState<string | null>(null);
  const isMineOnly = filter.assigneeIds.length === 1 && filter.assigneeIds[0] === user.id;
  const changeFilter = (changes: Partial<IssueFilter>): void => onChange({ ...filter, ...changes });

  function buildMenu<Value extends string | null>(
    title: string,
    options: readonly Option<Value>[],
    values: readonly Value[],
    onValuesChange: (values: Value[]) => void,
  ): { title: string; summary: string | null; sheet: ReactNode } {
    const sheetProps = { title, options, values, onChange: onValuesChange, onClose: () => setOpenTitle(null) };
    return { title, summary: summarizeValues(options, values), sheet: <MultiOptionSheet {...sheetProps} /> };
  }

  const statusMenu = buildMenu('Status', STATUS_OPTIONS, filter.statuses, (statuses) => changeFilter({ statuses }));
  const assigneeMenu = buildMenu('Assignee', assigneeOptions, filter.assigneeIds, (assigneeIds) =>
    changeFilter({ assigneeIds }),
  );
  const menus = [
    hasOnlyOpenStatuses(filter) ? { ...statusMenu, summary: 'Still open' } : statusMenu,
    buildMenu('Risk', RISK_OPTIONS, filter.risks, (risks) => changeFilter({ risks })),
    buildMenu('Phase', phaseOptions, filter.phaseIds, (phaseIds) => changeFilter({ phaseIds })),
    isMineOnly ? { ...assigneeMenu, summary: 'Me' } : assigneeMenu,
  ];
  const chips = [
    ...menus.map(({ title, summary }) => ({
      title,
      label: summary ?? title,
      accessibilityLabel: summary ? `${title}: ${summary}` : title,
      hasMenu: true,
      isSelected: summary !== null,
      onPress: () => setOpenTitle(title),
    })),
    {
      title: 'Overdue',
      label: 'Overdue',
      isSelected: filter.isOverdueOnly,
      onPress: () => changeFilter({ isOverdueOnly: !filter.isOverdueOnly }),
    },
    {
      title: 'Mine',
      label: 'Mine',
      isSelected: isMineOnly,
      onPress: () => changeFilter({ assigneeIds: isMineOnly ? [] : [user.id] }),
    },
  ];
  // A filter that Overview set must not be off screen. Later presses leave the order alone.
  const [leadingTitles] = useState(() => new Set(chips.filter((chip) => chip.isSelected).map((chip) => chip.title)));
  const sortedChips = [...chips].sort(
    (a, b) => Number(leadingTitles.has(b.title)) - Number(leadingTitles.has(a.title)),
  );
  return (
    <>
      <Container>
        {sortedChips.map(({ title, ...chip }) => (
          <Chip key={title} {...chip} />
        ))}
      </Container>
      {menus.find(({ title }) => title === openTitle)?.sheet}
    </>
  );
}

/** "High" or "High +1". Null if nothing is selected. */
function summarizeValues<Value>(options: readonly Option<Value>[], values: readonly Value[]): string | null {
  if (values.length === 0) return null;
  const firstLabel = options.find(({ value }) => values.includes(value))?.label ?? 'Removed';
  return values.length === 1 ? firstLabel : `${firstLabel} +${values.length - 1}`;
}
