export { ProjectSettingsScreen as default } from '../../../../../features/projects/project-settings-screen';
