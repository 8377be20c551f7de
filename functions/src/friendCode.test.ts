import { friendCodeSchema, generateFriendCode } from './friendCode';
import { friendCodeSchema as appCodeSchema } from '../../src/domain/friends/friendCode';

it('generates eight characters without 0, O, 1, I and L', () => {
  const codes = Array.from({ length: 500 }, generateFriendCode);

  expect(codes.filter((code) => !/^[2-9A-HJKMNP-Z]{8}$/.test(code))).toEqual([]);
});

it('accepts the same characters as the app', () => {
  const codes = Array.from({ length: 128 }, (_, index) => String.fromCharCode(index).repeat(8));

  expect(codes.map((code) => friendCodeSchema.safeParse(code).data)).toEqual(
    codes.map((code) => appCodeSchema.safeParse(code).data),
  );
});
