export { GoalLinkCard } from './GoalLinkCard';
export { GoalProgress } from './GoalProgress';
export { GoalReachedBanner } from './GoalReachedBanner';
export { GoalScreen } from './GoalScreen';
export { GoalSummaryCard } from './GoalSummaryCard';
export { useGoal } from './queries';
