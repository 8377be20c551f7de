import type { Permission, PermissionsAndroid } from 'react-native';

export interface BluetoothPermission {
  request(): Promise<void>;
  isGranted(): Promise<boolean>;
}

const ANDROID_12_API_LEVEL = 31;

/** iOS prompts when the manager is created, and reports a refusal as the `Unauthorized` state. */
export const IOS_BLUETOOTH_PERMISSION: BluetoothPermission = {
  request: () => Promise.resolve(),
  isGranted: () => Promise.resolve(true),
};

/** On Android the Bluetooth library neither requests the permissions nor reports a refusal. */
export function createAndroidBluetoothPermission(
  library: typeof PermissionsAndroid,
  apiLevel: number,
): BluetoothPermission {
  const permissions: Permission[] =
    apiLevel >= ANDROID_12_API_LEVEL
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  return {
    async request() {
      await library.requestMultiple(permissions);
    },
    async isGranted() {
      const results = await Promise.all(permissions.map((permission) => library.check(permission)));
      return results.every(Boolean);
    },
  };
}
