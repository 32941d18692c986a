import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Flag from 'lucide-react-native/icons/flag';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useCallback, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { definePreference } from '../../sync/preferences';
import { Button } from '../../ui/button';
import { ChipRow } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { FloatingButton } from '../../ui/icon-button';
import { OptionSheet } from '../../ui/option-sheet';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { SegmentedControl } from '../../ui/segmented-control';
import { SelectionHeader } from '../../ui/selection-header';
import { showToast } from '../../ui/toast';
import { usePreference } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { ProjectHeader } from '../projects/project-header';
import { useProjectContent } from '../projects/use-project-content';
import { useStartReinspection } from '../reinspection/use-start-reinspection';
import { usePermission } from '../workspaces/workspace-context';
import { IssueBulkActions } from './issue-bulk-actions';
import { EMPTY_ISSUE_FILTER, filterIssues, type IssueFilter } from './issue-filter';
import { IssueFilterChips } from './issue-filter-chips';
import { IssueList } from './issue-list';
import { IssueListSkeleton } from './issue-list-skeleton';
import { IssueOverview } from './issue-overview';
import { issueSortSchema, SORT_LABELS, sortIssues } from './issue-sort';
import { NewIssueSheet } from './new-issue-sheet';
import { useIssueSearch } from './use-issue-search';
import { useIssueSelection } from './use-issue-selection';
import { useShareIssueCsv } from './use-share-issue-csv';
import { useToday } from './use-today';

const SORT_PREFERENCE = definePreference('issue-sort', issueSortSchema, 'urgency');
const SORT_OPTIONS = issueSortSchema.options.map((value) => ({ value, label: SORT_LABELS[value] }));
const VIEW_OPTIONS = [
  { value: 'list', label: 'List' },
  { value: 'overview', label: 'Overview' },
] as const;

export function IssuesScreen(): ReactNode {
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const content = useProjectContent();
  const today = useToday();
  const [view, setView] = useState<'list' | 'overview'>('list');
  const [filter, setFilter] = useState(EMPTY_ISSUE_FILTER);
  const [query, setQuery] = useState<string | null>(null);
  const [sort, setSort] = usePreference(SORT_PREFERENCE);
  const [openSheet, setOpenSheet] = useState<'new' | 'sort' | null>(null);
  const projectIssues = content?.issues;
  const filteredIssues = useMemo(
    () => sortIssues(filterIssues(projectIssues ?? [], filter, today), sort),
    [projectIssues, filter, today, sort],
  );
  const issues = useIssueSearch(filteredIssues, useDeferredValue(query ?? ''));
  const selection = useIssueSelection(issues);
  const shareCsv = useShareIssueCsv();
  const startReinspection = useStartReinspection();
  const openIssue = useCallback(
    ({ id }: { id: string }) => router.navigate(`${projectPath}/issue/${id}`),
    [projectPath],
  );

  function showList(listFilter: IssueFilter): void {
    setFilter(listFilter);
    setQuery(null);
    setView('list');
  }

  /** A closed issue needs no second visit, unless the user has listed it on purpose. */
  function reinspectIssues(): void {
    const unclosedIssues = issues.filter(({ status }) => status !== 'closed');
    startReinspection(filter.statuses.includes('closed') || unclosedIssues.length === 0 ? issues : unclosedIssues);
  }

  const hasListedIssues = view === 'list' && issues.length > 0;
  const scope = `The ${formatCount(issues.length, 'issue')} in this list`;
  const actions = [
    hasListedIssues && {
      label: 'Sort',
      description: SORT_LABELS[sort],
      icon: ArrowUpDown,
      onPress: () => setOpenSheet('sort'),
    },
    hasListedIssues && canEdit && { label: 'Select issues', icon: ListChecks, onPress: selection.startSelecting },
    hasListedIssues && {
      label: 'Share as CSV',
      description: scope,
      icon: FileSpreadsheet,
      onPress: () => shareCsv(issues),
    },
  ];

  function renderHeader(): ReactNode {
    if (selection.selectedIds)
      return (
        <SelectionHeader
          emptyTitle="Select issues"
          selectedCount={selection.selectedIssues.length}
          isEverythingSelected={selection.isAllSelected}
          onToggleAll={selection.toggleAll}
          onClose={selection.stopSelecting}
        />
      );
    if (query !== null)
      return (
        <SearchBar placeholder="Number or text" value={query} onChangeText={setQuery} onCancel={() => setQuery(null)} />
      );
    const hasIssues = Boolean(projectIssues?.length);
    return (
      <>
        <ProjectHeader actions={actions} onSearch={hasIssues ? () => setQuery('') : undefined} />
        {hasIssues && (
          <View style={styles.views}>
            <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          </View>
        )}
      </>
    );
  }

  function renderBody(): ReactNode {
    if (!content) return <IssueListSkeleton />;
    if (content.issues.length === 0) {
      const message = canEdit
        ? 'Pin what needs fixing to its exact spot, then follow it until it is closed.'
        : 'Issues that your team pins on the map appear here.';
      return (
        <EmptyState icon={Flag} title="No issues yet" message={message}>
          {canEdit && <Button label="Add the first issue" icon={Plus} onPress={() => setOpenSheet('new')} />}
        </EmptyState>
      );
    }
    if (view === 'overview' && query === null && !selection.selectedIds)
      return <IssueOverview issues={content.issues} onOpenList={showList} />;
    return (
      <View style={styles.body}>
        <IssueFilterChips container={ChipRow} filter={filter} onChange={setFilter} />
        <IssueList
          key={JSON.stringify([filter, sort])}
          issues={issues}
          content={content}
          selectedIds={selection.selectedIds}
          onOpen={openIssue}
          onToggle={canEdit ? selection.toggleIssue : undefined}
          onReinspect={canEdit ? reinspectIssues : undefined}
          onClearFilters={() => showList(EMPTY_ISSUE_FILTER)}
        />
        {selection.selectedIds && (
          <IssueBulkActions issues={selection.selectedIssues} onDone={selection.stopSelecting} />
        )}
        {canEdit && hasListedIssues && !selection.selectedIds && query === null && (
          <FloatingButton icon={Plus} label="New issue" onPress={() => setOpenSheet('new')} />
        )}
      </View>
    );
  }

  return (
    <Screen>
      {renderHeader()}
      {renderBody()}
      {openSheet === 'sort' && (
        <OptionSheet
          title="Sort"
          options={SORT_OPTIONS}
          value={sort}
          onSelect={setSort}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'new' && (
        <NewIssueSheet
          position={null}
          onCreated={(id) => showToast('Issue saved', { label: 'Open', onPress: () => openIssue({ id }) })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ views: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 6 }, body: { flex: 1 } });
