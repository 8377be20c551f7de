import { TimeoutError } from 'p-timeout';

import { isWriteAccepted } from '@/services/sync/syncErrors';
import type { SyncServer } from '@/services/sync/syncServer';
import { createSyncService, type SyncService } from '@/services/sync/syncService';

import type { SyncPhone } from '../syncPhone';

/** Sends a write that timed out. It can reach the server at any later time, and more than once. */
export type HeldWrite = () => Promise<void>;

type SyncAction = (phone: SyncPhone, heldWrites: HeldWrite[], choice: number) => Promise<void>;

interface InterceptedRequest {
  isWrite: boolean;
  send(): Promise<void>;
  stopSync(): Promise<void>;
}

/** About the number of requests, and of writes, in a pass that has something to upload. */
const PASS_REQUEST_COUNT = 12;
const PASS_WRITE_COUNT = 2;

export const SYNC_ACTIONS = {
  synchronize: (phone) => runPass(phone, ({ send }) => send()),

  delayWrite: (phone, heldWrites, choice) =>
    runPassWithTimeout(phone, choice, async (sendWrite) => {
      heldWrites.push(sendWrite);
    }),

  loseAcknowledgement: (phone, heldWrites, choice) =>
    runPassWithTimeout(phone, choice, async (sendWrite) => {
      await sendWrite();
      heldWrites.push(sendWrite);
    }),

  async deliverHeldWrite(_phone, heldWrites, choice) {
    const sendWrite = heldWrites[choice % heldWrites.length];
    if (sendWrite) await isWriteAccepted(sendWrite());
  },

  restartDuringPass(phone, _heldWrites, choice) {
    let remainingRequestCount = choice % PASS_REQUEST_COUNT;
    return runPass(phone, async ({ send, stopSync }) => {
      const response = await send();
      if (remainingRequestCount-- === 0) await stopSync();
      return response;
    });
  },
} satisfies Record<string, SyncAction>;

/** Runs a pass in which one write goes to `handleWrite` instead of the server, and then times out. */
function runPassWithTimeout(
  phone: SyncPhone,
  choice: number,
  handleWrite: (sendWrite: HeldWrite) => Promise<void>,
): Promise<void> {
  let remainingWriteCount = choice % PASS_WRITE_COUNT;
  return runPass(phone, async ({ isWrite, send }) => {
    if (!isWrite || remainingWriteCount-- > 0) return send();
    await handleWrite(send);
    throw new TimeoutError();
  });
}

/** Runs one pass in a new sync service, which knows only what a restarted app would know. */
async function runPass(
  phone: SyncPhone,
  handleRequest: (request: InterceptedRequest) => Promise<unknown>,
): Promise<void> {
  const requests = Object.entries(phone.server).map(([name, sendRequest]) => [
    name,
    (...parameters: unknown[]) =>
      handleRequest({
        isWrite: name.startsWith('write'),
        send: () => sendRequest(...parameters),
        stopSync: sync.stop,
      }),
  ]);
  const sync: SyncService = createSyncService(phone, Object.fromEntries(requests) as SyncServer);
  await sync.synchronize();
  await sync.stop();
}
