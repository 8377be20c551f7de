export { ForecastRow } from './ForecastRow';
export { GoalProgress } from './GoalProgress';
export { GoalReachedBanner } from './GoalReachedBanner';
export { GoalScreen } from './GoalScreen';
