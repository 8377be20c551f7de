import { onAuthStateChanged } from 'firebase/auth';

import { setFailedJobsState } from '@/db/exportQueries';
import { listMembers } from '@/db/memberQueries';
import {
  type ExportDestination,
  type ExportJob,
  getExportScope,
  SWITCH_SETTINGS,
} from '@/domain/exports/exportJob';

import type { AccountContext, Dependencies, BackgroundService } from '../accountContext';
import { createRetryingTask } from '../retryingTask';
import type { ExportConnection } from './exportConnection';
import { createExportQueue } from './exportQueue';
import { createFitnessConnection } from './fitnessConnection';
import { createHealthStoreConnection } from './healthStoreConnection';

export interface ExportService extends BackgroundService {
  connections: Record<ExportDestination, Omit<ExportConnection, 'switchOn' | 'openWriter'>>;
  /** Leaves the switch off if the user grants no access. Also renews an invalid fitness link. */
  switchOn(destination: ExportDestination, memberId: string): Promise<void>;
  /** Stops the writes at once, also offline. Queued deletes still go out. */
  switchOff(destination: ExportDestination): Promise<void>;
  /** Resolves after one attempt at each destination, whether or not it succeeded. */
  sendPendingJobs(): Promise<void>;
  retryFailedJobs(destination: ExportDestination): Promise<void>;
  dismissFailedJobs(destination: ExportDestination): Promise<void>;
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
  /** Revokes the fitness token, if there is one, and switches that export off. */
  unlinkFitness(): Promise<void>;
}

export function createExportService(context: AccountContext): ExportService {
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
  const memberCheck = createRetryingTask(() => switchOffIfMemberDeleted(context), logError);
  let unsubscribe: (() => void) | undefined;

  async function runFitnessPass(signal: AbortSignal): Promise<void> {
    if (!fitness.canCallFunctions()) return;
    // The token outlives the switch until a pass has sent every delete that was queued by then.
    const wasSwitchedOff = !settings.getState().fitnessOn;
    await fitnessQueue.runPendingJobs(signal);
    if (wasSwitchedOff && !signal.aborted) await fitness.revokeUnusedToken();
  }

  async function sendPendingJobs(): Promise<void> {
    await memberCheck.run();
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
      [memberCheck, ...tasks].forEach((task) => task.stop());
    },
    async switchOn(destination, memberId) {
      await connections[destination].switchOn(memberId);
      void sendPendingJobs();
    },
    async switchOff(destination) {
      await storeSwitchOff(destination);
      void sendPendingJobs();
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

async function switchOffIfMemberDeleted({
  database,
  settings,
}: Dependencies<'database' | 'settings'>): Promise<void> {
  const { exportMemberId } = settings.getState();
  if (exportMemberId === null) return;
  const members = await database.read(listMembers);
  // A household without members has not been restored yet after a sign-in.
  if (members.length === 0 || members.some(({ id }) => id === exportMemberId)) return;
  await settings.update({ healthStoreOn: false, fitnessOn: false, exportMemberId: null });
}
