export { ProjectTabs as default } from '../../../../../../features/projects/project-tabs';
