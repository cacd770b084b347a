import { inviteCodeSchema } from './schemas';

test.each([
  'abcde12345',
  ' ABCDE-12345. ',
  'ＡBCDE 12345',
  'https://api.tercet.test/invites/ABCDE12345',
])('reads the invite code in %j', (inviteCode) => {
  expect(inviteCodeSchema.parse({ inviteCode })).toEqual({ inviteCode: 'ABCDE12345' });
});

test('refuses an incomplete invite code', () => {
  const { error } = inviteCodeSchema.safeParse({ inviteCode: 'ABCDE' });

  expect(error.issues[0].message).toBe('Enter the 10 letters and digits from the e-mail');
});
