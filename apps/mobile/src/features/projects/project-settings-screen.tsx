import { projectSchema } from '@site-inspection/domain/records/project';
import type { UpdateFields } from '@site-inspection/domain/tables';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TextSheet } from '../../ui/text-sheet';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { SiteCenterField } from '../map/site-center-field';
import { PermissionGate } from '../workspaces/permission-gate';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { ExportSheet } from './export-sheet';
import { listPhaseChanges } from './phase-changes';
import { PhaseList } from './phase-list';
import { requireProjectCapacity } from './project-commands';
import { useProject } from './project-context';
import { PROJECT_TEXT_FIELDS } from './project-text-fields';

const TEXT_COLUMNS = ['name', 'address', 'client_name', 'description'] as const;

export function ProjectSettingsScreen(): ReactNode {
  const currentWorkspace = useWorkspace();
  const { client } = currentWorkspace;
  const { project, phases } = useProject();
  const canDelete = usePermission('delete_project');
  const [openSheet, setOpenSheet] = useState<(typeof TEXT_COLUMNS)[number] | 'export' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const editedColumn = TEXT_COLUMNS.find((column) => column === openSheet);

  function updateProject(fields: UpdateFields<'projects'>): Promise<void> {
    return client.writeChanges([{ table: 'projects', operation: 'update', id: project.id, fields }]);
  }

  async function deleteProject(): Promise<void> {
    await client.writeChanges([{ table: 'projects', operation: 'delete', id: project.id }]);
    router.dismissTo('/');
    showToast(`“${project.name}” was deleted.`);
  }

  const update = useAction(updateProject);
  const archiving = useAction(async () => {
    if (project.archived) await requireProjectCapacity(currentWorkspace);
    await updateProject({ archived: !project.archived });
    showToast(project.archived ? 'Project restored.' : 'Project archived.');
  });

  return (
    <PermissionGate permission="manage_projects">
      <Screen>
        <Header title="Project settings" subtitle={project.name} />
        <ScrollContent>
          {project.archived && (
            <Banner
              icon={Archive}
              tone="neutral"
              title="This project is archived"
              actionLabel="Restore"
              onPress={archiving.run}
            />
          )}
          <RowGroup>
            {TEXT_COLUMNS.map((column) => (
              <ListRow
                key={column}
                label={PROJECT_TEXT_FIELDS[column].label}
                value={project[column] || 'None'}
                onPress={() => setOpenSheet(column)}
              />
            ))}
          </RowGroup>
          <SiteCenterField
            value={{ lat: project.center_lat, lng: project.center_lng }}
            address={project.address}
            onChange={({ lat, lng }) => update.run({ center_lat: lat, center_lng: lng })}
          />
          <Section title="Phases">
            <PhaseList
              phases={phases}
              onChange={(drafts) => client.writeChanges(listPhaseChanges(project.id, phases, drafts))}
            />
          </Section>
          <RowGroup>
            <ListRow
              icon={FileArchive}
              label="Export project"
              description="Everything, as one ZIP file"
              onPress={() => setOpenSheet('export')}
            />
            {project.archived ? (
              <ListRow icon={ArchiveRestore} label="Restore project" trailing={null} onPress={archiving.run} />
            ) : (
              <ListRow
                icon={Archive}
                label="Archive project"
                description="Keeps everything, and moves it off the list"
                trailing={null}
                onPress={archiving.run}
              />
            )}
            {canDelete && (
              <ListRow icon={Trash} label="Delete project" isDestructive onPress={() => setOpenSheet('delete')} />
            )}
          </RowGroup>
        </ScrollContent>
        {editedColumn && (
          <TextSheet
            {...PROJECT_TEXT_FIELDS[editedColumn]}
            title="Edit project"
            initialValue={project[editedColumn]}
            schema={projectSchema.shape[editedColumn]}
            onSubmit={(text) => updateProject({ [editedColumn]: text })}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'export' && <ExportSheet onClose={closeSheet} />}
        {openSheet === 'delete' && (
          <ConfirmSheet
            title={`Delete “${project.name}”?`}
            message="All of its photos, issues, measurements, reports and links will be deleted for everyone. This can’t be undone."
            requiredName={project.name}
            confirmLabel="Delete for everyone"
            onConfirm={deleteProject}
            onClose={closeSheet}
          />
        )}
      </Screen>
    </PermissionGate>
  );
}
