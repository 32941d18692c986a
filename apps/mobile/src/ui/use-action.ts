import { AppError, type ErrorCode, getErrorCode } from '@site-inspection/domain/errors';
import { useRef, useState } from 'react';
import { useServices } from '../services/context';
import { describeError } from './error-messages';
import { showToast } from './toast';

export interface Action<Args extends unknown[]> {
  /** Ignored while an earlier run is in progress, so a double tap saves once. */
  run: (...args: Args) => void;
  isRunning: boolean;
  /** The last run's failure in the user's words. */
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
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ isRunning: false, errorMessage: null });

  async function runOnce(args: Args): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, errorMessage: null });
    let errorMessage: string | null = null;
    try {
      await runCommand(...args);
    } catch (error) {
      if (!(error instanceof AppError)) monitoring.reportError(error);
      if (getErrorCode(error) !== 'cancelled') errorMessage = messages?.[getErrorCode(error)] ?? describeError(error);
    }
    isRunningRef.current = false;
    setState({ isRunning: false, errorMessage });
    if (errorMessage && errorDisplay === 'toast') showToast(errorMessage);
  }

  return { ...state, run: (...args) => void runOnce(args) };
}
