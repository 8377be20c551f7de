import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  updateAccountSync,
  updateUnreadableDocuments,
  upsertMemberSync,
} from '@/db/sync/progressQueries';
import { markRowsFailed, markRowsUploaded } from '@/db/sync/queueQueries';
import { renderScreen } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { BackupScreen } from './BackupScreen';
import { BackupStatusCard } from './BackupStatusCard';

/** Renders `component` for one member whose upload is `accepted`, `refused` or still `pending`. */
async function renderAfterUpload(component, outcome) {
  const context = await createTestContext();
  const member = await addMember(context, { sharedWithFriends: true });
  await context.database.write('sync', async (db) => {
    if (outcome === 'accepted') await markRowsUploaded(db, 'members', [member]);
    if (outcome === 'refused') await markRowsFailed(db, 'members', [member]);
  });
  const rendered = await renderScreen(context, component);
  // No pass runs, because Firebase has no signed-in user.
  act(() => context.network.setState({ isOnline: true }));
  return { context, member, ...rendered };
}

function interruptRestore(db, documentId) {
  return updateAccountSync(db, { memberCursor: { seconds: 1, nanoseconds: 0, documentId } });
}

function markSummaryStale(db, memberId) {
  return upsertMemberSync(db, { memberId, isSummaryStale: true });
}

describe('the card on the Account tab', () => {
  it.each([
    ['accepted', 'Everything is backed up'],
    ['pending', '1 change pending'],
    ['refused', '1 change not backed up'],
  ])('describes an upload that is %s', async (outcome, expected) => {
    await renderAfterUpload(BackupStatusCard, outcome);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('does not call an unconfirmed reading backed up', async () => {
    const { context, member } = await renderAfterUpload(BackupStatusCard, 'accepted');
    await act(() => addScaleReading(context, member, { needsConfirmation: true }));
    expect(await screen.findByText('1 reading to confirm')).toBeOnTheScreen();
  });

  it('keeps the pending count while offline', async () => {
    const { context } = await renderAfterUpload(BackupStatusCard, 'pending');
    act(() => context.network.setState({ isOnline: false }));
    expect(await screen.findByText('Offline · 1 change pending')).toBeOnTheScreen();
  });

  it('queues a refused change again on Retry', async () => {
    await renderAfterUpload(BackupStatusCard, 'refused');
    fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(await screen.findByText('1 change pending')).toBeOnTheScreen();
  });

  it('opens the Backup screen', async () => {
    const { openedRoutes } = await renderAfterUpload(BackupStatusCard, 'accepted');
    fireEvent.press(await screen.findByText('Everything is backed up'));
    expect(openedRoutes).toMatchObject([{ name: 'Backup' }]);
  });
});

describe('the Backup screen', () => {
  it('reports a document that could not be restored', async () => {
    const { context } = await renderAfterUpload(BackupScreen, 'accepted');
    const ids = { readableIds: [], unreadableIds: ['unreadable'] };
    await act(() =>
      context.database.write('sync', (db) => updateUnreadableDocuments(db, null, ids)),
    );
    expect(await screen.findByText('1 item not restored')).toBeOnTheScreen();
  });

  describe.each([
    ['a restore', interruptRestore, 'Still restoring', /^The restore isn’t finished/],
    ['a summary', markSummaryStale, 'Updating what friends see', /^What your friends see/],
  ])(
    'while %s is outstanding',
    (_description, changeProgress, expectedTitle, expectedSignOutText) => {
      beforeEach(async () => {
        const { context, member } = await renderAfterUpload(BackupScreen, 'accepted');
        await act(() => context.database.write('sync', (db) => changeProgress(db, member.id)));
        await screen.findByText(expectedTitle);
      });

      it('says so, also before sign-out, and never that everything is backed up', () => {
        fireEvent.press(screen.getByText('Sign out'));
        expect(screen.getByText(expectedSignOutText)).toBeOnTheScreen();
        expect(
          screen.queryByText(/Everything is backed up/, { includeHiddenElements: true }),
        ).toBeNull();
      });
    },
  );

  it('states the pending count before sign-out', async () => {
    await renderAfterUpload(BackupScreen, 'pending');
    fireEvent.press(await screen.findByText('Sign out'));
    expect(await screen.findByText(/^1 change isn’t backed up yet/)).toBeOnTheScreen();
  });

  it('needs the password before it deletes the account', async () => {
    await renderAfterUpload(BackupScreen, 'accepted');
    fireEvent.press(await screen.findByText('Delete account'));
    expect(await screen.findByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });
});
