import { groupByPerson, suggestMember } from './people';

const SAM = { name: 'Sam', heightCm: 178 };
const MAYA = { name: 'Maya', heightCm: 166 };
const SECOND_SAM = { name: 'Sam', heightCm: 178 };
const HOUSEHOLD = { members: [SAM, MAYA, SECOND_SAM], selectedMember: SAM };

it('groups rows by name, whatever their height', () => {
  const rows = [120, 124].map((heightCm) => ({ personName: 'Leo', heightCm }));
  expect(groupByPerson(rows)).toMatchObject([{ personName: 'Leo', rows }]);
});

it('groups rows without a name by height', () => {
  const rows = [178, 124, 178].map((heightCm) => ({ personName: null, heightCm }));
  expect(groupByPerson(rows).map((person) => person.rows.length)).toEqual([2, 1]);
});

it.each([
  ['the member with that name in any case', { personName: 'MAYA' }, MAYA],
  ['the second member of a repeated name', { personName: 'Sam (2)' }, SECOND_SAM],
  ['the only member of that height', { personName: null, heightCm: 166 }, MAYA],
  ['no one when two members have that height', { personName: null, heightCm: 178 }, null],
  ['no one for an unknown name', { personName: 'Jonas' }, null],
])('suggests %s', (_, person, expected) => {
  expect(suggestMember(person, 2, HOUSEHOLD)).toBe(expected);
});

describe('the only person in a file', () => {
  it('is the selected member when the file has no name', () => {
    expect(suggestMember({ personName: null }, 1, HOUSEHOLD)).toBe(SAM);
  });

  it('is no one when the name differs from that of the only member', () => {
    expect(suggestMember({ personName: 'Jonas' }, 1, { ...HOUSEHOLD, members: [SAM] })).toBeNull();
  });

  it('is no one when the name matches none of several members', () => {
    expect(suggestMember({ personName: 'Jonas' }, 1, HOUSEHOLD)).toBeNull();
  });
});
