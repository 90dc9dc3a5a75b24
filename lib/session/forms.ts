import * as z from 'zod/mini';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const signInSchema = z.object({
  email: z.pipe(
    z.string().check(z.trim(), z.minLength(1, 'Enter your e-mail address.')),
    z.email('This does not look like an e-mail address.'),
  ),
  password: z.string().check(z.minLength(1, 'Enter your password.')),
});

export const changePasswordSchema = z
  .object({
    currentPassword: z.string().check(z.minLength(1, 'Enter your current password.')),
    newPassword: z
      .string()
      .check(
        z.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
        z.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
      ),
    repeatedPassword: z.string(),
  })
  .check(
    z.refine((values) => values.newPassword !== values.currentPassword, {
      path: ['newPassword'],
      error: 'Choose a password that differs from your current one.',
    }),
    z.refine((values) => values.repeatedPassword === values.newPassword, {
      path: ['repeatedPassword'],
      error: 'This does not match your new password.',
    }),
  );
