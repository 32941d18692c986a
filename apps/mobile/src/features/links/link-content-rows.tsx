import type { LinkScope } from '@site-inspection/domain/api/links';
import { formatCount } from '@site-inspection/domain/format-text';
import { filterContentByPhase } from '@site-inspection/domain/content-filters';
import { hasNullPhase, type ProjectContent } from '@site-inspection/domain/project-content';
import Flag from 'lucide-react-native/icons/flag';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useState } from 'react';
import { RowGroup } from '../../ui/card';
import { ListRow, SwitchRow } from '../../ui/list-row';
import { MultiOptionSheet } from '../../ui/option-sheet';
import { Section } from '../../ui/section';
import { SegmentedControl } from '../../ui/segmented-control';
import { IssuePin } from '../issues/issue-pin';
import { formatIssueName } from '../issues/issue-text';
import { PhaseFilterChips } from '../projects/phase-filter-chips';

const ISSUE_MODES = [
  { value: 'all', label: 'All issues' },
  { value: 'selected', label: 'Selected issues' },
] as const;

interface LinkContentRowsProps {
  content: ProjectContent;
  scope: LinkScope;
  onChange: (scope: LinkScope) => void;
  /** Further rows below "Measurements". */
  children: ReactNode;
}

/** Chooses what a project link shows. */
export function LinkContentRows({ content, scope, onChange, children }: LinkContentRowsProps): ReactNode {
  const [isChoosingIssues, setIsChoosingIssues] = useState(false);
  const issues = [...filterContentByPhase(content, scope).issues].sort((a, b) => b.number - a.number);
  const selectedIds = scope.issue_ids;

  function changeIssueMode(mode: 'all' | 'selected'): void {
    onChange({ ...scope, issue_ids: mode === 'all' ? null : (selectedIds ?? []) });
    setIsChoosingIssues(mode === 'selected' && issues.length > 0);
  }

  return (
    <>
      <PhaseFilterChips
        phases={content.phases}
        hasNullPhase={hasNullPhase(content)}
        filter={scope}
        onChange={(filter) => onChange({ ...scope, ...filter })}
      />
      <Section
        title="Issues"
        footnote={
          selectedIds
            ? 'Visitors see only these issues, with their photos and measurements.'
            : 'Visitors also see issues and photos that are added to these phases later.'
        }
      >
        <SegmentedControl options={ISSUE_MODES} value={selectedIds ? 'selected' : 'all'} onChange={changeIssueMode} />
        {selectedIds && (
          <RowGroup>
            <ListRow
              icon={Flag}
              label="Choose issues"
              value={formatCount(issues.filter(({ id }) => selectedIds.includes(id)).length, 'issue')}
              disabled={issues.length === 0}
              onPress={() => setIsChoosingIssues(true)}
            />
          </RowGroup>
        )}
      </Section>
      <Section title="Include">
        <RowGroup>
          <SwitchRow
            icon={Ruler}
            label="Measurements"
            isOn={scope.show_measurements}
            onChange={(isOn) => onChange({ ...scope, show_measurements: isOn })}
          />
          {children}
        </RowGroup>
      </Section>
      {isChoosingIssues && (
        <MultiOptionSheet
          title="Issues on this link"
          options={issues.map((issue) => ({
            value: issue.id,
            label: formatIssueName(issue),
            description: issue.location_label ?? undefined,
            leading: <IssuePin risk={issue.risk} width={22} />,
          }))}
          values={selectedIds ?? []}
          onChange={(ids) => onChange({ ...scope, issue_ids: ids })}
          onClose={() => setIsChoosingIssues(false)}
        />
      )}
    </>
  );
}
