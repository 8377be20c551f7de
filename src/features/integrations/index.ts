export { IntegrationsScreen } from './IntegrationsScreen';
export { useIntegrationSummary } from './useIntegrationSummary';
