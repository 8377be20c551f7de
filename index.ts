import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import { createElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { z } from 'zod/v3';

import { App } from '@/App';
import { createFirebaseClients } from '@/platform/firebase';
import { AUTH_PERSISTENCE, createNativePlatform } from '@/platform/nativePlatform';
import { createSession } from '@/services/auth/session';

const requiredVariable = z
  .string({ message: 'Set its EXPO_PUBLIC_FIREBASE_* variable; see .env.example' })
  .min(1);

const firebaseOptions = z.record(z.string(), requiredVariable).parse({
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
});

const platform = createNativePlatform(createFirebaseClients(firebaseOptions, AUTH_PERSISTENCE));
const app = createElement(App, { platform, session: createSession(platform) });

void SplashScreen.preventAutoHideAsync();
registerRootComponent(() =>
  createElement(SafeAreaProvider, { initialMetrics: initialWindowMetrics }, app),
);
