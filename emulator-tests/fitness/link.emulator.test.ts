import { signOut } from 'firebase/auth';

import { createFitnessFunctions } from '@/services/exports/fitnessFunctions';
import { PKCE_PAIR } from '@dev/fakes/FakeFitnessAuthorization';
import { closePhones } from '@testing/signedInPhone';
import { addManualReading } from '@testing/testContext';

import { createLinkedPhone, createUnlinkedPhone } from './linkedPhone';

afterAll(closePhones);

describe('the functions', () => {
  let functions, client, googleUser;

  beforeAll(async () => {
    const phone = await createUnlinkedPhone();
    googleUser = phone.googleUser;
    functions = createFitnessFunctions(phone.context.firebase.functions);
    client = await functions.getFitnessClient();
  });

  async function fetchRedirect(url) {
    return (await fetch(url, { redirect: 'manual' })).headers.get('location');
  }

  it('forward the answer of the consent page to the app', async () => {
    const query = new URLSearchParams({
      client_id: client.clientId,
      redirect_uri: client.redirectUri,
      response_type: 'code',
      scope: client.scope,
      state: 'abc',
      code_challenge: PKCE_PAIR.codeChallenge,
      code_challenge_method: 'S256',
      access_type: 'offline',
      prompt: 'consent',
    });
    const redirectUrl = await fetchRedirect(`${client.authorizationEndpoint}?${query}`);
    expect(await fetchRedirect(redirectUrl)).toMatch(
      /^barefoot:\/\/fitness-authorization\?code=[\w-]+&state=abc$/,
    );
  });

  it('forward no unknown parameter', async () => {
    expect(await fetchRedirect(`${client.redirectUri}?error=access_denied&other=1`)).toBe(
      `${client.returnUrl}?error=access_denied`,
    );
  });

  it('refuse a code with the wrong verifier', async () => {
    const { code } = await googleUser.requestGrant(client);
    await expect(functions.linkFitness({ code, codeVerifier: 'wrong' })).rejects.toMatchObject({
      details: { reason: 'linkInvalid' },
    });
  });

  it('refuse a sample type that Google Health lacks', async () => {
    await expect(
      functions.listFitnessPoints({ refreshToken: 'token', type: 'bmi', takenAt: 0 }),
    ).rejects.toMatchObject({ code: 'functions/invalid-argument' });
  });

  it('refuse a caller who is signed out', async () => {
    const { firebase } = (await createUnlinkedPhone()).context;
    await signOut(firebase.auth);
    await expect(
      createFitnessFunctions(firebase.functions).getFitnessClient(),
    ).rejects.toMatchObject({ code: 'functions/unauthenticated' });
  });
});

describe('linking', () => {
  it('keeps the refresh token in secure storage only', async () => {
    const { secureStore, keyValueStore } = (await createLinkedPhone()).context;
    expect([...secureStore.values.values()]).toEqual([expect.stringMatching(/^refresh-/)]);
    expect([...keyValueStore.values.values()].join()).not.toContain('refresh-');
  });

  it('stays off when the user declines', async () => {
    const { context, sam, service, googleUser } = await createUnlinkedPhone();
    googleUser.isConsentGiven = false;
    await service.switchOn('fitness', sam.id);
    expect(context.settings.getState().fitnessOn).toBe(false);
  });

  it('stays off and reports a missing Google Health profile', async () => {
    const { context, sam, service, googleUser } = await createUnlinkedPhone();
    await googleUser.setFault('noProfile');
    await service.switchOn('fitness', sam.id);
    expect(context.settings.getState().fitnessOn).toBe(false);
    expect(service.connections.fitness.getState().problem).toBe('profileMissing');
  });

  it.each([
    ['a revoked token', (googleUser) => googleUser.revokeAccess()],
    ['a missing scope', (googleUser) => googleUser.setFault('missingScope')],
  ])('asks for a new link after %s', async (_title, invalidateLink) => {
    const { context, sam, service, googleUser } = await createLinkedPhone();
    await invalidateLink(googleUser);
    await addManualReading(context, sam);
    await service.sendPendingJobs();
    expect(service.connections.fitness.getState().problem).toBe('linkInvalid');
  });

  it('sends the waiting reading after a new link', async () => {
    const { context, sam, service, googleUser, listPointValues } = await createLinkedPhone();
    await googleUser.revokeAccess();
    await addManualReading(context, sam);
    await service.sendPendingJobs();
    await service.switchOn('fitness', sam.id);
    await service.sendPendingJobs();
    expect(await listPointValues()).toEqual([76_400]);
  });
});

describe('unlinking', () => {
  it('revokes and removes the token', async () => {
    const { context, service, googleUser } = await createLinkedPhone();
    await service.unlinkFitness();
    expect(await googleUser.getUserState()).toMatchObject({ isLinked: false });
    expect(context.secureStore.values.size).toBe(0);
  });

  it('succeeds when the token is already revoked', async () => {
    const { context, service, googleUser } = await createLinkedPhone();
    await googleUser.revokeAccess();
    await service.unlinkFitness();
    expect(context.secureStore.values.size).toBe(0);
  });

  it('revokes the token after reconnecting when the switch went off offline', async () => {
    const { context, service, googleUser } = await createLinkedPhone();
    context.network.setState({ isOnline: false });
    await service.switchOff('fitness');
    await service.sendPendingJobs();
    context.network.setState({ isOnline: true });
    await service.sendPendingJobs();
    expect(await googleUser.getUserState()).toMatchObject({ isLinked: false });
  });

  it('deletes the points of a deleted member before it revokes the token', async () => {
    const { context, sam, service, members, googleUser } = await createLinkedPhone();
    await addManualReading(context, sam);
    await service.sendPendingJobs();
    await members.deleteMember(sam.id);
    await service.sendPendingJobs();
    expect(await googleUser.getUserState()).toMatchObject({ isLinked: false, points: [] });
  });

  it('removes the token at sign-out without unlinking other phones', async () => {
    const { context, service, googleUser } = await createLinkedPhone();
    await service.clear();
    await service.sendPendingJobs();
    expect(context.secureStore.values.size).toBe(0);
    expect(await googleUser.getUserState()).toMatchObject({ isLinked: true });
  });
});
