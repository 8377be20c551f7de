import { screen } from '@testing-library/react-native';

import { renderWithServices } from '@testing/renderScreen';
import { createTestContext } from '@testing/testContext';

function BrokenScreen() {
  throw new Error('Simulated render error');
}

it('offers to try again after a render error', async () => {
  // React reports every error that a boundary catches.
  jest.mocked(console.error).mockImplementationOnce(() => jest.mocked(console.error).mockClear());
  const context = await createTestContext();
  await renderWithServices(context, <BrokenScreen />);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(context.loggedErrors.splice(0)).toEqual([new Error('Simulated render error')]);
});
