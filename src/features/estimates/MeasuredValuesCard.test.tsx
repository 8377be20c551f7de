import { screen } from '@testing-library/react-native';

import { renderWithServices } from '@testing/renderScreen';
import { addMember, addScaleReading, createTestContext } from '@testing/testContext';

import { MeasuredValuesCard } from './MeasuredValuesCard';

async function renderCard(profile) {
  const context = await createTestContext();
  const member = await addMember(context, profile);
  const reading = await addScaleReading(context, member, { weightKg: 72.55, impedanceOhm: 531 });
  await renderWithServices(context, <MeasuredValuesCard reading={reading} />);
  return screen.findByTestId('measured-values');
}

// https://github.com/oliexdev/openScale/issues/1241
it('shows the scale’s second decimal and the impedance', async () => {
  expect(await renderCard()).toHaveTextContent(/72\.55kg.*531Ω/);
});

it('names the formula that the reading used', async () => {
  expect(await renderCard({ formula: 'jebb' })).toHaveTextContent(/Research/);
});
