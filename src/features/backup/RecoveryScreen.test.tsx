import { fireEvent, screen } from '@testing-library/react-native';

import { AppShell } from '@/navigation/AppShell';
import { renderOnPhone } from '@testing/renderScreen';
import { createTestPlatform } from '@testing/testPlatform';

import { RecoveryScreen } from './RecoveryScreen';

function renderRecovery(isDatabaseDamaged: boolean): void {
  renderOnPhone(
    createTestPlatform(),
    <AppShell appearance="light" themeColour="teal">
      <RecoveryScreen
        isDatabaseDamaged={isDatabaseDamaged}
        onRetry={jest.fn()}
        onRestore={jest.fn()}
      />
    </AppShell>,
  );
}

it.each([
  [true, ['Restore from backup', 'Try again', 'Sign out']],
  [false, ['Try again', 'Sign out']],
])('with isDatabaseDamaged=%p offers %j', (isDatabaseDamaged, expected) => {
  renderRecovery(isDatabaseDamaged);
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(
    expected,
  );
});

it('confirms a sign-out without the database', () => {
  renderRecovery(true);
  fireEvent.press(screen.getByLabelText('Sign out'));
  expect(screen.getByText(/^Anything that isn’t backed up stays/)).toBeOnTheScreen();
});
