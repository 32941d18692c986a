import { createLogger } from '@site-inspection/server/src/logger';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { createProject } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { receiveMail } from '../support/test-mail';
import { createOwner, TEST_PASSWORD } from '../support/test-users';
import { waitUntil } from '../support/wait-until';

const CLIENT_ADDRESS = '203.0.113.77';

let logText = '';
const server = await startSuiteServer({ logger: createLogger('debug', { write: (line) => (logText += line) }) });
const http = supertest.agent(server.url).set('X-Forwarded-For', CLIENT_ADDRESS);

const owner = await createOwner(server);
const { email, session } = owner;
const project = await createProject(owner);
const linkResponse = await owner.http.post(`/projects/${project.id}/links`).send({ kind: 'project', name: 'Client' });
const linkPath = new URL(String(linkResponse.body.url)).pathname;
const { token } = await receiveMail(server, email, () => http.post('/auth/magic').send({ email }));
await http.get(linkPath).expect(200);
await http.get(`${linkPath}/unknown/path`).expect(404);
await http.get('/open/auth-link').query({ token }).expect(200);
await http.post('/auth/redeem-link').send({ token, refresh_token: session.refresh_token }).expect(200);
// PostgreSQL's error for a violated constraint quotes the whole row.
await server.context.database.raw("ALTER TABLE users ADD CHECK (display_name <> 'Rejected')");
await owner.http.patch('/account').send({ display_name: 'Rejected' }).expect(500);
await waitUntil(() => logText.includes('"status":500'));

test("the log has a request's route pattern and status", () => {
  expect(logText).toContain('"route":"/l/:token","status":200');
});

test.each([
  ["client's IP address", CLIENT_ADDRESS],
  ["proxy's IP address", '127.0.0.1'],
  ['access token', session.access_token],
  ['refresh token', session.refresh_token],
  ['mailed token', token],
  ['link token', linkPath.replace('/l/', '')],
  ['password', TEST_PASSWORD],
  ['e-mail address', email],
])('the log has no %s', (_description, secret) => {
  expect(logText).not.toContain(secret);
});
