import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderWithServices } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { AccountRoot } from './AccountRoot';

async function openAccountTab() {
  const context = await createTestContext();
  await addMember(context);
  await renderWithServices(context, <AccountRoot />);
  fireEvent.press(await screen.findByLabelText('Account'));
  return context;
}

async function leaveApp({ appState, clock }, minuteCount) {
  await act(async () => appState.setState({ status: 'background' }));
  clock.advanceTime(minuteCount * 60_000);
  await act(async () => appState.setState({ status: 'active' }));
}

it('keeps the tab after five minutes in the background', async () => {
  await leaveApp(await openAccountTab(), 5);
  expect(screen.getByLabelText('Account')).toBeSelected();
});

it('closes a pushed screen and opens Measurement after a longer absence', async () => {
  const context = await openAccountTab();
  fireEvent.press(await screen.findByText('Settings'));
  await leaveApp(context, 6);
  expect(screen.getByLabelText('Measurement')).toBeSelected();
});

it('keeps a form with unsaved changes open', async () => {
  const context = await openAccountTab();
  fireEvent.press(await screen.findByText('Add a member'));
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Maya');
  await leaveApp(context, 6);
  expect(screen.getByDisplayValue('Maya')).toBeOnTheScreen();
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
