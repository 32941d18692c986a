import { RADII } from '@site-inspection/design/tokens';
import { formatRelativeTime } from '@site-inspection/domain/dates';
import { createNameLookup } from '@site-inspection/domain/issue-csv';
import type { Issue } from '@site-inspection/domain/records/issue';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Hash from 'lucide-react-native/icons/hash';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Avatar } from '../../ui/avatar';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Skeleton } from '../../ui/progress';
import { Section } from '../../ui/section';
import { Tag } from '../../ui/tag';
import { Span, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { useCurrentTime } from '../../ui/use-current-time';
import { useAccount } from '../auth/account-context';
import { useProject } from '../projects/project-context';
import { useRecords, useWorkspace } from '../workspaces/workspace-context';
import { type HistoryEntry, listHistoryEntries } from './history-entries';

const PAGE_SIZE = 20;

export function IssueHistory({ issue }: { issue: Issue }): ReactNode {
  const { user } = useAccount();
  const { client } = useWorkspace();
  const { phases } = useProject();
  const events = useRecords('issue_events', { issue_id: issue.id });
  const comments = useRecords('comments', { issue_id: issue.id });
  const memberships = useRecords('memberships');
  const outbox = useStore(client.store, (state) => state.outbox);
  const now = useCurrentTime();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const entries = useMemo(() => {
    if (!events || !comments || !memberships) return undefined;
    const unsentMutations = [...outbox.values()].map((entry) => entry.mutation);
    return listHistoryEntries({
      issueId: issue.id,
      userId: user.id,
      events,
      comments,
      unsentMutations,
      findName: createNameLookup({ phases, memberships }),
    });
  }, [issue.id, user.id, events, comments, outbox, phases, memberships]);

  return (
    <Section title="History">
      {entries ? (
        <Card style={{ gap: 16 }}>
          {entries.slice(0, shownCount).map((entry) => (
            <HistoryRow key={entry.id} entry={entry} now={now} />
          ))}
          {entries.length > shownCount && (
            <TextButton label="Show earlier" onPress={() => setShownCount(shownCount + PAGE_SIZE)} />
          )}
        </Card>
      ) : (
        <Skeleton height={72} radius={RADII.card} />
      )}
    </Section>
  );
}

function HistoryRow({
  entry: { userId, action, comment, time, state },
  now,
}: {
  entry: HistoryEntry;
  now: number;
}): ReactNode {
  const styles = useStyles();
  const { getMemberName } = useWorkspace();
  const name = userId === null ? null : getMemberName(userId);
  return (
    <View accessible style={styles.row}>
      <View style={styles.avatar}>
        {name === null ? <Icon icon={Hash} color="textSecondary" /> : <Avatar name={name} />}
      </View>
      <View style={styles.body}>
        <Text color={state === 'superseded' ? 'textSecondary' : 'text'}>
          {name !== null && <Span weight={600}>{`${name} `}</Span>}
          {action}
        </Text>
        {comment !== '' && (
          <View style={styles.comment}>
            <Text selectable>{comment}</Text>
          </View>
        )}
        <View style={styles.details}>
          <Text variant="caption" color="textSecondary">
            {formatRelativeTime(time, now)}
          </Text>
          {state === 'pending' && <Tag label="Pending" icon={CloudUpload} tone="accent" />}
          {state === 'superseded' && <Tag label="Replaced by a later edit" tone="warning" />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', gap: 10 },
  avatar: { width: 28, alignItems: 'center' },
  body: { flex: 1, gap: 2 },
  comment: {
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
}));
