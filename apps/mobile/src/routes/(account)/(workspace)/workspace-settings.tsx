export { WorkspaceSettingsScreen as default } from '../../../features/workspaces/workspace-settings-screen';
