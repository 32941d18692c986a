export { WorkspaceLayout as default } from '../../../features/workspaces/workspace-layout';
