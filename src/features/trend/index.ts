export { TrendScreen } from './TrendScreen';
