import { detectFeetAndInches, formatHeightInput, parseHeightInput } from './heightInput';

describe('parseHeightInput', () => {
  it.each([
    ['5', '9', 175.3],
    ['6', '', 182.9],
    ['5', '9,5', 176.5],
  ])('converts %s ft %s in to %s cm', (amount, inches, expectedCm) => {
    expect(parseHeightInput({ amount, inches }, 'lb')).toEqual({ value: expectedCm });
  });

  it.each([
    ['', '', 'Enter 3 ft to 7 ft 6 in'],
    ['7', '7', 'Enter 3 ft to 7 ft 6 in'],
    ['5.9', '', 'Enter whole feet, then inches'],
    ['5', '12', 'Enter fewer than 12 inches'],
  ])('rejects %j ft %j in', (amount, inches, error) => {
    expect(parseHeightInput({ amount, inches }, 'st')).toEqual({ value: null, error });
  });

  it.each([90, 178, 230])('keeps an untouched height of %s cm', (heightCm) => {
    expect(parseHeightInput(formatHeightInput(heightCm, 'lb'), 'lb', heightCm).value).toBe(
      heightCm,
    );
  });
});

describe('detectFeetAndInches', () => {
  it.each(["5'9", '5’9”', '5.9', '5,9', '5 9', '5 ft 9 in'])('detects %j', (text) => {
    expect(detectFeetAndInches(text)).toEqual({ amount: '5', inches: '9' });
  });

  it.each(['', '1', '9', '17', '59', '178', '1.78', '5.12'])('ignores %j', (text) => {
    expect(detectFeetAndInches(text)).toBeNull();
  });
});
