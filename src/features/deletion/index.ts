export { DeleteAccountDialog } from './DeleteAccountDialog';
export { DeletionGuard } from './DeletionGuard';
export { DeletionProgressCard } from './DeletionProgressCard';
export { EraseCopyDialog } from './EraseCopyDialog';
export { useIsDeletionPending } from './useIsDeletionPending';
