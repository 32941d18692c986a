import type { ReceivedInvitationList } from '@site-inspection/domain/api/members';
import { type WorkspaceSummary, workspaceSummarySchema } from '@site-inspection/domain/api/workspaces';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Avatar } from '../../ui/avatar';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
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
  const [isDeclining, setIsDeclining] = useState(false);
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
        <Button label="Decline" variant="secondary" onPress={() => setIsDeclining(true)} style={styles.flexible} />
        <Button label="Accept" isBusy={acceptance.isRunning} onPress={acceptance.run} style={styles.flexible} />
      </View>
      {isDeclining && (
        <ConfirmSheet
          title={`Decline “${invitation.workspace_name}”?`}
          message={`To join later, you’ll need a new invitation from ${invitation.owner_name}.`}
          confirmLabel="Decline invitation"
          onConfirm={() => sendCommand({ method: 'post', path: `${path}/decline`, responseSchema: z.void() })}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
});
