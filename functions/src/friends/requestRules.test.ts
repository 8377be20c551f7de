import { Timestamp } from 'firebase-admin/firestore';

import type { Friendship } from '../documents';
import { filterLastDay, findConflict } from './requestRules';

const DAY_MS = 86_400_000;
const START = Timestamp.fromMillis(0);

const DECLINED_REQUEST: Friendship = {
  requesterId: 'sam',
  addresseeId: 'jonas',
  requesterName: 'Sam',
  addresseeName: 'Jonas',
  status: 'declined',
  createdAt: START,
  respondedAt: START,
};

describe('findConflict', () => {
  it('blocks a declined sender for seven days', () => {
    const now = Timestamp.fromMillis(7 * DAY_MS - 1);

    expect(findConflict(DECLINED_REQUEST, 'sam', now)).toBe('recentlyDeclined');
  });

  it('lets a declined sender ask again after seven days', () => {
    expect(findConflict(DECLINED_REQUEST, 'sam', Timestamp.fromMillis(7 * DAY_MS))).toBeNull();
  });

  it('lets the account that declined send a request at once', () => {
    expect(findConflict(DECLINED_REQUEST, 'jonas', START)).toBeNull();
  });
});

describe('filterLastDay', () => {
  it('drops a time when it is 24 hours old', () => {
    const laterTime = Timestamp.fromMillis(1);

    expect(filterLastDay([START, laterTime], Timestamp.fromMillis(DAY_MS))).toEqual([laterTime]);
  });
});
