import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { sortIssuesByUrgency } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListSkeleton } from '../../ui/progress';
import { SearchField } from '../../ui/search-bar';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useProjectContent } from '../projects/use-project-content';
import { IssueRow } from './issue-row';
import { useCoverPhotos } from './use-cover-photos';
import { useIssueSearch } from './use-issue-search';
import { useToday } from './use-today';

interface IssuePickerSheetProps {
  title: string;
  /** By default, all of the project's issues. */
  issues?: readonly Issue[];
  /** Called after `onClose`. */
  onSelect: (issue: Issue) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** Picks one issue and closes. */
export function IssuePickerSheet({ issues: givenIssues, onSelect, ...sheetProps }: IssuePickerSheetProps): ReactNode {
  const content = useProjectContent();
  const coverPhotos = useCoverPhotos(content);
  const today = useToday();
  const [query, setQuery] = useState('');
  const issues = givenIssues ?? content?.issues;
  const sortedIssues = useMemo(() => sortIssuesByUrgency(issues ?? []), [issues]);
  const matchingIssues = useIssueSearch(sortedIssues, query);

  function selectIssue(issue: Issue): void {
    sheetProps.onClose();
    onSelect(issue);
  }

  const emptyText = (
    <Text color="textSecondary" style={styles.inset}>
      {sortedIssues.length === 0 ? 'This project has no issues yet.' : `Nothing matches “${query}”.`}
    </Text>
  );
  return (
    <Sheet {...sheetProps} hasList>
      <View style={styles.inset}>
        <SearchField placeholder="Number or text" onChangeText={setQuery} />
      </View>
      <FlashList
        data={matchingIssues}
        renderItem={({ item }) => (
          <IssueRow issue={item} photo={coverPhotos.get(item.id)} today={today} onPress={selectIssue} />
        )}
        keyExtractor={(issue) => issue.id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListEmptyComponent={issues ? emptyText : <ListSkeleton thumbnailSize={72} />}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 8 },
  list: { paddingHorizontal: 4 },
});
