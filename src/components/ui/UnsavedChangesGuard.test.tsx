import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '@testing/renderScreen';
import { addMember, createTestContext } from '@testing/testContext';

import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { UnsavedChangesGuard } from './UnsavedChangesGuard';

function FormScreen({ navigation, route }) {
  return (
    <Screen header={<ScreenHeader title="Form" onBack={navigation.goBack} />}>
      <UnsavedChangesGuard hasChanges={route.params.hasChanges} isFinished={false} />
    </Screen>
  );
}

async function pressBack({ hasChanges }) {
  const context = await createTestContext();
  await addMember(context);
  const form = await renderScreen(context, FormScreen, { hasChanges });
  await userEvent.press(screen.getByRole('button', { name: 'Back' }));
  return form;
}

it('closes an unchanged form at once', async () => {
  const form = await pressBack({ hasChanges: false });
  expect(form.isClosed()).toBe(true);
});

it('keeps a changed form open when the user cancels', async () => {
  const form = await pressBack({ hasChanges: true });
  await userEvent.press(screen.getByRole('button', { name: 'Keep editing' }));
  expect(form.isClosed()).toBe(false);
});

it('closes a changed form when the user discards it', async () => {
  const form = await pressBack({ hasChanges: true });
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(form.isClosed()).toBe(true);
});
