import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { Storage } from 'expo-sqlite/kv-store';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import { AUTH_PERSISTENCE, createNativePlatform } from '@/platform/nativePlatform';
import { createSession } from '@/services/auth/session';

import { connectToEmulators } from '../emulators';
import { ControlPanel } from '../panel/ControlPanel';
import { ControlSwitch } from '../panel/ControlSwitch';
import { ScaleControls } from '../panel/ScaleControls';
import { ScaleSimulator } from '../scale/ScaleSimulator';

const SIMULATOR_KEY = 'isScaleSimulated';
const isScaleSimulated = Storage.getItemSync(SIMULATOR_KEY) === 'true';

// The emulators run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
const nativePlatform = createNativePlatform(
  connectToEmulators({ persistence: AUTH_PERSISTENCE, host }),
);
const simulator = new ScaleSimulator();
const platform = isScaleSimulated ? { ...nativePlatform, bluetooth: simulator } : nativePlatform;
const session = createSession(platform);

function setScaleSimulated(isSimulated: boolean): void {
  Storage.setItemSync(SIMULATOR_KEY, String(isSimulated));
  void reloadAppAsync();
}

/** The phone's own capabilities, real Bluetooth included, with the Firebase emulators. */
export default function PhoneApp(): ReactElement {
  return (
    <SafeAreaProvider>
      <App platform={platform} session={session} />
      <ControlPanel platform={platform} isCollapsed>
        <ControlSwitch
          label="Simulate the scale"
          isOn={isScaleSimulated}
          onChange={setScaleSimulated}
        />
        {isScaleSimulated && <ScaleControls scale={simulator} />}
      </ControlPanel>
    </SafeAreaProvider>
  );
}
