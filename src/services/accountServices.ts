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
  const { account, appState, bluetooth, clock, crypto, database, firebase } = context;
  const { fitnessAuthorization, haptics, healthStore, keyValueStore, logError } = context;
  const { network, notifications, secureStore, settings, wakeLock } = context;

  const sync = createSyncService({
    account,
    appState,
    clock,
    database,
    firebase,
    logError,
    network,
  });
  const exportService = createExportService({
    account,
    appState,
    clock,
    database,
    firebase,
    fitnessAuthorization,
    healthStore,
    logError,
    network,
    secureStore,
    settings,
  });
  return {
    alarms: createAlarmService({ appState, crypto, database, logError, notifications }),
    deletion: createDeletionService({
      account,
      firebase,
      keyValueStore,
      logError,
      network,
      sync,
      unlinkFitness: exportService.unlinkFitness,
    }),
    exports: exportService,
    friends: createFriendService({
      account,
      database,
      firebase,
      logError,
      network,
      onAccountRemoved: () => void sync.synchronize(),
    }),
    goals: createGoalService({ clock, database, logError, settings }),
    lock: createLockService({ account, appState, clock, crypto, logError, secureStore, settings }),
    scale: createScaleService({
      bluetooth,
      clock,
      crypto,
      database,
      haptics,
      keyValueStore,
      logError,
      settings,
      wakeLock,
    }),
    sync,
  };
}

/** Removes what must not stay on the phone after a sign-out: alarms, tokens, passcode and caches. */
export async function clearSessionData(context: AccountContext): Promise<void> {
  const serviceList: BackgroundService[] = Object.values(createBackgroundServices(context));
  for (const service of serviceList) await service.clear?.();
}

export async function startAccountServices(context: AccountContext): Promise<AccountServices> {
  const { account, clock, crypto, database, files, healthStore, logError, settings } = context;
  const backgroundServices = createBackgroundServices(context);
  const serviceList: BackgroundService[] = Object.values(backgroundServices);
  let closing: Promise<void> | undefined;

  async function closeServices(): Promise<void> {
    await Promise.all(serviceList.map((service) => service.stop()));
    await database.close();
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
    account,
    database,
    settings,
    ...backgroundServices,
    csv: createCsvService({ clock, crypto, database, files, healthStore, logError, settings }),
    members: createMemberService({ clock, crypto, database }),
    readings: createReadingService({ clock, crypto, database, settings }),
    close: () => (closing ??= closeServices()),
  };
}
