export { ProjectLayout as default } from '../../../../../features/projects/project-layout';
