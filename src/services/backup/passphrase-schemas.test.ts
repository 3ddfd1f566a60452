import { backupFormSchema } from './passphrase-schemas';

const VALID_FORM = { isProtected: true, passphrase: 'lake camp', confirmation: 'lake camp', hint: '' };

test.each([
  ['passphrase', 'required', { passphrase: '', confirmation: '' }],
  ['passphrase', 'tooShort', { passphrase: '1234567', confirmation: '1234567' }],
  ['passphrase', 'tooShort', { passphrase: '🏕️🏕️🏕️', confirmation: '🏕️🏕️🏕️' }],
  ['confirmation', 'required', { confirmation: '' }],
  ['confirmation', 'mismatch', { confirmation: 'lake camp ' }],
  ['hint', 'containsPassphrase', { hint: 'It is Lake Camp' }],
  ['hint', 'tooLong', { hint: 'a'.repeat(101) }],
])('reports %s as %s for %j', (fieldName, message, patch) => {
  const { error } = backupFormSchema.safeParse({ ...VALID_FORM, ...patch });

  expect(error.issues[0]).toMatchObject({ path: [fieldName], message });
});

test('keeps the spaces around a passphrase', () => {
  const { protection } = backupFormSchema.parse({
    ...VALID_FORM,
    passphrase: ' lake camp ',
    confirmation: ' lake camp ',
  });

  expect(protection.passphrase).toBe(' lake camp ');
});

test('ignores the fields when the passphrase is off', () => {
  expect(backupFormSchema.parse({ ...VALID_FORM, isProtected: false, confirmation: 'x' })).toEqual({
    protection: null,
  });
});
