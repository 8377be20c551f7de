import { createDeletionService, type DeletionService } from './account/deletionService';
import type { AccountContext, BackgroundService, Dependencies } from './accountContext';
import { type AlarmService, createAlarmService } from './alarms/alarmService';
import { createCsvService, type CsvService } from './csv/csvService';
import { createExportService, type ExportService } from './exports/exportService';
import { createFriendService, type FriendService } from './friends/friendService';
import { createGoalService, type GoalService } from './goal/goalService';
import { createLockService, type LockService } from './lock/lockService';
import { createMemberService, type MemberService } from './members/memberService';
import { createReadingService, type ReadingService } from './readings/readingService';
import { createScaleService, type ScaleService } from './scale/scaleService';
import { createSyncService, type SyncService } from './sync/syncService';

type BackgroundServices = {
  alarms: AlarmService;
  deletion: DeletionService;
  exports: ExportService;
  friends: FriendService;
  goals: GoalService;
  lock: LockService;
  scale: ScaleService;
  sync: SyncService;
};

/** Everything that the screens of a signed-in account use. */
export interface AccountServices
  extends BackgroundServices, Dependencies<'account' | 'database' | 'settings'> {
  csv: CsvService;
  members: MemberService;
  readings: ReadingService;
  /** Stops the background services and closes the database. Later calls share the first result. */
  close(): Promise<void>;
}

function createBackgroundServices(context: AccountContext): BackgroundServices {
  const exportService = createExportService(context);
  const sync = createSyncService(context);
  return {
    alarms: createAlarmService(context),
    deletion: createDeletionService({
      ...context,
      sync,
      unlinkFitness: exportService.unlinkFitness,
    }),
    exports: exportService,
    friends: createFriendService({ ...context, onAccountRemoved: () => void sync.synchronize() }),
    goals: createGoalService(context),
    lock: createLockService(context),
    scale: createScaleService(context),
    sync,
  };
}

/** Removes what must not stay on the phone after a sign-out: alarms, tokens, passcode and caches. */
export async function clearSessionData(context: AccountContext): Promise<void> {
  const serviceList: BackgroundService[] = Object.values(createBackgroundServices(context));
  for (const service of serviceList) await service.clear?.();
}

export async function startAccountServices(context: AccountContext): Promise<AccountServices> {
  const backgroundServices = createBackgroundServices(context);
  const serviceList: BackgroundService[] = Object.values(backgroundServices);
  let closing: Promise<void> | undefined;

  async function closeServices(): Promise<void> {
    await Promise.all(serviceList.map((service) => service.stop()));
    await context.database.close();
  }

  const startups = serviceList.map((service) => service.start());
  try {
    await Promise.all(startups);
  } catch (error) {
    // A service that is still starting would subscribe after it was stopped.
    await Promise.allSettled(startups);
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
    close: () => (closing ??= closeServices()),
  };
}
