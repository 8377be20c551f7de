import { createSharedMember, JONAS } from '@testing/friendFixtures';

import { findPrimaryMember } from './friendship';

describe('findPrimaryMember', () => {
  it('prefers the member with the friend’s name', () => {
    const sharedMembers = [createSharedMember('Elin', 65), createSharedMember('Jonas', 88)];

    expect(findPrimaryMember({ ...JONAS, sharedMembers })?.name).toBe('Jonas');
  });

  it('otherwise prefers a member with a reading', () => {
    const sharedMembers = [createSharedMember('Ada', null), createSharedMember('Elin', 65)];

    expect(findPrimaryMember({ ...JONAS, sharedMembers })?.name).toBe('Elin');
  });
});
