import { NativeModules } from 'react-native';

import { FakeBlePlxModule } from './FakeBlePlxModule';

// react-native-ble-plx reads its native module when it is imported.
NativeModules.BlePlx = new FakeBlePlxModule();

// The date picker throws on import without its Android modules. No test calls them.
for (const name of [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCTimePicker',
]) {
  NativeModules[name] = {};
}
