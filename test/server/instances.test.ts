import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { createLink, createVisitor, submitPassword } from '../support/link-factories';
import { countOutcomes } from '../support/outcomes';
import { createOwnedProject, createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { startInstance } from '../support/test-server';
import { subscribeSocket } from '../support/test-socket';
import { createOwner, createUniqueEmail } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const firstServer = await startSuiteServer();
const secondServer = await startInstance(firstServer);
afterAll(secondServer.stopListening);

/** Alternates between the instances, as a load balancer does. */
function getServerUrl(requestIndex: number): string {
  return requestIndex % 2 === 0 ? firstServer.url : secondServer.url;
}

test('a commit on one instance reaches a socket on the other', async () => {
  const owner = await createOwner(firstServer);
  const { receivedVersions } = await subscribeSocket(secondServer, owner);
  await waitUntil(() => receivedVersions[0]);

  await createProject(owner);

  expect(await waitUntil(() => receivedVersions[1])).toBe(3);
});

test('a sign-out on one instance closes the socket on the other', async () => {
  const owner = await createOwner(firstServer);
  const { receivedVersions, closeCode } = await subscribeSocket(secondServer, owner);
  await waitUntil(() => receivedVersions[0]);

  await owner.http.post('/auth/sign-out').send({ refresh_token: owner.session.refresh_token });

  expect(await closeCode).toBe(4401);
});

test('the instances share a rate limit', async () => {
  const { email } = await createOwner(firstServer);

  const outcomes = await countOutcomes(12, (index) =>
    supertest(getServerUrl(index)).post('/auth/sign-in').send({ email, password: 'wrong' }),
  );

  expect(outcomes).toEqual({ invalid_credentials: 10, rate_limited: 2 });
});

test("the instances share a link's lockout", async () => {
  const { owner, project } = await createOwnedProject(firstServer);
  const { pathname } = new URL((await createLink(owner, project, { password: 'harbor' })).url);
  for (let index = 0; index < 5; index += 1)
    await submitPassword(createVisitor({ url: getServerUrl(index) + pathname }), 'wrong');

  const response = await submitPassword(createVisitor({ url: secondServer.url + pathname }), 'harbor');

  expect(response.status).toBe(429);
});

test('each job runs on one instance only', async () => {
  const emails = Array.from({ length: 10 }, createUniqueEmail);

  await countOutcomes(10, (index) => supertest(getServerUrl(index)).post('/auth/magic').send({ email: emails[index] }));
  const unfinishedJobs = firstServer.context.database('pgboss.job').whereIn('state', ['created', 'active']);
  await waitUntil(async () => (await unfinishedJobs.clone()).length === 0);

  const recipients = [...firstServer.sentMessages, ...secondServer.sentMessages].map(({ to }) => to);
  expect(recipients.filter((email) => emails.includes(email)).sort()).toEqual(emails.toSorted());
});
