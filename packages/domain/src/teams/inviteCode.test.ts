import fc from 'fast-check';
import {
  formatInviteCode,
  generateInviteCode,
  INVITE_CODE_ALPHABET,
  inviteCodeSchema,
} from './inviteCode';

test('the alphabet has no look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[0O1IL2Z5S8BUV]/);
});

test('draws each of the 8 characters from the whole alphabet', () => {
  expect(generateInviteCode((length) => length - 1)).toBe('YYYYYYYY');
});

test.each(['acde-3467', ' ACDE 3467\n', 'ACDE–3467', '\u200eAcDe\u00a03467', 'ＡＣＤＥ３４６７'])(
  'reads %j as ACDE3467',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('ACDE3467');
  },
);

test('reads the code from a pasted invitation', () => {
  const invitation = 'Join “Friday” on Hitherto: hitherto://join?code=ACDE-3467\n\nOr open Teams';
  expect(inviteCodeSchema.parse(invitation)).toBe('ACDE3467');
});

test.each(['', 'ACDE346', 'ACDE34679', 'ACDE/346'])('refuses %j and names the format', (text) => {
  expect(inviteCodeSchema.safeParse(text).error.issues[0].message).toBe(
    'An invite code has 8 letters and numbers.',
  );
});

test('parses every formatted code back to the generated code', () => {
  fc.assert(
    fc.property(fc.infiniteStream(fc.nat()), (numbers) => {
      const inviteCode = generateInviteCode((length) => numbers.next().value % length);
      expect(inviteCodeSchema.parse(formatInviteCode(inviteCode).toLowerCase())).toBe(inviteCode);
    }),
    {seed: 1},
  );
});
