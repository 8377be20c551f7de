import { TEST_PROFILE } from '@testing/testContext';

import {
  convertQuantities,
  getMemberValues,
  getNameError,
  getNewMemberDefaults,
  parseMemberForm,
} from './memberForm';
import { parseIsoDate } from '../time/localTime';

function parseValues(values) {
  const initialValues = getMemberValues(TEST_PROFILE, 'kg');
  return parseMemberForm({ ...initialValues, ...values }, TEST_PROFILE, parseIsoDate('2027-01-08'));
}

describe('parseMemberForm', () => {
  it('returns the profile that filled the form', () => {
    expect(parseValues({}).fields).toEqual({ ...TEST_PROFILE, hidesNumbers: false });
  });

  it('removes extra spaces from the name', () => {
    expect(parseValues({ name: ' Mary  Ann ' }).fields.name).toBe('Mary Ann');
  });

  it.each([
    ['name', '  ', 'Enter a name'],
    ['name', 'x'.repeat(31), 'Use 30 characters or fewer'],
    ['sex', null, 'Choose one'],
    ['birthDate', null, 'Choose a date'],
    ['birthDate', '2027-01-09', 'That date is in the future'],
    ['birthDate', '0087-05-14', 'Check the year'],
    ['height', { amount: '1.78' }, 'Enter 90 to 230 cm'],
    ['height', { amount: '231' }, 'Enter 90 to 230 cm'],
    ['targetWeight', { amount: '4', pounds: '' }, 'Enter 5 to 250 kg'],
  ])('rejects %s=%j', (name, value, message) => {
    expect(parseValues({ [name]: value })).toMatchObject({
      fields: null,
      errors: { [name]: message },
    });
  });
});

it('converts the height and the target to another unit', () => {
  const profile = { ...TEST_PROFILE, targetWeightKg: 73 };
  expect(convertQuantities(getMemberValues(profile, 'kg'), profile, 'lb')).toEqual({
    height: { amount: '5', inches: '10' },
    targetWeight: { amount: '160.9', pounds: '' },
  });
});

it('rejects a name with a line break', () => {
  expect(getNameError('Sam\nMaya')).toBe('Keep the name on one line');
});

describe('getNewMemberDefaults', () => {
  it('shares the first member with friends', () => {
    expect(getNewMemberDefaults([]).sharedWithFriends).toBe(true);
  });

  it('keeps a later member private', () => {
    expect(getNewMemberDefaults([TEST_PROFILE]).sharedWithFriends).toBe(false);
  });

  it('selects an unused color', () => {
    expect(getNewMemberDefaults([{ colour: 'blue' }, { colour: 'amber' }]).colour).toBe('pink');
  });
});
