import { createSharedMember, JONAS } from '@testing/friendFixtures';

import { describeSharedReadings, findPrimaryMember } from './friendship';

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

describe('describeSharedReadings', () => {
  it.each([
    [[], 'none of your readings'],
    [['Sam'], 'Sam’s readings'],
    [['Sam', 'Maya'], 'Sam’s and Maya’s readings'],
    [['Sam', 'Maya', 'Rosa'], 'Sam’s, Maya’s and Rosa’s readings'],
  ])('names only the shared members %j', (names, expected) => {
    const sharedMembers = names.map((name) => ({ name, sharedWithFriends: true }));
    const privateMember = { name: 'Leo', sharedWithFriends: false };

    expect(describeSharedReadings([privateMember, ...sharedMembers])).toBe(expected);
  });
});
