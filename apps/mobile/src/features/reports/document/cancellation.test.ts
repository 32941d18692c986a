import { expect, test } from 'vitest';
import { waitForTask } from './cancellation';

const pendingTask = new Promise<never>(() => undefined);

test('rejects when the task exceeds the timeout', async () => {
  await expect(waitForTask(pendingTask, new AbortController().signal, 1)).rejects.toThrow('exceeded timeoutMs 1');
});

test('rejects when the signal aborts during the task', async () => {
  const controller = new AbortController();

  const result = waitForTask(pendingTask, controller.signal);
  controller.abort();

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
});
