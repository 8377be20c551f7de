import { LOOPBACK_HOST } from '../emulators';

export const FITNESS_SERVER_PORT = 9410;
export const FITNESS_SERVER_ORIGIN = `http://${LOOPBACK_HOST}:${FITNESS_SERVER_PORT}`;

/** The only OAuth client that the loopback server accepts. */
export const TEST_CLIENT = { clientId: 'barefoot-test-client', clientSecret: 'test-client-secret' };
