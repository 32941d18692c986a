import { z } from 'zod';
import { definePreference } from '../../sync/preferences';

/** What the app still has to ask after a sign-in by e-mail. */
export const ACCOUNT_PROMPTS_PREFERENCE = definePreference(
  'account-prompts',
  z.object({ needsName: z.boolean(), needsPassword: z.boolean() }),
  { needsName: false, needsPassword: false },
);
