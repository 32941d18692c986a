import { STATUS_LABELS } from '@site-inspection/domain/labels';
import type { Issue, IssueStatus } from '@site-inspection/domain/records/issue';
import { listNextStatuses } from '@site-inspection/domain/status-transitions';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Footer } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { updateIssue } from './issue-commands';
import { STATUS_ICONS } from './issue-tags';
import { TRANSITION_LABELS } from './issue-text';

/** The next transition's button appears under the finger, and most transitions cannot be undone. */
const DOUBLE_TAP_WINDOW_MS = 500;

/** Offers only the transitions that the user's role allows. With none, the status control is disabled. */
export function IssueStatusFooter({ issue, onComment }: { issue: Issue; onComment: () => void }): ReactNode {
  const { playHaptic } = useServices();
  const { client, role } = useWorkspace();
  const canEdit = usePermission('edit_content');
  const [nextStatus, otherStatus] = listNextStatuses(issue.status, role);
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_WINDOW_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  const transition = useAction(async (status: IssueStatus) => {
    setIsLocked(true);
    await updateIssue(client, issue, { status });
    playHaptic('success');
  });
  return (
    <Footer>
      {!nextStatus && (
        <Text variant="caption" color="textSecondary" align="center">
          {canEdit ? 'Only a Manager or the Owner can reopen this issue.' : 'Viewers can’t change issues.'}
        </Text>
      )}
      <View style={styles.row}>
        {canEdit && <IconButton variant="secondary" icon={MessageSquare} label="Add a comment" onPress={onComment} />}
        {otherStatus && (
          <Button
            label={TRANSITION_LABELS[otherStatus]}
            variant="secondary"
            isDisabled={isLocked}
            onPress={() => transition.run(otherStatus)}
          />
        )}
        {nextStatus ? (
          <Button
            label={TRANSITION_LABELS[nextStatus]}
            icon={otherStatus ? undefined : STATUS_ICONS[nextStatus]}
            isDisabled={isLocked}
            onPress={() => transition.run(nextStatus)}
            style={styles.primary}
          />
        ) : (
          <View style={styles.primary}>
            <RowGroup>
              <ListRow
                icon={STATUS_ICONS[issue.status]}
                label="Status"
                value={STATUS_LABELS[issue.status]}
                disabled
                onPress={() => transition.run('open')}
              />
            </RowGroup>
          </View>
        )}
      </View>
    </Footer>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 8 }, primary: { flex: 1 } });
