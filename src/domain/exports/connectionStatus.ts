import type { SampleType } from './exportSamples';

/** Why an export destination accepts nothing. */
export type ConnectionProblem =
  'unavailable' | 'notInstalled' | 'denied' | 'linkInvalid' | 'profileMissing';

export interface ConnectionState {
  problem: ConnectionProblem | null;
  /** The sample types that the user has not permitted. */
  deniedTypes: SampleType[];
}

export type ConnectionStatus = ConnectionProblem | 'off' | 'connected' | 'partlyPermitted';

export function getConnectionStatus(
  { problem, deniedTypes }: ConnectionState,
  isOn: boolean,
): ConnectionStatus {
  if (problem) return problem;
  if (!isOn) return 'off';
  return deniedTypes.length > 0 ? 'partlyPermitted' : 'connected';
}
