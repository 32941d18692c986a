import type { ReceivedInvitationList } from '@site-inspection/domain/api/members';
import { type WorkspaceSummary, workspaceSummarySchema } from '@site-inspection/domain/api/workspaces';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { useAction } from '../../ui/use-action';
import { useServerCommand } from '../auth/server-cache';

interface InvitationCardProps {
  invitation: ReceivedInvitationList['invitations'][number];
  onJoined: (workspace: WorkspaceSummary) => Promise<void>;
}

export function InvitationCard({ invitation, onJoined }: InvitationCardProps): ReactNode {
  const sendCommand = useServerCommand();
  const path = `/invitations/${invitation.id}`;
  const acceptance = useAction(async () =>
    onJoined(await sendCommand({ method: 'post', path: `${path}/accept`, responseSchema: workspaceSummarySchema })),
  );
  const refusal = useAction(() => sendCommand({ method: 'post', path: `${path}/decline`, responseSchema: z.void() }));
  return (
    <Card>
      <View style={styles.row}>
        <Avatar kind="workspace" name={invitation.workspace_name} size={40} />
        <View style={styles.flexible}>
          <Text variant="headline">{invitation.workspace_name}</Text>
          <Text variant="caption" color="textSecondary">
            {invitation.owner_name} invited you as {ROLE_LABELS[invitation.role]}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button
          label="Decline"
          variant="secondary"
          isBusy={refusal.isRunning}
          onPress={refusal.run}
          style={styles.flexible}
        />
        <Button label="Accept" isBusy={acceptance.isRunning} onPress={acceptance.run} style={styles.flexible} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
});
