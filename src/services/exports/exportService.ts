import { onAuthStateChanged } from 'firebase/auth';

import { insertExportJobs, isNotImportedFrom, listExportDestinations } from '@/db/exportQueries';
import { setFailedJobsState } from '@/db/exportQueueQueries';
import { hasPlausibleTime } from '@/db/readingQueries';
import {
  type ExportDestination,
  type ExportJob,
  getExportScope,
  type ReadingSelection,
  SWITCH_SETTINGS,
} from '@/domain/exports/exportJob';

import { switchOffIfMemberDeleted, updateExportPeriods } from './exportScopes';
import type { BackgroundService, Dependencies } from '../accountContext';
import { createRetryingTask } from '../retryingTask';
import type { ExportConnection } from './exportConnection';
import { createExportQueue } from './exportQueue';
import {
  createFitnessConnection,
  type FitnessDependencies,
  GOOGLE_HEALTH,
} from './fitnessConnection';
import { createHealthStoreConnection } from './healthStoreConnection';

export interface AffectedService {
  name: string;
  canDelete: boolean;
}

export interface ExportService extends BackgroundService {
  connections: Record<
    ExportDestination,
    Omit<ExportConnection, 'canDelete' | 'switchOn' | 'openWriter'>
  >;
  /** Leaves the switch off if the user grants no access. Also renews an invalid fitness link. */
  switchOn(destination: ExportDestination, memberId: string): Promise<void>;
  /** Stops the writes at once, also offline. Queued deletes still go out. */
  switchOff(destination: ExportDestination): Promise<void>;
  /** Resolves after one attempt at each destination, whether or not it succeeded. */
  sendPendingJobs(): Promise<void>;
  /** Queues the member's readings that the health store lacks, except those that came from it. */
  sendEarlierReadings(memberId: string): Promise<void>;
  /** Resolves to the services that hold the selected readings, and whether a delete reaches each. */
  listAffectedServices(selection: ReadingSelection): Promise<AffectedService[]>;
  retryFailedJobs(destination: ExportDestination): Promise<void>;
  dismissFailedJobs(destination: ExportDestination): Promise<void>;
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
  /** Revokes the fitness token, if there is one, and switches that export off. */
  unlinkFitness(): Promise<void>;
}

export function createExportService(
  context: FitnessDependencies & Dependencies<'appState' | 'healthStore' | 'logError'>,
): ExportService {
  const { database, logError, settings } = context;
  const healthStore = createHealthStoreConnection(context);
  const fitness = createFitnessConnection(context);
  const connections = { healthStore, fitness };
  const healthStoreQueue = createExportQueue(context, 'healthStore', healthStore);
  const fitnessQueue = createExportQueue(context, 'fitness', fitness);
  // Each task has its own backoff, so an outage of one destination does not delay the other.
  const tasks = [
    createRetryingTask(healthStoreQueue.runPendingJobs, logError),
    createRetryingTask(runFitnessPass, logError),
  ];
  const scopeCheck = createRetryingTask(async () => {
    await switchOffIfMemberDeleted(context);
    await updateExportPeriods(context);
  }, logError);
  let unsubscribe: (() => void) | undefined;

  async function runFitnessPass(signal: AbortSignal): Promise<void> {
    if (!fitness.canCallFunctions()) return;
    // The token outlives the switch until a pass has sent every delete that was queued by then.
    const wasSwitchedOff = !settings.getState().fitnessOn;
    await fitnessQueue.runPendingJobs(signal);
    if (wasSwitchedOff && !signal.aborted) await fitness.revokeUnusedToken();
  }

  async function sendPendingJobs(): Promise<void> {
    await scopeCheck.run();
    await Promise.all(tasks.map((task) => task.run()));
  }

  async function storeSwitchOff(destination: ExportDestination): Promise<void> {
    const key = SWITCH_SETTINGS[destination];
    if (settings.getState()[key]) await settings.update({ [key]: false });
  }

  function moveFailedJobs(
    destination: ExportDestination,
    state: ExportJob['state'],
  ): Promise<void> {
    const scope = getExportScope(settings.getState(), destination);
    return database.write('local', (db) => setFailedJobsState(db, scope, state));
  }

  return {
    connections,
    sendPendingJobs,
    async start() {
      unsubscribe = subscribeToTriggers(context, () => void sendPendingJobs());
      void sendPendingJobs();
    },
    async stop() {
      unsubscribe?.();
      [scopeCheck, ...tasks].forEach((task) => task.stop());
    },
    async switchOn(destination, memberId) {
      await connections[destination].switchOn(memberId);
      void sendPendingJobs();
    },
    async switchOff(destination) {
      await storeSwitchOff(destination);
      void sendPendingJobs();
    },
    async sendEarlierReadings(memberId) {
      const isOwnReading = isNotImportedFrom(memberId, context.healthStore.importSource);
      const isPlausible = hasPlausibleTime(context.clock.getTime());
      await database.write('local', (db) =>
        insertExportJobs(db, 'healthStore', isOwnReading, isPlausible),
      );
      void sendPendingJobs();
    },
    async listAffectedServices(selection) {
      const destinations = await database.read((db) => listExportDestinations(db, selection));
      return Promise.all(
        destinations.map(async (destination) => ({
          name: (destination === 'fitness' ? GOOGLE_HEALTH : context.healthStore).name,
          canDelete: await connections[destination].canDelete(),
        })),
      );
    },
    async retryFailedJobs(destination) {
      await moveFailedJobs(destination, 'pending');
      void sendPendingJobs();
    },
    dismissFailedJobs: (destination) => moveFailedJobs(destination, 'done'),
    async clear() {
      await fitness.removeToken();
      await storeSwitchOff('fitness');
    },
    async unlinkFitness() {
      await storeSwitchOff('fitness');
      await fitness.revokeUnusedToken();
    },
  };
}

/** Calls `onTrigger` when a job may have been queued or unblocked. Returns the unsubscribe function. */
function subscribeToTriggers(
  {
    appState,
    database,
    firebase,
    network,
  }: Dependencies<'appState' | 'database' | 'firebase' | 'network'>,
  onTrigger: () => void,
): () => void {
  const subscriptions = [
    database.subscribe(({ origin }) => origin !== 'local' && onTrigger()),
    appState.subscribe(({ status }) => status === 'active' && onTrigger()),
    network.subscribe(({ isOnline }) => isOnline && onTrigger()),
    onAuthStateChanged(firebase.auth, (user) => user && onTrigger()),
  ];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}
