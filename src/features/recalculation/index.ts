export { RecalculationDialog } from './RecalculationDialog';
