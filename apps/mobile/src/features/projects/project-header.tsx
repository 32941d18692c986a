import { router } from 'expo-router';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Info from 'lucide-react-native/icons/info';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet';
import { Header, HeaderSubtitle } from '../../ui/header';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { openSyncStatus, SyncBanner } from '../sync-status/sync-banner';
import { useUnsentCounts } from '../sync-status/use-unsent-work';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { useProject } from './project-context';
import { ProjectDetailsSheet } from './project-details-sheet';

interface ProjectHeaderProps {
  /** Shows the search button. */
  onSearch?: () => void;
  /** The tab's own entries in the "More" menu. */
  actions?: readonly (SheetAction | false)[];
}

/** The header of a project tab, with the sync banner below it. */
export function ProjectHeader({ onSearch, actions = [] }: ProjectHeaderProps): ReactNode {
  const { project, projectPath } = useProject();
  const canManage = usePermission('manage_projects');
  const [openSheet, setOpenSheet] = useState<'menu' | 'details' | null>(null);
  return (
    <>
      <Header title={project.name} subtitle={<ProjectStatus />}>
        {onSearch && <IconButton icon={Search} label="Search" onPress={onSearch} />}
        <IconButton icon={Ellipsis} label="More" onPress={() => setOpenSheet('menu')} />
      </Header>
      <SyncBanner />
      {openSheet === 'details' && <ProjectDetailsSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'menu' && (
        <ActionSheet
          title={project.name}
          onClose={() => setOpenSheet(null)}
          actions={[
            ...actions,
            canManage
              ? { label: 'Project settings', icon: Settings, onPress: () => router.push(`${projectPath}/settings`) }
              : { label: 'Project details', icon: Info, onPress: () => setOpenSheet('details') },
            { label: 'Sync status', icon: RefreshCw, onPress: openSyncStatus },
          ]}
        />
      )}
    </>
  );
}

function ProjectStatus(): ReactNode {
  const { workspace } = useWorkspace();
  const { project } = useProject();
  const canEdit = usePermission('edit_content');
  const { pendingCount, notSentCount } = useUnsentCounts();
  if (project.archived) return <HeaderSubtitle text="Archived" />;
  if (!canEdit) return <HeaderSubtitle text="View only" />;
  if (pendingCount + notSentCount > 0) return <HeaderSubtitle text={workspace.name} />;
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: 4 }}>
      <Icon icon={CloudCheck} size={14} color="textSecondary" />
      <HeaderSubtitle text="All changes saved" />
    </View>
  );
}
