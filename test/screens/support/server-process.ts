import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { userSchema } from '@site-inspection/domain/api/auth';
import { MINUTE_MS } from '@site-inspection/domain/clock';
import { roleSchema } from '@site-inspection/domain/permissions';
import { planSchema } from '@site-inspection/domain/plan-limits';
import { createSmtpMailer } from '@site-inspection/server/src/adapters/smtp-mailer';
import express from 'express';
import { z } from 'zod';
import { startDevServer } from '../../../dev/server/dev-server';
import { createDatabaseIfMissing, dropDatabase, getSiblingDatabaseUrl } from '../../../dev/server/postgres';
import { insertMembership, setWorkspacePlan } from '../../../dev/server/workspace-setup';
import { readPdf } from '../../support/pdf-content';
import { SITE_CENTER } from '../../support/record-factories';
import { startSmtpServer } from '../../support/smtp-server';
import { createJpeg } from '../../support/test-images';
import { waitUntil } from '../../support/wait-until';

// The child process behind `server.ts`. It sends its URL to the parent, and stops when the parent disconnects.

const databaseUrl = getSiblingDatabaseUrl(`site_inspection_test_${randomBytes(6).toString('hex')}`);
await createDatabaseIfMissing(databaseUrl);
const dataDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-test-'));
const smtpServer = await startSmtpServer();
const tileJpeg = await createJpeg({ width: 256, height: 256 });
const tileSource = {
  info: { source_id: 'test', attribution: 'Test imagery', max_zoom: 15 },
  fetchTile: () => Promise.resolve(tileJpeg),
};
const { url, context, router, stopServer } = await startDevServer({
  databaseUrl,
  dataDirectory,
  assets: { siteCenter: SITE_CENTER, photoPaths: [], tileSource },
  mailer: createSmtpMailer(smtpServer.url, 'no-reply@example.com'),
});

router.post('/workspaces/:id/members', express.json(), async (request, response) => {
  const { user, role } = z.object({ user: userSchema, role: roleSchema }).parse(request.body);
  await insertMembership(context, request.params.id, user, role);
  response.status(204).end();
});
router.put('/workspaces/:id/plan/:plan', async ({ params }, response) => {
  await setWorkspacePlan(context, params.id, planSchema.parse(params.plan));
  response.status(204).end();
});
router.get('/smtp/:email', async ({ params }, response) => {
  const { sentMessages } = smtpServer;
  const message = await waitUntil(() => sentMessages.find(({ to }) => to === params.email));
  sentMessages.splice(sentMessages.indexOf(message), 1);
  response.type('text').send(message.text);
});
router.post('/pdf-content', express.raw({ limit: '100mb' }), async (request, response) => {
  response.json(await readPdf(new Uint8Array(z.instanceof(Buffer).parse(request.body))));
});

async function deleteRateLimits(): Promise<void> {
  await context.database('rate_limits').delete();
}
// All tests share one IP address, so together they would reach its limit of sign-ups.
const resetTimer = setInterval(() => void deleteRateLimits(), MINUTE_MS);

process.send?.(url);
await once(process, 'disconnect');
clearInterval(resetTimer);
await stopServer();
await smtpServer.stopListening();
await dropDatabase(databaseUrl);
await rm(dataDirectory, { recursive: true, force: true });
