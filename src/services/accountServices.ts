import type { AccountContext, BackgroundService, Dependencies } from './accountContext';
import { type AlarmService, createAlarmService } from './alarms/alarmService';
import { createCsvService, type CsvService } from './csv/csvService';
import { createExportService, type ExportService } from './exports/exportService';
import { createFriendService, type FriendService } from './friends/friendService';
import { createLockService, type LockService } from './lock/lockService';
import { createMemberService, type MemberService } from './members/memberService';
import { createReadingService, type ReadingService } from './readings/readingService';
import { createScaleService, type ScaleService } from './scale/scaleService';
import { createSyncService, type SyncService } from './sync/syncService';

/** Everything that the screens of a signed-in account use. */
export interface AccountServices extends Dependencies<'account' | 'database' | 'settings'> {
  alarms: AlarmService;
  csv: CsvService;
  exports: ExportService;
  friends: FriendService;
  lock: LockService;
  members: MemberService;
  readings: ReadingService;
  scale: ScaleService;
  sync: SyncService;
  /** Calls `clear` on every background service that has it. */
  clearSessionData(): Promise<void>;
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
  const serviceList: BackgroundService[] = Object.values(backgroundServices);
  let closing: Promise<void> | undefined;

  async function closeServices(): Promise<void> {
    await Promise.all(serviceList.map((service) => service.stop()));
    await context.database.close();
  }

  try {
    await Promise.all(serviceList.map((service) => service.start()));
  } catch (error) {
    await closeServices();
    throw error;
  }
  return {
    account: context.account,
    database: context.database,
    settings: context.settings,
    ...backgroundServices,
    csv: createCsvService(context),
    members: createMemberService(context),
    readings: createReadingService(context),
    async clearSessionData() {
      await Promise.all(serviceList.map((service) => service.clear?.()));
    },
    close: () => (closing ??= closeServices()),
  };
}
