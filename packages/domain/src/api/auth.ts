import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema, idSchema, instantSchema } from '../fields';
import { MAX_DISPLAY_NAME_LENGTH, MAX_EMAIL_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits';

/** Accepts any script. Excludes the characters that delimit addresses in a mail header. */
const EMAIL_PATTERN = /^[^\s@<>(),;:"\\[\]]+@[^\s@<>(),;:"\\[\].]+(\.[^\s@<>(),;:"\\[\].]+)+$/;

export const emailSchema = createTextSchema(MAX_EMAIL_LENGTH)
  .toLowerCase()
  .regex(EMAIL_PATTERN, 'Enter an e-mail address, like name@example.com.');

const passwordSchema = z
  .string()
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const newPasswordSchema = passwordSchema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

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

export const AUTH_CODE_LENGTH = 6;
export const AUTH_CODE_LIFETIME_MINUTES = 15;

/** Accepts a code as people paste or type it: with spaces, a hyphen or full-width digits. */
const authCodeSchema = z
  .string()
  .overwrite((code) => code.normalize('NFKC').replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${AUTH_CODE_LENGTH}}$`), `Enter the ${AUTH_CODE_LENGTH}-digit code from the e-mail.`);

export const codePurposeSchema = z.enum(['sign_in', 'verify_email', 'reset_password']);

export const codeRequestSchema = z.object({ email: emailSchema });

const deviceSessionSchema = z.object({
  refresh_token: refreshRequestSchema.shape.refresh_token
    .optional()
    .describe('Always send it if the device is signed in: it lets an unverified account keep its password.'),
});

export const redeemCodeRequestSchema = deviceSessionSchema.extend({ email: emailSchema, code: authCodeSchema });
export const redeemLinkRequestSchema = deviceSessionSchema.extend({ token: z.string().min(1).max(256) });

export const redemptionSchema = sessionSchema.extend({
  purpose: codePurposeSchema,
  is_new_user: z.boolean().describe('The account was just created, with a provisional name: ask for the real one.'),
  needs_new_password: z
    .boolean()
    .describe('After a reset, or after the password of an unverified account was removed.'),
});

export const updateAccountRequestSchema = z.object({ display_name: displayNameSchema });

export const identityConfirmationSchema = z.object({
  current_password: passwordSchema
    .optional()
    .describe('Not needed if the account has none, or within 30 minutes of redeeming a code or a link.'),
});

export const changePasswordRequestSchema = identityConfirmationSchema.extend({ new_password: newPasswordSchema });

export type CodePurpose = z.infer<typeof codePurposeSchema>;
export type Redemption = z.infer<typeof redemptionSchema>;
export type ChangePasswordRequest = z.infer<typeof changePasswordRequestSchema>;
export type User = z.infer<typeof userSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignUpRequest = z.infer<typeof signUpRequestSchema>;
export type SignInRequest = z.infer<typeof signInRequestSchema>;
