import { codeSchema, newCredentialsSchema, signInSchema } from '../../src/accounts/rules';

const VALID = { email: 'uxia@camiño.gal', password: 'ultreia-et-suseia' };

it('trims and lower-cases the address', () => {
  const { value } = signInSchema.validate({ ...VALID, email: ' Uxia@Example.com ' });
  expect(value.email).toBe('uxia@example.com');
});

it.each([
  [{}, undefined],
  [{ email: '' }, 'emailInvalid'],
  [{ email: 'uxia@example' }, 'emailInvalid'],
  [{ password: '' }, 'passwordTooShort'],
  [{ password: '🐚🐚🐚🐚' }, 'passwordTooShort'],
  [{ password: 'ñ'.repeat(36) }, undefined],
  [{ password: 'ñ'.repeat(37) }, 'passwordTooLong'],
  [{ password: '🐚'.repeat(19) }, 'passwordTooLong'],
])('validates new credentials with %j as %s', (fields, expectedError) => {
  expect(newCredentialsSchema.validate({ ...VALID, ...fields }).error?.message).toBe(expectedError);
});

it('accepts a pasted code with spaces', () => {
  expect(codeSchema.validate({ code: ' 123 456 ' })).toEqual({ value: { code: '123456' } });
});
