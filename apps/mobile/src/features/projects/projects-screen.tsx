import { FlashList } from '@shopify/flash-list';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { createTextMatcher } from '@site-inspection/domain/text-search';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building-2';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { HEADER_HEIGHT } from '../../ui/header';
import { FLOATING_BUTTON_CLEARANCE, IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { Text } from '../../ui/text';
import { useRefreshControl } from '../../ui/use-refresh-control';
import { AccountButton } from '../auth/account-button';
import { SyncBanner } from '../sync-status/sync-banner';
import { usePermission, useRecords, useWorkspace } from '../workspaces/workspace-context';
import { FirstDownload } from './first-download';
import { useReopenLastProject } from './last-project';
import { ProjectCard, ProjectCardSkeleton } from './project-card';
import { useOpenNewProject } from './project-commands';
import { type ProjectSummary, useProjectSummaries } from './project-summaries';

export function ProjectsScreen(): ReactNode {
  const { client, workspace } = useWorkspace();
  const hasCompletedPull = useStore(client.store, (state) => state.cursor.has_completed_pull);
  const summaries = useProjectSummaries();
  const [query, setQuery] = useState<string | null>(null);
  const [isArchiveSelected, setIsArchiveSelected] = useState(false);
  useReopenLastProject(useRecords('projects'));

  const hasArchive = summaries?.some(({ project }) => project.archived) ?? false;
  const isArchiveShown = hasArchive && isArchiveSelected;
  const isMatch = createTextMatcher(query ?? '');
  // A search also finds archived projects.
  const visibleSummaries = summaries?.filter(({ project }) =>
    query ? isMatch(`${project.name} ${project.address} ${project.client_name}`) : project.archived === isArchiveShown,
  );

  return (
    <Screen>
      {query === null ? (
        <View style={styles.bar}>
          <View style={styles.workspace}>
            <Chip
              icon={Building}
              label={workspace.name}
              accessibilityLabel={`Workspace: ${workspace.name}`}
              hasMenu
              onPress={() => router.navigate('/workspaces')}
            />
          </View>
          {Boolean(summaries?.length) && <IconButton icon={Search} label="Search" onPress={() => setQuery('')} />}
          <AccountButton />
        </View>
      ) : (
        <SearchBar
          placeholder="Name, address or client"
          value={query}
          onChangeText={setQuery}
          onCancel={() => setQuery(null)}
        />
      )}
      <View style={[styles.bar, styles.titleBar]}>
        <Text role="heading" variant="title">
          Projects
        </Text>
        {hasArchive && !query && (
          <Chip
            icon={Archive}
            label="Archived"
            isSelected={isArchiveShown}
            onPress={() => setIsArchiveSelected(!isArchiveShown)}
          />
        )}
      </View>
      <SyncBanner />
      {hasCompletedPull ? <ProjectList summaries={visibleSummaries} query={query} /> : <FirstDownload />}
    </Screen>
  );
}

function ProjectList({
  summaries,
  query,
}: {
  summaries: ProjectSummary[] | undefined;
  query: string | null;
}): ReactNode {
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
      <EmptyState icon={HardHat} title="No projects yet" message={message}>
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
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
  titleBar: { justifyContent: 'space-between', paddingBottom: 8 },
  workspace: { flex: 1, flexDirection: 'row' },
  margins: { paddingHorizontal: SCREEN_MARGIN },
  floating: { position: 'absolute', right: SCREEN_MARGIN },
});
