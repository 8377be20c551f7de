import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

import type { ConnectionProblem, ConnectionState } from '@/domain/exports/connectionStatus';
import { getSwitchOnChange } from '@/domain/exports/exportJob';
import type { FitnessClient } from '@/platform/fitnessAuthorization';

import type { Dependencies } from '../accountContext';
import { type ExportConnection, ExportRejectedError } from './exportConnection';
import { createFitnessFunctions, type FitnessFailure, getFitnessFailure } from './fitnessFunctions';
import { createFitnessPoints } from './fitnessPoints';

export const GOOGLE_HEALTH = { name: 'Google Health', sampleTypes: ['weight', 'bodyFat'] } as const;

const PROBLEMS_BY_FAILURE = new Map<FitnessFailure | null, ConnectionProblem>([
  ['notConfigured', 'unavailable'],
  ['linkInvalid', 'linkInvalid'],
  ['profileMissing', 'profileMissing'],
]);

export type FitnessDependencies = Dependencies<
  | 'account'
  | 'clock'
  | 'database'
  | 'firebase'
  | 'fitnessAuthorization'
  | 'network'
  | 'secureStore'
  | 'settings'
>;

export interface FitnessConnection extends ExportConnection {
  /** Revokes and removes the token if the switch is off. */
  revokeUnusedToken(): Promise<void>;
  /** Removes the token from this phone only; revoking it would also unlink other phones. */
  removeToken(): Promise<void>;
  canCallFunctions(): boolean;
}

export function createFitnessConnection(context: FitnessDependencies): FitnessConnection {
  const { account, firebase, fitnessAuthorization, network, secureStore, settings } = context;
  const store = createStore<ConnectionState>(() => ({ problem: null, deniedTypes: [] }));
  const functions = createFitnessFunctions(firebase.functions);
  const points = createFitnessPoints(context, functions);
  const tokenKey = `fitnessToken.${account.id}`;
  // A revocation cancels every token of the user, so it must not overlap with a new link.
  const runExclusively = pLimit(1);

  const findToken = (): Promise<string | null> => secureStore.getItem(tokenKey);
  const removeToken = (): Promise<void> => secureStore.removeItem(tokenKey);

  function canCallFunctions(): boolean {
    return network.getState().isOnline && firebase.auth.currentUser?.uid === account.id;
  }

  async function fetchClient(): Promise<FitnessClient | null> {
    const client = await functions.getFitnessClient();
    if (!client) store.setState({ problem: 'unavailable' });
    else if (store.getState().problem === 'unavailable') store.setState({ problem: null });
    return client;
  }

  /** Updates the connection's state from the outcome of `request`. */
  async function trackRequest<Result>(request: Promise<Result>): Promise<Result> {
    try {
      const result = await request;
      store.setState({ problem: null });
      return result;
    } catch (error) {
      const failure = getFitnessFailure(error);
      const problem = PROBLEMS_BY_FAILURE.get(failure);
      if (problem) store.setState({ problem });
      if (failure === 'linkInvalid') await removeToken();
      throw failure === 'rejected' ? new ExportRejectedError(String(error)) : error;
    }
  }

  return {
    ...store,
    canCallFunctions,
    removeToken,

    canDelete: async () => settings.getState().fitnessOn && (await findToken()) !== null,

    async refreshState() {
      const { fitnessOn } = settings.getState();
      if (fitnessOn && !(await findToken())) store.setState({ problem: 'linkInvalid' });
      if (!fitnessOn && store.getState().problem !== 'unavailable') {
        store.setState({ problem: null });
      }
      if (!fitnessOn && canCallFunctions()) await fetchClient();
    },

    async switchOn(memberId) {
      const client = await fetchClient();
      const grant = client && (await fitnessAuthorization.requestGrant(client));
      if (!grant) return;
      try {
        await runExclusively(async () => {
          await secureStore.setItem(tokenKey, await trackRequest(functions.linkFitness(grant)));
          await settings.update(getSwitchOnChange(settings.getState(), 'fitness', memberId));
        });
      } catch (error) {
        // A problem reaches the user through the connection's state.
        if (!PROBLEMS_BY_FAILURE.has(getFitnessFailure(error))) throw error;
      }
    },

    async openWriter() {
      if (!canCallFunctions()) return null;
      const refreshToken = await findToken();
      if (!refreshToken) return null;
      return {
        permittedTypes: GOOGLE_HEALTH.sampleTypes,
        // Google takes one point a request, and may refuse any of them.
        maxBatchSize: 1,
        replacesSamples: false,
        writeSamples: (samples) =>
          Promise.all(
            samples.map((sample) => trackRequest(points.createPoint(refreshToken, sample))),
          ),
        async deleteEntries(_type, entries) {
          for (const entry of entries) await trackRequest(points.deletePoint(refreshToken, entry));
        },
      };
    },

    revokeUnusedToken: () =>
      runExclusively(async () => {
        if (settings.getState().fitnessOn) return;
        const refreshToken = await findToken();
        if (!refreshToken) return;
        await functions.unlinkFitness({ refreshToken });
        await removeToken();
      }),
  };
}
