import type { AccountContext } from './accountContext';
import { type AlarmService, createAlarmService } from './alarms/alarmService';
import { createExportService, type ExportService } from './exports/exportService';
import { createFriendService, type FriendService } from './friends/friendService';
import { createLockService, type LockService } from './lock/lockService';
import { createMemberService, type MemberService } from './members/memberService';
import { createReadingService, type ReadingService } from './readings/readingService';
import { createScaleService, type ScaleService } from './scale/scaleService';
import { createSyncService, type SyncService } from './sync/syncService';

/** Everything that the screens of a signed-in account use. */
export interface AccountServices extends AccountContext {
  alarms: AlarmService;
  exports: ExportService;
  friends: FriendService;
  lock: LockService;
  members: MemberService;
  readings: ReadingService;
  scale: ScaleService;
  sync: SyncService;
  /** Stops the background services and closes the database. Later calls share the first result. */
  close(): Promise<void>;
}

export async function startAccountServices(context: AccountContext): Promise<AccountServices> {
  const backgroundServices = {
    alarms: createAlarmService(context),
    exports: createExportService(context),
    friends: createFriendService(context),
    lock: createLockService(context),
    scale: createScaleService(context),
    sync: createSyncService(context),
  };
  let closing: Promise<void> | undefined;

  async function closeServices(): Promise<void> {
    await Promise.all(Object.values(backgroundServices).map((service) => service.stop()));
    await context.database.close();
  }

  try {
    await Promise.all(Object.values(backgroundServices).map((service) => service.start()));
  } catch (error) {
    await closeServices();
    throw error;
  }
  return {
    ...context,
    ...backgroundServices,
    members: createMemberService(context),
    readings: createReadingService(context),
    close: () => (closing ??= closeServices()),
  };
}
