import { listMembers } from '@/db/memberQueries';
import { SessionPhone } from '@testing/SessionPhone';
import { waitForSession, waitForState } from '@testing/sessionState';
import { addMember } from '@testing/testContext';

const DELETED_BODY = '{"result":"deleted"}';

let phone: SessionPhone;
let services;

/** Ends the sign-in as Firebase does, then connects to a server that answers with `body`. */
async function forceSignOut(status: number, body: string) {
  phone.reportUser(null);
  await waitForSession(phone.session, 'signedOut');
  jest.spyOn(globalThis, 'fetch').mockImplementation(async () => new Response(body, { status }));
  phone.platform.network.setState({ isOnline: true });
}

async function waitForLoggedError() {
  while (phone.platform.loggedErrors.length === 0) await new Promise(setImmediate);
}

beforeEach(async () => {
  phone = new SessionPhone();
  services = await phone.signIn();
  await addMember(services);
});

afterEach(async () => {
  await phone.session.stop();
  jest.restoreAllMocks();
});

it('keeps the household of a deleted account until the user agrees to erase it', async () => {
  await forceSignOut(200, DELETED_BODY);
  const { database } = (await waitForSession(phone.session, 'open')).services;
  expect(await database.read(listMembers)).toHaveLength(1);
});

describe('after the user requested the deletion', () => {
  beforeEach(() => services.deletion.requestDeletion());

  it('erases the household when the server confirms it', async () => {
    await forceSignOut(200, DELETED_BODY);
    await waitForState(phone.session, ({ outcome }) => outcome?.type === 'deleted');
    expect(phone.platform.sqlite.databases.size).toBe(0);
  });

  it.each([
    ['a captive portal’s page', 200, '<html>Accept the terms</html>'],
    ['an empty result', 200, '{"result":null}'],
    ['an unknown status', 200, '{"result":"suspended"}'],
    ['a missing function', 404, 'Not found'],
    ['a server error', 500, '{"error":{"status":"INTERNAL"}}'],
  ])('keeps the household after %s', async (_description, status, body) => {
    await forceSignOut(status, body);
    await waitForLoggedError();
    const { database } = await phone.signIn();
    expect(await database.read(listMembers)).toHaveLength(1);
  });
});
