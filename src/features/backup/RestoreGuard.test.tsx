import { act, fireEvent, screen } from '@testing-library/react-native';

import { Text } from '@/components/ui/Text';
import { updateAccountSync } from '@/db/sync/progressQueries';
import { renderWithServices } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { RestoreGuard } from './RestoreGuard';

const MEMBER_CURSOR = { seconds: 1, nanoseconds: 0, documentId: 'sam' };

function renderGuard(context) {
  return renderWithServices(
    context,
    <RestoreGuard>
      <Text>Household</Text>
    </RestoreGuard>,
  );
}

function finishRestore({ database }) {
  return database.write('sync', (db) => updateAccountSync(db, { isRestored: true }));
}

async function createPartlyRestoredContext() {
  const context = await createTestContext();
  await addMember(context);
  await context.database.write('sync', (db) =>
    updateAccountSync(db, { memberCursor: MEMBER_CURSOR }),
  );
  return context;
}

it('lets a restored phone through on the first render while offline', async () => {
  const context = await createPartlyRestoredContext();
  await finishRestore(context);
  await renderGuard(context);
  expect(screen.getByText('Household')).toBeOnTheScreen();
});

it('offers a new phone that is offline only Retry and Sign out', async () => {
  await renderGuard(await createTestContext());
  const buttons = await screen.findAllByRole('button');
  expect(buttons.map(({ props }) => props.accessibilityLabel)).toEqual(['Retry', 'Sign out']);
});

it('opens when the restore finishes', async () => {
  const context = await createTestContext();
  await renderGuard(context);
  await act(() => finishRestore(context));
  expect(await screen.findByText('Household')).toBeOnTheScreen();
});

it('lets the user continue with an interrupted restore', async () => {
  await renderGuard(await createPartlyRestoredContext());
  fireEvent.press(await screen.findByRole('button', { name: 'Finish in the background' }));
  expect(screen.getByText('Household')).toBeOnTheScreen();
});
