import * as v from 'valibot';

import { emailSchema } from '@/lib/forms/fields';

export const CODE_LENGTH = 6;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const signInSchema = v.object({
  email: emailSchema,
  password: v.pipe(v.string(), v.nonEmpty('Enter your password.')),
});

export const changePasswordSchema = v.pipe(
  v.object({
    currentPassword: v.pipe(v.string(), v.nonEmpty('Enter your current password.')),
    newPassword: v.pipe(
      v.string(),
      v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
      v.maxLength(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`),
    ),
    repeatedPassword: v.string(),
  }),
  v.forward(
    v.check(
      (values) => values.newPassword !== values.currentPassword,
      'Choose a password that differs from your current one.',
    ),
    ['newPassword'],
  ),
  v.forward(
    v.check(
      (values) => values.repeatedPassword === values.newPassword,
      'This does not match your new password.',
    ),
    ['repeatedPassword'],
  ),
);
