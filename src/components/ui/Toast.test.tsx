import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { useToast } from '@/hooks/useToast';
import { renderWithServices } from '@testing/renderScreen';
import { createTestContext } from '@testing/testContext';

import { Dialog } from './Dialog';
import { Text } from './Text';
import { TextButton } from './TextButton';

function DeletingScreen() {
  const showToast = useToast();
  const [undoCount, setUndoCount] = useState(0);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const undo = { label: 'Undo', onPress: () => setUndoCount((count) => count + 1) };
  return (
    <>
      <Text>Undone {undoCount} times</Text>
      <TextButton label="Delete" onPress={() => showToast('Deleted', 'success', undo)} />
      <TextButton label="Open" onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && <Dialog title="Question" onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}

beforeEach(async () => {
  await renderWithServices(await createTestContext(), <DeletingScreen />);
  fireEvent.press(screen.getByText('Delete'));
});

it('runs its action once on a double tap', () => {
  const button = screen.getByText('Undo');
  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(screen.getByText('Undone 1 times')).toBeOnTheScreen();
});

it('closes when its action is pressed', () => {
  fireEvent.press(screen.getByText('Undo'));
  expect(screen.queryByText('Deleted')).toBeNull();
});

it('is not drawn again above a dialog that opens later', () => {
  fireEvent.press(screen.getByText('Open'));
  expect(screen.getAllByText('Deleted')).toHaveLength(1);
});
