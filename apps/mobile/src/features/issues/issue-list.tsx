import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, TextButton } from '../../ui/button';
import { GroupedRow } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { useWorkspace } from '../workspaces/workspace-context';
import { IssueRow } from './issue-row';
import { useCoverPhotos } from './use-cover-photos';
import { useToday } from './use-today';

interface IssueListProps {
  /** Filtered and sorted. */
  issues: readonly Issue[];
  content: ProjectContent;
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** `onOpen` and `onToggle` must keep their identity, or every row renders again. */
  onOpen: (issue: Issue) => void;
  onToggle?: (issue: Issue) => void;
  onReinspect?: () => void;
  onClearFilters: () => void;
}

export function IssueList({
  issues,
  content,
  selectedIds,
  onOpen,
  onToggle,
  onReinspect,
  onClearFilters,
}: IssueListProps): ReactNode {
  const { client } = useWorkspace();
  const coverPhotos = useCoverPhotos(content);
  const isFiltered = issues.length < content.issues.length;
  const today = useToday();
  const refreshControl = useRefreshControl(client.syncNow);

  if (issues.length === 0) {
    return (
      <EmptyState icon={SearchX} tone="neutral" title="No issues match" message="Try other filters or another search.">
        <Button label="Show all issues" variant="secondary" onPress={onClearFilters} />
      </EmptyState>
    );
  }

  function renderRow({ item, index }: { item: Issue; index: number }): ReactElement {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === issues.length - 1}>
        <IssueRow
          issue={item}
          photo={coverPhotos.get(item.id)}
          today={today}
          isSelected={selectedIds?.has(item.id)}
          onPress={selectedIds && onToggle ? onToggle : onOpen}
          onLongPress={onToggle}
        />
      </GroupedRow>
    );
  }

  return (
    <>
      <View style={styles.summary}>
        <Text color="textSecondary" accessibilityLiveRegion="polite" isTabular>
          {isFiltered ? `${issues.length} of ${content.issues.length}` : formatCount(issues.length, 'issue')}
        </Text>
        {isFiltered && <TextButton label="Show all" onPress={onClearFilters} />}
        {onReinspect && !selectedIds && (
          <Button
            label="Re-inspect"
            icon={ClipboardCheck}
            variant="plain"
            shape="small"
            onPress={onReinspect}
            style={styles.reinspectButton}
          />
        )}
      </View>
      <FlashList
        data={issues}
        renderItem={renderRow}
        keyExtractor={(issue) => issue.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 12,
    minHeight: 40,
    paddingLeft: SCREEN_MARGIN,
  },
  reinspectButton: { marginLeft: 'auto' },
  content: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
