import { expect, test } from 'vitest';
import { describeProgress, type SyncConditions } from './item-text';

const IDLE_CONDITIONS: SyncConditions = {
  isOnline: true,
  isTransferAllowed: true,
  syncErrorCode: null,
  uploadFraction: undefined,
  retryDelayMs: undefined,
};

test.each<[Partial<SyncConditions>, string]>([
  [{ isOnline: false }, 'Waiting for a connection'],
  [{ syncErrorCode: 'session_expired' }, 'Waiting for you to sign in again'],
  [{ uploadFraction: 0.42 }, 'Uploading · 42%'],
  [{ retryDelayMs: 240_000 }, 'The upload didn’t finish. Trying again in 4 min'],
  [{ isTransferAllowed: false }, 'Waiting for Wi-Fi'],
])('with %o an upload reads "%s"', (conditions, expectedText) => {
  const item = { entries: [], upload: null, errorCode: 'network_unavailable' as const };

  expect(describeProgress(item, { ...IDLE_CONDITIONS, ...conditions })).toBe(expectedText);
});
