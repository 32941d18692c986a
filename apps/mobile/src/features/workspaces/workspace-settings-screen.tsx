import { COLORS, RADII } from '@site-inspection/design/tokens';
import type { UpdateWorkspaceRequest } from '@site-inspection/domain/api/workspaces';
import { MAX_COMPANY_DETAILS_LENGTH, MAX_WORKSPACE_NAME_LENGTH } from '@site-inspection/domain/limits';
import { workspaceSchema } from '@site-inspection/domain/records/workspace';
import { Image } from 'expo-image';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building-2';
import Contact from 'lucide-react-native/icons/contact';
import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useServices } from '../../services/context';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { Header } from '../../ui/header';
import { ListRow } from '../../ui/list-row';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { TextSheet } from '../../ui/text-sheet';
import { useAction } from '../../ui/use-action';
import { useAccount } from '../auth/account-context';
import { PermissionGate } from './permission-gate';
import { useWorkspace } from './workspace-context';

/** Even an incompressible PNG of this size fits in MAX_LOGO_DATA_URI_LENGTH. */
const LOGO_LONG_EDGE = 420;

export function WorkspaceSettingsScreen(): ReactNode {
  const { photoLibrary, images, files } = useServices();
  const { account } = useAccount();
  const { client, workspace } = useWorkspace();
  const [openSheet, setOpenSheet] = useState<'name' | 'details' | 'delete' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const path = `/workspaces/${workspace.id}`;

  async function updateWorkspace(body: UpdateWorkspaceRequest): Promise<void> {
    await account.api.sendRequest({ method: 'patch', path, body, responseSchema: workspaceSchema, isLarge: true });
    await client.syncNow();
  }

  async function deleteWorkspace(): Promise<void> {
    await account.api.sendRequest({
      method: 'post',
      path: `${path}/delete`,
      body: { name: workspace.name },
      responseSchema: z.void(),
    });
    router.dismissTo('/workspaces');
  }

  const logoRemoval = useAction(() => updateWorkspace({ logo_data_uri: null }));
  const logoChoice = useAction(async () => {
    const [sourceUri] = await photoLibrary.pickPhotos({ allowsMultiple: false });
    if (!sourceUri) return;
    const { uri } = await images.resizeImage(sourceUri, { maxLongEdge: LOGO_LONG_EDGE, quality: 1, format: 'png' });
    await updateWorkspace({ logo_data_uri: `data:image/png;base64,${await files.readBase64(uri)}` });
  });

  return (
    <PermissionGate permission="manage_workspace">
      <Screen>
        <Header title="Workspace settings" />
        <ScrollContent>
          <Section title="Company" footnote="Clients see these on the cover of each report.">
            <RowGroup>
              <ListRow icon={Building} label="Name" description={workspace.name} onPress={() => setOpenSheet('name')} />
              <ListRow
                icon={Contact}
                label="Company details"
                description={workspace.company_details || 'Address, phone, licence number'}
                onPress={() => setOpenSheet('details')}
              />
            </RowGroup>
          </Section>
          <Section title="Logo" footnote="Shown on reports and on link pages.">
            <RowGroup>
              {workspace.logo_data_uri !== null && (
                <View style={styles.logoFrame}>
                  <Image source={workspace.logo_data_uri} alt="Logo" contentFit="contain" style={styles.logo} />
                </View>
              )}
              <ListRow
                icon={ImagePlus}
                label={logoChoice.isRunning ? 'Saving the logo…' : 'Choose a logo'}
                onPress={logoChoice.run}
              />
              {workspace.logo_data_uri !== null && (
                <ListRow icon={ImageOff} label="Remove the logo" trailing={null} onPress={logoRemoval.run} />
              )}
            </RowGroup>
          </Section>
          <RowGroup>
            <ListRow icon={Trash} label="Delete workspace" isDestructive onPress={() => setOpenSheet('delete')} />
          </RowGroup>
        </ScrollContent>
        {openSheet === 'name' && (
          <TextSheet
            title="Rename workspace"
            label="Workspace name"
            initialValue={workspace.name}
            maxLength={MAX_WORKSPACE_NAME_LENGTH}
            schema={workspaceSchema.shape.name}
            onSubmit={(name) => updateWorkspace({ name })}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'details' && (
          <TextSheet
            title="Company details"
            label="Address, phone, licence number"
            multiline
            initialValue={workspace.company_details}
            maxLength={MAX_COMPANY_DETAILS_LENGTH}
            schema={workspaceSchema.shape.company_details}
            onSubmit={(details) => updateWorkspace({ company_details: details })}
            onClose={closeSheet}
          />
        )}
        {openSheet === 'delete' && (
          <ConfirmSheet
            title={`Delete “${workspace.name}”?`}
            message="Every project, photo, report and link in it will be deleted for all members. This can’t be undone, and it doesn’t cancel a subscription."
            requiredName={workspace.name}
            confirmLabel="Delete for everyone"
            onConfirm={deleteWorkspace}
            onClose={closeSheet}
          />
        )}
      </Screen>
    </PermissionGate>
  );
}

const styles = StyleSheet.create({
  logoFrame: { margin: 12, padding: 12, borderRadius: RADII.field, backgroundColor: COLORS.light.surface },
  logo: { height: 72 },
});
