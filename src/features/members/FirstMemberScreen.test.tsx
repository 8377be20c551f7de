import { screen, userEvent } from '@testing-library/react-native';

import { listMembers } from '@/db/memberQueries';
import { renderWithServices } from '@testing/renderScreen';
import { pressEnabledButton } from '@testing/scaleScreen';
import { createTestContext } from '@testing/testContext';

import { FirstMemberScreen } from './FirstMemberScreen';

let context;

beforeEach(async () => {
  context = await createTestContext();
  await renderWithServices(context, <FirstMemberScreen />);
});

it('stores the chosen units', async () => {
  await userEvent.press(await screen.findByLabelText('Stones'));
  expect(context.settings.getState().massUnit).toBe('st');
});

it('adds one member on a double tap', async () => {
  await userEvent.paste(await screen.findByLabelText('Name'), 'Sam');
  await userEvent.press(screen.getByText('Male'));
  await pressEnabledButton('Birth date: not set');
  await pressEnabledButton('Done');
  await userEvent.paste(screen.getByLabelText('Height'), '178');
  await pressEnabledButton('Continue');
  await pressEnabledButton('Continue');
  expect(await context.database.read(listMembers)).toHaveLength(1);
});

it('converts an entered height to feet and inches', async () => {
  await userEvent.paste(await screen.findByLabelText('Height'), '178');
  await userEvent.press(screen.getByLabelText('Pounds'));
  expect(await screen.findByLabelText('Height, inches')).toHaveDisplayValue('10');
});
