export { ForecastRow } from './ForecastRow';
export { GoalEditScreen } from './GoalEditScreen';
export { GoalProgress } from './GoalProgress';
export { GoalReachedBanner } from './GoalReachedBanner';
export { GoalScreen } from './GoalScreen';
