import { AUTH_CODE_LIFETIME_MINUTES, type CodePurpose, codePurposeSchema } from '@site-inspection/domain/api/auth';
import { z } from 'zod';
import { defineWorker } from '../../jobs/worker';
import { APP_NAME, getOpenAppUrl } from '../mail/app-links';
import { renderMail } from '../mail/render-mail';
import { createAuthCode } from './auth-codes';
import { findUserByEmail } from './users';

const MAIL_TEXTS: Record<CodePurpose, { codeName: string; heading: string; instruction: string; buttonLabel: string }> =
  {
    sign_in: {
      codeName: 'sign-in code',
      heading: 'Your sign-in code',
      instruction: 'Enter this code in the app to sign in as',
      buttonLabel: 'Sign in on this phone',
    },
    verify_email: {
      codeName: 'verification code',
      heading: 'Verify your e-mail',
      instruction: 'Enter this code in the app to confirm that you own',
      buttonLabel: 'Verify on this phone',
    },
    reset_password: {
      codeName: 'password reset code',
      heading: 'Reset your password',
      instruction: 'Enter this code in the app to choose a new password for',
      buttonLabel: 'Reset on this phone',
    },
  };

/** The payload holds no secret: each attempt creates its own code, whose lifetime starts when the mail is sent. */
export const CODE_MAIL_JOB = {
  name: 'send-code-mail',
  payloadSchema: z.object({ email: z.string(), purpose: codePurposeSchema }),
};

export const codeMailWorker = defineWorker(CODE_MAIL_JOB, async (context, { email, purpose }) => {
  // The job checks this instead of the route, so that no response or response time depends on the account.
  if (purpose !== 'sign_in' && !(await findUserByEmail(context.database, email))) return;
  const { token, code } = await createAuthCode(context, email, purpose);
  const { codeName, heading, instruction, buttonLabel } = MAIL_TEXTS[purpose];
  await context.mailer.sendMail(
    renderMail({
      to: email,
      subject: `${code} is your ${APP_NAME} ${codeName}`,
      heading,
      paragraphs: [`${instruction} ${email}.`],
      code,
      button: { label: buttonLabel, url: getOpenAppUrl(context, `auth-link?token=${token}`) },
      footnote: `The code and the link work once, for ${AUTH_CODE_LIFETIME_MINUTES} minutes. Don’t share them with anyone. If you didn’t ask for this e-mail, you can ignore it.`,
    }),
  );
});
