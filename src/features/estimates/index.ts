export { CalibrationScreen } from './CalibrationScreen';
export { EstimatesScreen } from './EstimatesScreen';
export { MeasuredValuesCard } from './MeasuredValuesCard';
