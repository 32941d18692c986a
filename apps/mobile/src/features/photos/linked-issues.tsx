import { RISK_LABELS, STATUS_LABELS } from '@site-inspection/domain/labels';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { IssuePin } from '../issues/issue-pin';
import { formatIssueName } from '../issues/issue-text';
import { buildUnlinkChange } from '../issues/photo-links';
import { useProject } from '../projects/project-context';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';

export function LinkedIssues({ photo, issues }: { photo: Photo; issues: readonly Issue[] }): ReactNode {
  const { client } = useWorkspace();
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const [issueToUnlink, setIssueToUnlink] = useState<Issue | null>(null);

  return (
    <Section title="Linked issues">
      <RowGroup>
        {issues.map((issue) => (
          <View key={issue.id} style={styles.row}>
            <View style={styles.flexible}>
              <ListRow
                leading={<IssuePin risk={issue.risk} number={issue.number} width={32} />}
                label={issue.title}
                trailing={canEdit ? null : undefined}
                description={`${RISK_LABELS[issue.risk]} risk · ${STATUS_LABELS[issue.status]}`}
                onPress={() => router.navigate(`${projectPath}/issue/${issue.id}`)}
              />
            </View>
            {canEdit && (
              <IconButton
                icon={Unlink}
                label={`Unlink issue ${issue.number}`}
                onPress={() => setIssueToUnlink(issue)}
              />
            )}
          </View>
        ))}
      </RowGroup>
      {issueToUnlink && (
        <ConfirmSheet
          title={`Unlink from ${formatIssueName(issueToUnlink)}?`}
          message="The photo stays in the gallery."
          confirmLabel="Unlink"
          onConfirm={() => client.writeChanges([buildUnlinkChange(issueToUnlink.id, photo.id)])}
          onClose={() => setIssueToUnlink(null)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  flexible: { flex: 1 },
});
