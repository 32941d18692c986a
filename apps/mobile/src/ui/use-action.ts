import { AppError, type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import { useRef, useState } from 'react';
import { useServices } from '../services/context';
import { ERROR_MESSAGES } from './error-messages';
import { showToast } from './toast';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier run is in progress, so a double tap saves once. */
  run: (...args: Args) => void;
  isRunning: boolean;
  /** Why the last run failed. Null after `cancelled`. */
  errorCode: ErrorCode | null;
  /** `errorCode` in the user's words. */
  errorMessage: string | null;
}

export interface ActionOptions {
  errorDisplay?: 'toast' | 'inline';
  /** Replaces the standard message of a code that means something else for this command. */
  messages?: Partial<Record<ErrorCode, string>>;
}

/** Runs a user's command. A failure shows as a toast, unless the caller renders `errorMessage` inline. */
export function useAction<Args extends unknown[]>(
  runCommand: (...args: Args) => Promise<unknown>,
  { errorDisplay = 'toast', messages }: ActionOptions = {},
): Action<Args> {
  const { monitoring } = useServices();
  const isRunningRef = useRef(false);
  const [state, setState] = useState<Pick<Action<Args>, 'isRunning' | 'errorCode'>>({
    isRunning: false,
    errorCode: null,
  });
  const getMessage = (code: ErrorCode): string => messages?.[code] ?? ERROR_MESSAGES[code];

  async function runOnce(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, errorCode: null });
    let errorCode: ErrorCode | null = null;
    try {
      await runCommand(...args);
    } catch (error) {
      if (!(error instanceof AppError)) monitoring.reportError(error);
      if (getErrorCode(error) !== 'cancelled') errorCode = getErrorCode(error);
    }
    isRunningRef.current = false;
    setState({ isRunning: false, errorCode });
    if (errorCode && errorDisplay === 'toast') showToast(getMessage(errorCode));
  }

  return {
    ...state,
    errorMessage: state.errorCode && getMessage(state.errorCode),
    run: (...args) => void runOnce(args),
  };
}
