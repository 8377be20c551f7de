import { findFriendProfile } from '@/db/friendQueries';
import type { AccountServices } from '@/services/accountServices';
import {
  FRIEND_HOUSEHOLD,
  REQUESTER_HOUSEHOLD,
  SAMPLE_HOUSEHOLD,
  type SampleMember,
} from '@dev/seed/sampleHouseholds';
import { storeHousehold } from '@dev/seed/storeHousehold';
import { closePhones, createSignedInPhone, startPhoneServices } from '@testing/signedInPhone';
import { waitForData } from '@testing/waitForData';

import { getAccountId } from '../support/accountSteps';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

const LONG_NAME = 'Maximiliana Wolkenstein-Okafor';

test.afterEach(() => closePhones());

function createSampleMember(name: string, sharedWithFriends: boolean): SampleMember {
  return {
    profile: { ...SAMPLE_HOUSEHOLD[0].profile, name, colour: 'violet', sharedWithFriends },
    weightCurve: [
      [20, 248],
      [0, 246],
    ],
    morningProbability: 1,
    eveningProbability: 0,
  };
}

/** Runs another person's account in Node, which is quicker than a second browser. */
async function createOtherAccount(household: SampleMember[]): Promise<AccountServices> {
  const context = await createSignedInPhone();
  context.clock.time = Date.now();
  await storeHousehold(context, household, 45);
  const services = await startPhoneServices(context);
  await services.sync.synchronize();
  return services;
}

async function receiveRequest(phone: Phone, household: SampleMember[]): Promise<AccountServices> {
  const requester = await createOtherAccount(household);
  await requester.friends.sendRequest(await phone.page.getByTestId('friend-code').innerText());
  return requester;
}

async function searchCode(phone: Phone, friendCode: string): Promise<void> {
  await phone.getField('Friend’s code').fill(friendCode);
  await phone.tapButton('Find');
}

async function acceptRequest(phone: Phone, name: string): Promise<void> {
  const toast = phone.getText(`You and ${name} are friends`);
  await phone.tapButton(`Accept ${name}`);
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
}

test('before the first connection', async ({ phone }) => {
  await phone.page.route('**/createAccount', () => undefined);
  await phone.createHousehold();
  await phone.openTab('Friends');
  await phone.saveScreenshot('friends-loading');

  await expect(phone.getText('Couldn’t get your friend code')).toBeVisible();
  await phone.saveScreenshot('friends-error');

  await phone.setOnline(false);
  await phone.saveScreenshot('friends-offline-first-use');
});

test('adding a friend', async ({ phone }) => {
  const jonas = await createOtherAccount(FRIEND_HOUSEHOLD);
  const { friendCode } = await waitForData(jonas.database, findFriendProfile);
  await phone.createHousehold();
  await phone.openTab('Friends');
  await expect(phone.getText('Friends see you as Sam')).toBeVisible();
  await phone.saveScreenshot('friends-empty');

  await phone.tapButton('Change name');
  await phone.saveScreenshot('friends-change-name');
  await phone.tapButton('Close');

  await searchCode(phone, 'ZZZZ ZZZZ');
  await expect(phone.getText(/^No one has this code/)).toBeVisible();
  await phone.saveScreenshot('friends-unknown-code');

  await searchCode(phone, friendCode);
  await expect(phone.getButton('Send request')).toBeVisible();
  await phone.saveScreenshot('friends-send-request');

  await phone.tapButton('Send request');
  await expect(phone.getButton('Send request')).toBeHidden();
  await phone.saveScreenshot('friends-request-sent');

  await searchCode(phone, friendCode);
  await expect(phone.getText('You’ve already sent them a request')).toBeVisible();
  await phone.saveScreenshot('friends-request-refused');

  await jonas.friends.respondToRequest(await getAccountId(phone), 'declined');
  await expect(phone.getText('Declined your request')).toBeVisible();
  await phone.getField('Friend’s code').clear();
  await phone.saveScreenshot('friends-request-declined');
});

test('friends and requests', async ({ phone }) => {
  await phone.createHousehold();
  await phone.openTab('Friends');
  const jonas = await receiveRequest(phone, FRIEND_HOUSEHOLD);
  await receiveRequest(phone, [createSampleMember('Priya', false)]);
  await receiveRequest(phone, REQUESTER_HOUSEHOLD);
  await acceptRequest(phone, 'Jonas');
  await acceptRequest(phone, 'Priya');
  await phone.saveScreenshot('friends-list');

  await phone.tapButton('Edit');
  await phone.saveScreenshot('friends-list-editing');
  await phone.tapButton('Remove Priya');
  await phone.saveScreenshot('friends-remove');
  await phone.tapButton('Cancel');
  await phone.tapButton('Done');

  await phone.tapButton(/^Priya/);
  await phone.saveScreenshot('friends-detail-nothing-shared');
  await phone.tapButton('Back');

  await phone.setOnline(false);
  await phone.saveScreenshot('friends-list-offline');
  await phone.openTab('Account');
  await phone.tapButton('Edit Sam');
  await phone.page.getByRole('switch', { name: /^Share with friends/ }).click();
  await phone.tapButton(/^Save/);
  await phone.openTab('Friends');
  await expect(phone.getText('Not private yet')).toBeVisible();
  await phone.saveScreenshot('friends-list-unshare-pending');
  await phone.tapButton(/^Jonas/);
  await phone.saveScreenshot('friends-detail-offline');

  await phone.setOnline(true);
  await expect(phone.getText('Offline')).toBeHidden();
  await phone.saveScreenshot('friends-detail');
  await phone.scrollToEnd();
  await phone.saveScreenshot('friends-detail-trend');

  await jonas.friends.removeFriend(await getAccountId(phone));
  await expect(phone.getText('No longer friends')).toBeVisible();
  await phone.saveScreenshot('friends-detail-removed');
});

test('long names and other units', async ({ phone }) => {
  await phone.createHousehold([{ name: LONG_NAME }, { name: 'Maya' }]);
  await phone.openTab('Friends');
  await receiveRequest(phone, [createSampleMember(LONG_NAME, true), ...FRIEND_HOUSEHOLD]);
  await receiveRequest(phone, REQUESTER_HOUSEHOLD);
  await phone.saveScreenshot('friends-long-requests');

  await acceptRequest(phone, LONG_NAME);
  await phone.updateSettings({ massUnit: 'st' });
  await phone.scrollToEnd();
  await phone.saveScreenshot('friends-long-st');
  await phone.updateSettings({ massUnit: 'lb' });
  await phone.saveScreenshot('friends-long-lb');

  await phone.tapButton(new RegExp(`^${LONG_NAME}, `));
  await phone.saveScreenshot('friends-long-detail');
  await phone.tapButton(`Member: ${LONG_NAME}`);
  await phone.saveScreenshot('friends-member-picker');
});
