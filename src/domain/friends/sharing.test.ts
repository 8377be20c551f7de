import { describeReadingsOf, getSharing } from './sharing';

const SAM = { id: 'sam', name: 'Sam' };
const SYNCED = { ...SAM, syncState: 'synced', changedFields: [], fieldUpdatedAt: {} };
const CREATED = { ...SYNCED, syncState: 'local', changedFields: ['sharedWithFriends'] };
const EDITED = { ...CREATED, fieldUpdatedAt: { sharedWithFriends: 1 } };

describe('getSharing', () => {
  it('counts a member whose unshare is not uploaded as still visible', () => {
    expect(getSharing([{ ...EDITED, sharedWithFriends: false }], [SAM])).toEqual({
      visibleNames: ['Sam'],
      pendingUnshareNames: ['Sam'],
      isPhoneOutdated: false,
    });
  });

  it('counts a member that another phone has shared', () => {
    expect(getSharing([{ ...SYNCED, sharedWithFriends: false }], [SAM])).toEqual({
      visibleNames: ['Sam'],
      pendingUnshareNames: [],
      isPhoneOutdated: true,
    });
  });

  it('counts a shared member that only the server has', () => {
    expect(getSharing([], [SAM]).visibleNames).toEqual(['Sam']);
  });

  it('counts a member whose share is not uploaded', () => {
    expect(getSharing([{ ...EDITED, sharedWithFriends: true }], []).visibleNames).toEqual(['Sam']);
  });

  it('counts an unshared member whose earlier share was never acknowledged', () => {
    expect(getSharing([{ ...EDITED, sharedWithFriends: false }], []).visibleNames).toEqual(['Sam']);
  });

  it('omits a new private member', () => {
    expect(getSharing([{ ...CREATED, sharedWithFriends: false }], []).visibleNames).toEqual([]);
  });
});

it.each([
  [[], 'none of your readings'],
  [['Sam'], 'Sam’s readings'],
  [['Sam', 'Maya'], 'Sam’s and Maya’s readings'],
  [['Sam', 'Maya', 'Rosa'], 'Sam’s, Maya’s and Rosa’s readings'],
])('describes the readings of %j', (names, expected) => {
  expect(describeReadingsOf(names)).toBe(expected);
});
