export { TrendScreen } from './TrendScreen';
export { useTrendSummary } from './queries';
export { TrendRow } from './TrendRow';
