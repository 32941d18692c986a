import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil<Value>(
  getValue: () => Promise<Value | false | null | undefined> | Value | false | null | undefined,
  timeoutMs = 20_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const value = await getValue();
    if (value) return value;
    if (Date.now() > deadline)
      throw new Error(`condition is still falsy after timeoutMs ${timeoutMs}: ${String(getValue)}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
