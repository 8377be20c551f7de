import type { AccountContext, BackgroundService } from '../accountContext';

export interface ScaleService extends BackgroundService {}

export function createScaleService(context: AccountContext): ScaleService {
  return { async start() {}, async stop() {} };
}
