import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ProjectSummary } from '../../database/project-summaries';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { FLOATING_BUTTON_CLEARANCE } from '../../ui/icon-button';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { ProjectCard, ProjectCardSkeleton } from './project-card';
import { useOpenNewProject } from './project-commands';

interface ProjectListProps {
  /** Undefined while they load. */
  summaries: ProjectSummary[] | undefined;
  /** Null unless the search bar is open. */
  query: string | null;
  hasArchive: boolean;
}

export function ProjectList({ summaries, query, hasArchive }: ProjectListProps): ReactNode {
  const insets = useSafeAreaInsets();
  const canManage = usePermission('manage_projects');
  const refreshControl = useRefreshControl(useWorkspace().client.syncNow);
  const openNewProject = useOpenNewProject();

  if (!summaries)
    return (
      <View style={styles.margins}>
        <ProjectCardSkeleton />
      </View>
    );
  if (summaries.length === 0 && query) {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title="No projects found"
        message={`No name, address or client matches “${query}”.`}
      />
    );
  }
  if (summaries.length === 0) {
    const message = canManage
      ? 'A project holds the photos, issues and reports of one site.'
      : 'Projects appear here as soon as a Manager creates them.';
    return (
      <EmptyState icon={HardHat} title={hasArchive ? 'No active projects' : 'No projects yet'} message={message}>
        {canManage && <Button icon={Plus} label="New project" onPress={openNewProject} />}
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        data={summaries}
        keyExtractor={({ project }) => project.id}
        renderItem={({ item }) => <ProjectCard {...item} />}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ ...styles.margins, paddingBottom: insets.bottom + FLOATING_BUTTON_CLEARANCE }}
      />
      {canManage && query === null && (
        <Button
          shape="floating"
          icon={Plus}
          label="New project"
          onPress={openNewProject}
          style={[styles.floating, { bottom: insets.bottom + 12 }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: SCREEN_MARGIN },
  floating: { position: 'absolute', right: SCREEN_MARGIN },
});
