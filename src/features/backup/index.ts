export { BackupScreen } from './BackupScreen';
export { BackupStatusCard } from './BackupStatusCard';
export { RestoreGuard } from './RestoreGuard';
export { SignOutButton } from './SignOutButton';
