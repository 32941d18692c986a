export { MeasureScreen as default } from '../../../../../features/measurements/measure-screen';
