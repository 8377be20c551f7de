export { HistoryScreen } from './HistoryScreen';
export { ReadingDetailScreen } from './ReadingDetailScreen';
