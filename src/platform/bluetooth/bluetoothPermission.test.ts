import { createAndroidBluetoothPermission } from './bluetoothPermission';

it.each([
  [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  [30, ['android.permission.ACCESS_FINE_LOCATION']],
])('at API level %i requests %j', async (apiLevel, expected) => {
  const library = { requestMultiple: jest.fn() };
  await createAndroidBluetoothPermission(library, apiLevel).request();
  expect(library.requestMultiple).toHaveBeenCalledWith(expected);
});

it('is not granted while one of the permissions is missing', async () => {
  const library = { check: async (permission) => permission.endsWith('SCAN') };
  expect(await createAndroidBluetoothPermission(library, 34).isGranted()).toBe(false);
});
