import { encodeManufacturerData } from '@dev/scale/frameEncoder';

import { formatDeviceModel, isSupportedScale } from './advertisement';

it.each([1, 2, 12])('accepts the ESF-551 with model code %i', (modelCode) => {
  expect(isSupportedScale(encodeManufacturerData(modelCode))).toBe(true);
});

it.each([
  ['EFS-A591S', 5],
  ['EFS-C651', 136],
  ['kitchen scale', 0x0201],
])('rejects the %s', (_model, modelCode) => {
  expect(isSupportedScale(encodeManufacturerData(modelCode))).toBe(false);
});

it('rejects another company identifier', () => {
  expect(isSupportedScale(encodeManufacturerData(2, 0xffff))).toBe(false);
});

it.each([0, 10])('rejects manufacturer data of %i bytes', (byteCount) => {
  expect(isSupportedScale(encodeManufacturerData(2).subarray(0, byteCount))).toBe(false);
});

it.each([
  [136, 'Etekcity Smart Fitness Scale', 'Etekcity EFS-C651'],
  [77, 'Etekcity Smart Fitness Scale', 'Etekcity Smart Fitness Scale (model 77)'],
  [77, null, 'Etekcity device (model 77)'],
])('formats modelCode=%i with name=%s as %p', (modelCode, name, expected) => {
  expect(formatDeviceModel({ modelCode, name })).toBe(expected);
});
