import { devNull } from 'node:os';
import { getErrorCode } from '@site-inspection/domain/errors';
import { receiveUpload } from '@site-inspection/server/src/features/media/receive-upload';
import express from 'express';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { startLoopbackServer } from '../support/loopback-server';
import { waitUntil } from '../support/wait-until';

test('an upload ends if its client disconnected during authorization', async () => {
  const errors: unknown[] = [];
  const app = express().post('/', async (request, response) => {
    await new Promise((resolve) => request.on('close', resolve).socket.destroy());
    await receiveUpload(request, response, devNull, 1000).catch((error: unknown) => errors.push(error));
  });
  const server = await startLoopbackServer(app);
  onTestFinished(server.stopListening);

  await expect(supertest(server.url).post('/').attach('file', Buffer.from('bytes'), 'file')).rejects.toThrow();

  expect(getErrorCode(await waitUntil(() => errors[0], 5000))).toBe('cancelled');
});
