import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, screen } from '@testing-library/react-native';

import { UnsavedChangesGuard } from '@/components/ui/UnsavedChangesGuard';
import { renderWithServices } from '@testing/renderScreen';
import { createTestContext } from '@testing/testContext';

import { useReturnToMeasurement } from './useReturnToMeasurement';

const Stack = createNativeStackNavigator();

function Tabs() {
  useReturnToMeasurement();
  return null;
}

function Form({ route }) {
  return <UnsavedChangesGuard hasChanges={route.params.hasChanges} isFinished={false} />;
}

/** Leaves the app on a form for `minuteCount` minutes, and returns the route that it then shows. */
async function getRouteAfterAbsence({ minuteCount, hasChanges = false }) {
  const context = await createTestContext();
  const navigationRef = createNavigationContainerRef();
  const routes = [{ name: 'Tabs' }, { name: 'Form', params: { hasChanges } }];
  await renderWithServices(
    context,
    <NavigationContainer ref={navigationRef} initialState={{ routes }}>
      <Stack.Navigator>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Form" component={Form} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await act(async () => context.appState.setState({ status: 'background' }));
  context.clock.advanceTime(minuteCount * 60_000);
  await act(async () => context.appState.setState({ status: 'active' }));
  return navigationRef.getCurrentRoute();
}

it('keeps the screen after five minutes in the background', async () => {
  expect(await getRouteAfterAbsence({ minuteCount: 5 })).toMatchObject({ name: 'Form' });
});

it('opens Measurement after a longer absence', async () => {
  expect(await getRouteAfterAbsence({ minuteCount: 6 })).toMatchObject({
    name: 'Tabs',
    params: { screen: 'Measurement' },
  });
});

it('keeps a form with unsaved changes open, without a question', async () => {
  expect(await getRouteAfterAbsence({ minuteCount: 6, hasChanges: true })).toMatchObject({
    name: 'Form',
  });
  expect(screen.queryByText('Discard changes?')).toBeNull();
});
