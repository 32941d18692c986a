/** @jsxImportSource preact */
import clock from '@lucide/icons/icons/clock';
import lock from '@lucide/icons/icons/lock';
import { MINUTE_MS } from '@site-inspection/domain/clock';
import { formatCount } from '@site-inspection/domain/format-text';
import { MAX_PASSWORD_LENGTH } from '@site-inspection/domain/limits';
import type { JSX } from 'preact';
import { Document } from './document';
import { PageMessage } from './message';

interface PasswordPageProps {
  basePath: string;
  returnPath: string;
  lockoutMs: number;
  /** A number after a wrong password. */
  remainingAttemptCount?: number | null;
}

/** Receives nothing about the workspace or the project, so it cannot reveal them. */
export function PasswordPage(props: PasswordPageProps): JSX.Element {
  return props.lockoutMs > 0 ? <LockoutPage {...props} /> : <PasswordFormPage {...props} />;
}

function PasswordFormPage({ basePath, returnPath, remainingAttemptCount = null }: PasswordPageProps): JSX.Element {
  const hasError = remainingAttemptCount !== null;
  return (
    <Document title="Password required">
      <PageMessage icon={lock} title="Password required">
        <p class="secondary">Enter the password that you were given for this link.</p>
        <form class="password-form" method="post" action={`${basePath}/unlock`}>
          <input type="hidden" name="return_path" value={returnPath} />
          <label for="password">Password</label>
          <input
            id="password"
            name="password"
            type="password"
            autocomplete="current-password"
            enterkeyhint="go"
            maxlength={MAX_PASSWORD_LENGTH}
            aria-invalid={hasError}
            aria-describedby={hasError ? 'password-error' : undefined}
            required
            autofocus
          />
          {hasError && (
            <p id="password-error" class="field-error" role="alert">
              Wrong password. You have {formatCount(remainingAttemptCount, 'try', 'tries')} left.
            </p>
          )}
          <button class="button" type="submit">
            Open link
          </button>
        </form>
      </PageMessage>
    </Document>
  );
}

function LockoutPage({ basePath, returnPath, lockoutMs }: PasswordPageProps): JSX.Element {
  return (
    <Document title="Too many attempts">
      <PageMessage icon={clock} title="Too many attempts">
        <p class="secondary">
          Try again in {formatCount(Math.ceil(lockoutMs / MINUTE_MS), 'minute')}. If you are not sure of the password,
          ask the person who sent you the link.
        </p>
        <a class="button button-secondary" href={basePath + returnPath}>
          Try again
        </a>
      </PageMessage>
    </Document>
  );
}
