import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../fields';
import { MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';

/** Accepts any script. Excludes the characters that delimit addresses in a mail header. */
const EMAIL_PATTERN = /^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Enter an e-mail address, like name@example.com.');

export const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const displayNameSchema = createRequiredTextSchema(MAX_DISPLAY_NAME_LENGTH, 'Enter your name.');

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  display_name: z.string(),
  email_verified: z.boolean(),
  has_password: z.boolean(),
  created_at: instantSchema,
});

export const signUpRequestSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  display_name: displayNameSchema,
});
export const signInRequestSchema = z.object({ email: emailSchema, password: passwordSchema });
export const refreshRequestSchema = z.object({ refresh_token: z.string().min(1).max(256) });
export const sessionSchema = z.object({ access_token: z.string(), refresh_token: z.string(), user: userSchema });

export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
