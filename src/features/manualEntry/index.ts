export { CorrectDateDialog } from './CorrectDateDialog';
export { ManualEntryScreen } from './ManualEntryScreen';
