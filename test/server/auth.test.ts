import { DAY_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { startSuiteServer } from '../support/suite-server';
import { signUpUser, TEST_PASSWORD } from '../support/test-users';

const server = await startSuiteServer();
const http = supertest(server.url);

test('signs in whatever the case and spacing of the address', async () => {
  const user = await signUpUser(server, { email: 'name@example.com' });

  const response = await http.post('/auth/sign-in').send({ email: ' Name@Example.COM ', password: TEST_PASSWORD });

  expect(response.body).toMatchObject({ user: { id: user.id } });
});

test('rejects a second account for the same address', async () => {
  const { email } = await signUpUser(server);

  const response = await http
    .post('/auth/sign-up')
    .send({ email: email.toUpperCase(), password: TEST_PASSWORD, display_name: 'Jo' });

  expect(response.body).toMatchObject({ error: { code: 'email_taken' } });
});

test('sign-up stops revealing a registered address after 600 requests from one IP address', async () => {
  const { email } = await signUpUser(server);
  const requestSignUp = (): supertest.Test =>
    http.post('/auth/sign-up').send({ email, password: TEST_PASSWORD, display_name: 'Jo' });
  await server.context.database('rate_limits').whereLike('key', 'auth-by-ip%').update({ points: 599 });
  onTestFinished(async () => void (await server.context.database('rate_limits').delete()));

  const outcomes = [await getOutcome(requestSignUp()), await getOutcome(requestSignUp())];

  expect(outcomes).toEqual(['email_taken', 'rate_limited']);
});

test('answers a wrong password and an unknown address alike', async () => {
  const { email } = await signUpUser(server);

  const wrongPassword = await http.post('/auth/sign-in').send({ email, password: 'wrong' }).expect(401);
  const unknownAddress = await http
    .post('/auth/sign-in')
    .send({ email: 'nobody@example.com', password: 'wrong' })
    .expect(401);

  expect(wrongPassword.text).toBe(unknownAddress.text);
});

test('compares a password past its 72nd byte', async () => {
  const { email } = await signUpUser(server, { password: `${'x'.repeat(72)}a` });

  const response = await http.post('/auth/sign-in').send({ email, password: `${'x'.repeat(72)}b` });

  expect(response.status).toBe(401);
});

test('stores no refresh token in plain text', async () => {
  const { session } = await signUpUser(server);

  expect(JSON.stringify(await server.context.database('sessions'))).not.toContain(session.refresh_token);
});

test('rejects an access token after 15 minutes', async () => {
  const user = await signUpUser(server);
  server.clock.advanceTime(15 * MINUTE_MS);

  const response = await user.http.get('/workspaces');

  expect(response.body).toMatchObject({ error: { code: 'unauthenticated' } });
});

test('two refreshes at once both succeed', async () => {
  const { session } = await signUpUser(server);

  const responses = await Promise.all([1, 2].map(() => http.post('/auth/refresh').send(session)));

  expect(responses.map((response) => response.status)).toEqual([200, 200]);
});

test('rejects a refresh token after 90 days without use', async () => {
  const { session } = await signUpUser(server);
  server.clock.advanceTime(90 * DAY_MS);

  const response = await http.post('/auth/refresh').send(session);

  expect(response.body).toMatchObject({ error: { code: 'session_expired' } });
});
