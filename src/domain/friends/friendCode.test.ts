import { formatFriendCode, formatInvitation, friendCodeSchema } from './friendCode';

function getError(text: string): string | undefined {
  return friendCodeSchema.safeParse(text).error?.issues[0]?.message;
}

it.each([' k7qm 4Xhd\n', 'K7QM-4XHD', formatInvitation('K7QM4XHD')])('parses %j', (text) => {
  expect(friendCodeSchema.parse(text)).toBe('K7QM4XHD');
});

it.each(['', 'K7QM4XH', 'K7QM4XHDD', 'K7QM/XHD'])('rejects the format of "%s"', (text) => {
  expect(getError(text)).toBe('A code has 8 letters and digits');
});

it.each(['0', 'o', '1', 'I', 'l'])('rejects the ambiguous character %s', (character) => {
  expect(getError(`K7QM4XH${character}`)).toBe('Codes never contain 0, O, 1, I or L');
});

it('formats a code as two groups of four', () => {
  expect(formatFriendCode('K7QM4XHD')).toBe('K7QM 4XHD');
});
