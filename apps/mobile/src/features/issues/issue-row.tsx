import { RADII } from '@site-inspection/design/tokens';
import { isOverdue } from '@site-inspection/domain/issue-urgency';
import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../ui/avatar';
import { Icon } from '../../ui/icon';
import { Span, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { PhotoImage } from '../photos/photo-image';
import { useWorkspace } from '../workspaces/workspace-context';
import { IssuePin } from './issue-pin';
import { RiskTag, StatusTag } from './issue-tags';
import { describeDeadline, formatIssueName } from './issue-text';

interface IssueRowProps {
  issue: Issue;
  /** Without one, the row shows the issue's pin. */
  photo?: Photo;
  /** From `useToday`. */
  today: string;
  /** Makes the row a checkbox. */
  isSelected?: boolean;
  onPress: (issue: Issue) => void;
  onLongPress?: (issue: Issue) => void;
}

export const IssueRow = memo(function IssueRow({
  issue,
  photo,
  today,
  isSelected,
  onPress,
  onLongPress,
}: IssueRowProps): ReactNode {
  const styles = useStyles();
  const { getMemberName } = useWorkspace();
  const isNarrow = useIsNarrow();
  const pictureStyle = [styles.picture, isNarrow && styles.narrowPicture];
  const assigneeName = issue.assignee_id && getMemberName(issue.assignee_id);
  const deadline = describeDeadline(issue, today);
  const details = [
    `${RISK_LABELS[issue.risk]} risk`,
    STATUS_LABELS[issue.status],
    issue.location_label,
    deadline,
    assigneeName,
  ];
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={formatIssueName(issue)}
      accessibilityValue={{ text: details.filter(Boolean).join(', ') }}
      onPress={() => onPress(issue)}
      onLongPress={onLongPress && (() => onLongPress(issue))}
      style={[styles.row, isSelected && styles.selected]}
    >
      {photo ? (
        <PhotoImage photo={photo} style={pictureStyle} />
      ) : (
        <View style={pictureStyle}>
          <IssuePin risk={issue.risk} number={issue.number} />
        </View>
      )}
      <View style={styles.body}>
        <Text weight={600} numberOfLines={2} style={styles.title}>
          <Span color="textSecondary">#{issue.number}</Span> {issue.title}
        </Text>
        {(issue.location_label ?? deadline) !== null && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {issue.location_label}
            {issue.location_label && deadline ? ' · ' : null}
            {isOverdue(issue, today) ? (
              <Span color="danger" weight={600}>
                {deadline}
              </Span>
            ) : (
              deadline
            )}
          </Text>
        )}
        <View style={styles.footer}>
          <View style={styles.tags}>
            <RiskTag risk={issue.risk} />
            <StatusTag status={issue.status} />
          </View>
          {assigneeName && isSelected === undefined ? <Avatar name={assigneeName} size={26} /> : null}
          {isSelected !== undefined && (
            <Icon icon={isSelected ? SquareCheck : Square} size={26} color={isSelected ? 'accent' : 'fieldBorder'} />
          )}
        </View>
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  selected: { backgroundColor: colors.accentSurface },
  picture: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  narrowPicture: { width: 52, height: 52 },
  body: { flex: 1, gap: 2 },
  title: { fontSize: 16 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 4, minHeight: 26, marginTop: 4 },
  tags: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
