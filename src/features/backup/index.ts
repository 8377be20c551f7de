export { BackupScreen } from './BackupScreen';
export { BackupStatusCard } from './BackupStatusCard';
export { RecoveryScreen } from './RecoveryScreen';
export { RestoreGuard } from './RestoreGuard';
export { RestoreNotice } from './RestoreNotice';
export { SignOutButton } from './SignOutButton';
