export { HistoryScreen } from './HistoryScreen';
export { useReading } from './queries';
export { ReadingDetailScreen } from './ReadingDetailScreen';
