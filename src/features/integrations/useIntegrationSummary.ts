import { useIntegration } from './useIntegration';

/** Returns the state of both switches in a few words; undefined while both are off. */
export function useIntegrationSummary(): string | undefined {
  const healthStore = useIntegration('healthStore');
  const fitness = useIntegration('fitness');
  const integrations = [healthStore, fitness].filter(({ isOn }) => isOn);
  const hasProblem = integrations.some(
    ({ status, failedCount }) =>
      failedCount > 0 || (status !== 'connected' && status !== 'partlyPermitted'),
  );
  if (hasProblem) return 'Needs attention';
  return integrations.length > 1 ? 'Both on' : integrations[0]?.name;
}
