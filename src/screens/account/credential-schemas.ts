import { z } from 'zod';

/** The server also refuses common passwords and ones that resemble the email. */
const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .pipe(
    z.email({ pattern: z.regexes.unicodeEmail, error: 'Enter an email like you@example.com.' }),
  );

const newPasswordSchema = z
  .string()
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters`;

export const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpSchema = z.object({ email: emailSchema, password: newPasswordSchema });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/[\s-]/g, ''))
    .min(1, 'Enter the code from the email.'),
  password: newPasswordSchema,
});
