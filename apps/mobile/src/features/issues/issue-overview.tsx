import { type ColorName, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { groupByKey } from '@site-inspection/domain/collections';
import type { Issue } from '@site-inspection/domain/records/issue';
import Layers from 'lucide-react-native/icons/layers';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Card, StatisticRow } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { Touchable } from '../../ui/touchable';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { getPhaseName } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useWorkspace } from '../workspaces/workspace-context';
import { EMPTY_ISSUE_FILTER, filterIssues, type IssueFilter, OPEN_ISSUE_FILTER } from './issue-filter';
import { UNASSIGNED_LABEL } from './issue-text';
import { RiskBar } from './risk-bar';
import { RiskMatrix } from './risk-matrix';
import { useToday } from './use-today';

const TOTALS = [
  { label: 'Still open', filter: OPEN_ISSUE_FILTER },
  { label: 'Overdue', filter: { ...EMPTY_ISSUE_FILTER, isOverdueOnly: true } },
  { label: 'To check', filter: { ...EMPTY_ISSUE_FILTER, statuses: ['resolved'] } },
] as const;

interface IssueOverviewProps {
  issues: readonly Issue[];
  onOpenList: (filter: IssueFilter) => void;
}

export function IssueOverview({ issues, onOpenList }: IssueOverviewProps): ReactNode {
  const { client, getMemberName } = useWorkspace();
  const { phases } = useProject();
  const today = useToday();
  const refreshControl = useRefreshControl(client.syncNow);
  const openIssues = filterIssues(issues, OPEN_ISSUE_FILTER, today);
  const statistics = TOTALS.map(({ label, filter }) => {
    const value = filterIssues(issues, filter, today).length;
    const color: ColorName = filter.isOverdueOnly && value > 0 ? 'danger' : 'text';
    return { label, value, color, onPress: () => onOpenList(filter) };
  });
  const assigneeGroups = [...groupByKey(openIssues, (issue) => issue.assignee_id)].map(([id, groupIssues]) => ({
    id,
    name: id ? getMemberName(id) : UNASSIGNED_LABEL,
    leading: id ? <Avatar name={getMemberName(id)} /> : <Icon icon={UserRound} color="textSecondary" />,
    issues: groupIssues,
  }));
  const phaseGroups = [...groupByKey(openIssues, (issue) => issue.phase_id)].map(([id, groupIssues]) => ({
    id,
    name: getPhaseName(phases, id),
    leading: <Icon icon={Layers} color="textSecondary" />,
    issues: groupIssues,
  }));
  return (
    <ScrollView refreshControl={refreshControl} contentContainerStyle={styles.content}>
      <StatisticRow statistics={statistics} />
      <RiskMatrix issues={issues} onOpenList={onOpenList} />
      <GroupBars
        title="Open by assignee"
        groups={assigneeGroups}
        onPress={(id) => onOpenList({ ...OPEN_ISSUE_FILTER, assigneeIds: [id] })}
      />
      <GroupBars
        title="Open by phase"
        groups={phaseGroups}
        onPress={(id) => onOpenList({ ...OPEN_ISSUE_FILTER, phaseIds: [id] })}
      />
    </ScrollView>
  );
}

interface GroupBarsProps {
  title: string;
  groups: readonly { id: string | null; name: string; leading: ReactNode; issues: readonly Issue[] }[];
  onPress: (id: string | null) => void;
}

function GroupBars({ title, groups, onPress }: GroupBarsProps): ReactNode {
  const sortedGroups = [...groups].sort((a, b) => b.issues.length - a.issues.length || a.name.localeCompare(b.name));
  const highestCount = sortedGroups[0]?.issues.length;
  if (!highestCount) return null;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <View>
        {sortedGroups.map(({ id, name, leading, issues }) => (
          <Touchable
            key={String(id)}
            aria-label={`${name}: ${issues.length} open`}
            hitSlop={2}
            onPress={() => onPress(id)}
            style={styles.group}
          >
            <View style={styles.leading}>{leading}</View>
            <Text weight={500} numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            <View style={styles.track}>
              <View style={{ width: `${(100 * issues.length) / highestCount}%`, minWidth: 10 }}>
                <RiskBar risks={issues.map((issue) => issue.risk)} height={10} />
              </View>
            </View>
            <Text weight={700} isTabular align="right" style={{ minWidth: 10 * String(highestCount).length }}>
              {issues.length}
            </Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, padding: SCREEN_MARGIN, paddingTop: 6 },
  card: { gap: 4, paddingBottom: 8 },
  group: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 44 },
  leading: { width: 28, alignItems: 'center' },
  name: { flex: 4 },
  track: { flex: 5 },
});
