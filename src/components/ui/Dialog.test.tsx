import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderWithServices } from '@testing/renderScreen';
import { createTestContext } from '@testing/testContext';

import { Dialog } from './Dialog';

function ClosableDialog(props) {
  const [isOpen, setIsOpen] = useState(true);
  return isOpen && <Dialog onClose={() => setIsOpen(false)} {...props} />;
}

describe('a dialog beside an open one', () => {
  beforeEach(async () => {
    const dialogs = ['First', 'Second'].map((title) => (
      <ClosableDialog key={title} title={title} />
    ));
    await renderWithServices(await createTestContext(), <>{dialogs}</>);
  });

  it('is not presented', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('First');
  });

  it('waits while iOS dismisses the other', () => {
    fireEvent.press(screen.getByLabelText('Close'));
    expect(screen.queryByRole('heading')).toBeNull();
  });

  it('is presented after the other is dismissed', async () => {
    fireEvent.press(screen.getByLabelText('Close'));
    expect(await screen.findByRole('heading')).toHaveTextContent('Second');
  });
});

it('presents a nested dialog at once', async () => {
  await renderWithServices(
    await createTestContext(),
    <ClosableDialog title="Outer">
      <ClosableDialog title="Inner" />
    </ClosableDialog>,
  );
  expect(screen.getByText('Inner')).toBeOnTheScreen();
});

it('presents the dialog of the focused screen, not that of a covered one', async () => {
  const Stack = createNativeStackNavigator();
  await renderWithServices(
    await createTestContext(),
    <NavigationContainer initialState={{ routes: [{ name: 'Covered' }, { name: 'Focused' }] }}>
      <Stack.Navigator>
        <Stack.Screen name="Covered">{() => <ClosableDialog title="Below" />}</Stack.Screen>
        <Stack.Screen name="Focused">{() => <ClosableDialog title="Above" />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  expect(await screen.findByText('Above')).toBeOnTheScreen();
});
