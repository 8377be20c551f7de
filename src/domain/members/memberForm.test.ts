import { TEST_PROFILE } from '@testing/testContext';

import { getMemberValues, getNewMemberValues, parseMemberForm } from './memberForm';
import { parseIsoDate } from '../time/localTime';

function parseValues(values) {
  const options = { massUnit: 'kg', today: parseIsoDate('2027-01-08'), original: null };
  return parseMemberForm({ ...getMemberValues(TEST_PROFILE, 'kg'), ...values }, options);
}

describe('parseMemberForm', () => {
  it('returns the profile that filled the form', () => {
    expect(parseValues({}).profile).toEqual(TEST_PROFILE);
  });

  it('removes extra spaces from the name', () => {
    expect(parseValues({ name: ' Mary  Ann ' }).profile.name).toBe('Mary Ann');
  });

  it.each([
    ['name', '  ', 'Enter a name'],
    ['name', 'x'.repeat(31), 'Use 30 characters or fewer'],
    ['sex', null, 'Choose one'],
    ['birthDate', null, 'Choose a date'],
    ['birthDate', '2027-01-09', 'That date is in the future'],
    ['birthDate', '0087-05-14', 'Check the year'],
    ['height', '1.78', 'Enter 90 to 230 cm'],
    ['height', '231', 'Enter 90 to 230 cm'],
    ['targetWeight', { amount: '4', pounds: '' }, 'Enter 5 to 250 kg'],
  ])('rejects %s=%j', (name, value, message) => {
    expect(parseValues({ [name]: value })).toMatchObject({
      profile: null,
      errors: { [name]: message },
    });
  });
});

describe('getNewMemberValues', () => {
  it('shares the first member with friends', () => {
    expect(getNewMemberValues([]).sharedWithFriends).toBe(true);
  });

  it('keeps a later member private', () => {
    expect(getNewMemberValues([TEST_PROFILE]).sharedWithFriends).toBe(false);
  });

  it('selects an unused colour', () => {
    expect(getNewMemberValues([{ colour: 'blue' }, { colour: 'amber' }]).colour).toBe('pink');
  });
});
