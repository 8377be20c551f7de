import { encodeManufacturerData } from '@dev/scale/frameEncoder';

import { discoverScales } from './scaleDiscovery';

const ESF_551 = {
  deviceId: 'a',
  name: null,
  manufacturerData: encodeManufacturerData(2),
  rssi: -60,
};

function listScales(...advertisements) {
  const bluetooth = { watchState: (onState) => onState('ready') };
  const scanner = { scan: (onAdvertisement) => advertisements.forEach(onAdvertisement) };
  const onScales = jest.fn();
  discoverScales(bluetooth, scanner, { onScales, onStatus: jest.fn() });
  return onScales.mock.lastCall?.[0] ?? [];
}

it('lists the strongest signal first', () => {
  expect(listScales(ESF_551, { ...ESF_551, deviceId: 'b', rssi: -40 })).toMatchObject([
    { id: 'b' },
    { id: 'a' },
  ]);
});

it('merges the name from a separate packet', () => {
  const namePacket = {
    ...ESF_551,
    name: 'Etekcity Smart Fitness Scale',
    manufacturerData: new Uint8Array(),
  };
  expect(listScales(ESF_551, namePacket)).toMatchObject([{ name: namePacket.name }]);
});

it('omits another model with the same name', () => {
  expect(
    listScales({
      ...ESF_551,
      name: 'Etekcity Smart Fitness Scale',
      manufacturerData: encodeManufacturerData(136),
    }),
  ).toEqual([]);
});
