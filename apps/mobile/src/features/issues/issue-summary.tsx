import { isOverdue } from '@site-inspection/domain/issue-urgency';
import type { Issue } from '@site-inspection/domain/records/issue';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextButton } from '../../ui/button';
import { Tag, TagGroup } from '../../ui/tag';
import { Span, Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { usePermission } from '../workspaces/workspace-context';
import { RiskTag, StatusTag } from './issue-tags';
import { describeDeadline } from './issue-text';
import { useToday } from './use-today';

/** The title, tags and description. An Editor taps a text to change it. */
export function IssueSummary({
  issue,
  onEdit,
}: {
  issue: Issue;
  onEdit: (field: 'title' | 'description') => void;
}): ReactNode {
  const canEdit = usePermission('edit_content');
  const today = useToday();
  const Container = canEdit ? Touchable : View;
  return (
    <View style={styles.summary}>
      <Container
        accessibilityHint={canEdit ? 'Edits the title' : undefined}
        hitSlop={10}
        onPress={() => onEdit('title')}
      >
        <Text role="heading" variant="section">
          <Span color="textSecondary">#{issue.number}</Span> {issue.title}
        </Text>
      </Container>
      <TagGroup>
        <RiskTag risk={issue.risk} />
        <StatusTag status={issue.status} />
        {isOverdue(issue, today) && (
          <Tag label={describeDeadline(issue, today) ?? ''} icon={CalendarClock} tone="danger" />
        )}
      </TagGroup>
      {issue.description !== '' && (
        <Container
          accessibilityHint={canEdit ? 'Edits the description' : undefined}
          hitSlop={14}
          onPress={() => onEdit('description')}
        >
          <Text color="textSecondary">{issue.description}</Text>
        </Container>
      )}
      {issue.description === '' && canEdit && (
        <TextButton label="Add a description" onPress={() => onEdit('description')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 8, marginBottom: -6 },
});
