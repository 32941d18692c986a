export { ReinspectionScreen as default } from '../../../../../features/reinspection/reinspection-screen';
