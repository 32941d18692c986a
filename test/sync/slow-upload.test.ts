import { Transform } from 'node:stream';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createOwnedProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecord } from '../support/sync-requests';
import { startTcpProxy } from '../support/tcp-proxy';
import { createNoiseJpeg } from '../support/test-images';
import { startPhone, takePhoto } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

/** `npm run test:slow-upload` sets 100, at which the upload takes four minutes. */
const KBIT_PER_SECOND = Number(process.env.UPLINK_KBIT_PER_SECOND ?? 20_000);
const TIMEOUT_MS = 360_000;

const server = await startSuiteServer();

function createSlowUplink(): Transform {
  return new Transform({
    transform(chunk: Buffer, _encoding, forwardChunk) {
      setTimeout(() => forwardChunk(null, chunk), (chunk.length * 8) / KBIT_PER_SECOND);
    },
  });
}

test(`a 3 MB photo uploads in one attempt at ${KBIT_PER_SECOND} kbit/s`, { timeout: TIMEOUT_MS }, async () => {
  const { owner, project } = await createOwnedProject(server);
  const proxy = await startTcpProxy(server.url, createSlowUplink);
  onTestFinished(proxy.stopListening);
  const phone = await startPhone(proxy, owner);
  const uploadFile = vi.spyOn(phone.services.transfers, 'uploadFile');

  const photoId = await takePhoto(phone, project, await createNoiseJpeg());
  await waitUntil(() => phone.client.store.getState().uploads.get(photoId)?.upload_state === 'done', TIMEOUT_MS);

  expect((await pullRecord(owner, 'photos', photoId)).byte_count).toBeGreaterThan(3_000_000);
  expect(uploadFile).toHaveBeenCalledTimes(1);
});
