import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentWritten } from 'firebase-functions/firestore';

/** Removes a deleted member's readings. The member's tombstone stays for the other phones. */
export const purgeMemberReadings = onDocumentWritten(
  { document: 'accounts/{accountId}/members/{memberId}', retry: true, timeoutSeconds: 540 },
  async ({ data }) => {
    if (data?.after.get('deleted') !== true) return;
    await getFirestore().recursiveDelete(data.after.ref.collection('readings'));
  },
);
