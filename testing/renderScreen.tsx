import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { cleanup, render, waitFor } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { HouseholdGuard } from '@/features/members';
import { PlatformContext } from '@/hooks/usePlatform';
import { AccountProviders } from '@/navigation/AccountProviders';
import { type AccountServices, startAccountServices } from '@/services/accountServices';

import type { TestContext } from './testContext';
import type { TestPlatform } from './testPlatform';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

const Stack = createNativeStackNavigator();
const openServices: AccountServices[] = [];
const renderedPlatforms: TestPlatform[] = [];

afterEach(async () => {
  cleanup();
  await Promise.all(openServices.splice(0).map((services) => services.close()));
  // A test that expects an error removes it: `expect(context.loggedErrors.splice(0)).toEqual(…)`.
  expect(renderedPlatforms.splice(0).flatMap(({ loggedErrors }) => loggedErrors)).toEqual([]);
});

/** Renders `element` on a signed-out phone. */
export function renderOnPhone(platform: TestPlatform, element: ReactElement): void {
  renderedPlatforms.push(platform);
  render(
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <PlatformContext value={platform}>{element}</PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
}

/** Starts the account's services offline and renders `element` without a navigator. */
export async function renderWithServices(
  context: TestContext,
  element: ReactElement,
): Promise<AccountServices> {
  context.network.setState({ isOnline: false });
  const services = await startAccountServices(context);
  openServices.push(services);
  renderOnPhone(context, <AccountProviders services={services}>{element}</AccountProviders>);
  return services;
}

interface RenderedScreen {
  services: AccountServices;
  /** The routes that the screen tried to open. */
  openedRoutes: Pick<Route<string>, 'name' | 'params'>[];
  /** Returns whether the screen has navigated back. */
  isClosed(): boolean;
}

function PreviousScreen(): null {
  return null;
}

/** Renders one screen with its route `params`. The account in `context` needs a member. */
export async function renderScreen<Props>(
  context: TestContext,
  component: ComponentType<Props>,
  params?: object,
): Promise<RenderedScreen> {
  const navigationRef = createNavigationContainerRef<ParamListBase>();
  const openedRoutes: RenderedScreen['openedRoutes'] = [];
  const services = await renderWithServices(
    context,
    <HouseholdGuard>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Previous' }, { name: 'Subject', params }] }}
        onUnhandledAction={({ payload }) => openedRoutes.push(payload as Route<string>)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="Subject" component={component as ComponentType} />
        </Stack.Navigator>
      </NavigationContainer>
    </HouseholdGuard>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return {
    services,
    openedRoutes,
    isClosed: () => navigationRef.getCurrentRoute()?.name === 'Previous',
  };
}
