import { inviteCodeSchema } from './inviteCode';

test.each([' k7mp-4x ', 'K7M P4X', 'Ｋ７ＭＰー４Ｘ', 'k7mp–4x\n'])(
  'reads %j as K7MP4X',
  text => {
    expect(inviteCodeSchema.parse(text)).toBe('K7MP4X');
  },
);

test.each(['', 'K7MP4', 'K7MP4XX', '------'])('refuses %j', text => {
  expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe(
    'codeInvalid',
  );
});
