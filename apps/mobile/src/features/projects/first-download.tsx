import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { ErrorState } from '../../ui/error-state';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useWorkspace } from '../workspaces/workspace-context';
import { ProjectCardSkeleton } from './project-card';

/** Replaces the project list until this phone has pulled the whole workspace once. */
export function FirstDownload(): ReactNode {
  const { client } = useWorkspace();
  const { pullProgress, syncErrorCode } = useStore(client.store);
  if (syncErrorCode) return <ErrorState code={syncErrorCode} onRetry={client.syncNow} />;
  return (
    <View style={styles.content}>
      <View style={styles.labels}>
        <Text color="textSecondary" style={styles.flexible}>
          Downloading for offline use
        </Text>
        <Text weight={600} isTabular>
          {Math.round(pullProgress * 100)}%
        </Text>
      </View>
      <ProgressBar label="Downloading projects" fraction={pullProgress} />
      <View>
        <ProjectCardSkeleton />
        <ProjectCardSkeleton />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: 12, overflow: 'hidden', paddingHorizontal: SCREEN_MARGIN },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: 12 },
  flexible: { flex: 1 },
});
