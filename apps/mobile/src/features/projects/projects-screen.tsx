import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { createTextMatcher } from '@site-inspection/domain/text-search';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Building from 'lucide-react-native/icons/building-2';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Chip } from '../../ui/chip';
import { HEADER_HEIGHT } from '../../ui/header';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SearchBar } from '../../ui/search-bar';
import { Text } from '../../ui/text';
import { AccountButton } from '../auth/account-button';
import { SyncBanner } from '../sync-status/sync-banner';
import { InvitationBanner } from '../workspaces/invitation-banner';
import { useRecords, useWorkspace } from '../workspaces/workspace-context';
import { FirstDownload } from './first-download';
import { useReopenLastProject } from './last-project';
import { ProjectList } from './project-list';
import { useProjectSummaries } from './use-project-summaries';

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
    query?.trim()
      ? isMatch(`${project.name} ${project.address} ${project.client_name}`)
      : project.archived === isArchiveShown,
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
      <InvitationBanner />
      {hasCompletedPull ? (
        <ProjectList summaries={visibleSummaries} query={query} hasArchive={hasArchive} />
      ) : (
        <FirstDownload />
      )}
    </Screen>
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
  titleBar: { flexWrap: 'wrap', justifyContent: 'space-between', paddingBottom: 8 },
  workspace: { flex: 1, flexDirection: 'row' },
});
