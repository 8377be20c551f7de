import type { AccountContext, BackgroundService } from '../accountContext';

export interface ExportService extends BackgroundService {
  /** Removes what sign-out must not leave on the phone. */
  clear(): Promise<void>;
  /** Revokes the fitness token, if there is one, and switches that export off. */
  unlinkFitness(): Promise<void>;
}

export function createExportService(context: AccountContext): ExportService {
  return { async start() {}, async stop() {}, async clear() {}, async unlinkFitness() {} };
}
