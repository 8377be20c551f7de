export { MeasuredValuesCard } from './MeasuredValuesCard';
