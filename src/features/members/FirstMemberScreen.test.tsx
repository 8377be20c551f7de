import { screen, userEvent } from '@testing-library/react-native';

import { renderWithServices } from '@testing/renderScreen';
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

it('converts an entered height to feet and inches', async () => {
  await userEvent.paste(await screen.findByLabelText('Height'), '178');
  await userEvent.press(screen.getByLabelText('Pounds'));
  expect(await screen.findByLabelText('Height, inches')).toHaveDisplayValue('10');
});
