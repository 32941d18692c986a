import { DAY_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import { authCodeCleanupWorker } from '@site-inspection/server/src/features/auth/auth-codes';
import supertest from 'supertest';
import { describe, expect, test } from 'vitest';
import { createLink, createVisitor } from '../support/link-factories';
import { createOwnedProject } from '../support/record-factories';
import { countOutcomes, getOutcome } from '../support/outcomes';
import { startSuiteServer } from '../support/suite-server';
import { type ReceivedMail, receiveMail } from '../support/test-mail';
import { createUniqueEmail, signInByMail, signUpUser, TEST_PASSWORD } from '../support/test-users';

const server = await startSuiteServer();
const http = supertest(server.url);

function requestMail(email = createUniqueEmail(), path = '/auth/magic'): Promise<ReceivedMail> {
  return receiveMail(server, email, () => http.post(path).send({ email }).expect(204));
}

function redeemLink(token: string, refreshToken?: string): supertest.Test {
  return http.post('/auth/redeem-link').send({ token, refresh_token: refreshToken });
}

function redeemCode(email: string, code: string): supertest.Test {
  return http.post('/auth/redeem-code').send({ email, code });
}

function getWrongCode({ code }: ReceivedMail): string {
  return code === '000000' ? '000001' : '000000';
}

describe('redeeming', () => {
  test('a link creates a verified account for a new address', async () => {
    const { token } = await requestMail('ana.ruiz2+site@example.com');

    expect((await redeemLink(token)).body).toMatchObject({
      purpose: 'sign_in',
      is_new_user: true,
      needs_new_password: false,
      user: { display_name: 'Ana Ruiz', email_verified: true, has_password: false },
    });
  });

  test('a code signs in whatever the spacing of the code and the case of the address', async () => {
    const user = await signUpUser(server);
    const { code } = await requestMail(user.email);

    const response = await redeemCode(` ${user.email.toUpperCase()} `, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(response.body).toMatchObject({ is_new_user: false, user: { id: user.id } });
  });

  test('a link works once, also in parallel', async () => {
    const { token } = await requestMail();

    expect(await countOutcomes(8, () => redeemLink(token))).toEqual({ success: 1, invalid_code: 7 });
  });

  test('using one mail invalidates the other mails to the address', async () => {
    const firstMail = await requestMail();
    const secondMail = await requestMail(firstMail.to);

    await redeemCode(firstMail.to, firstMail.code).expect(200);

    expect(await getOutcome(redeemLink(secondMail.token))).toBe('invalid_code');
  });

  test('a code does not work for another address', async () => {
    const { code } = await requestMail();

    expect(await getOutcome(redeemCode(createUniqueEmail(), code))).toBe('invalid_code');
  });

  test('a link expires after 15 minutes', async () => {
    const { token } = await requestMail();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await getOutcome(redeemLink(token))).toBe('code_expired');
  });

  test('the nightly job deletes a code a week after its expiry', async () => {
    await requestMail();
    server.clock.advanceTime(8 * DAY_MS);
    const recentMail = await requestMail();

    await authCodeCleanupWorker.runJob(server.context, null);

    expect(await server.context.database('auth_codes').pluck('email')).toEqual([recentMail.to]);
  });

  test('neither the codes table nor the job table holds a code or a token', async () => {
    const { code, token } = await requestMail();
    const { database } = server.context;

    const storedText = JSON.stringify([await database('auth_codes'), await database('pgboss.job')]);

    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${token}`));
  });
});

describe("a mailed link's page", () => {
  test('passes the token to the app', async () => {
    const { url, token } = await requestMail();

    expect(await (await fetch(url)).text()).toContain(`href="siteinspection://auth-link?token=${token}"`);
  });

  test('does not consume the token', async () => {
    const { url, token } = await requestMail();

    await fetch(url);

    expect(await getOutcome(redeemLink(token))).toBe('success');
  });

  test('encodes markup in the token', async () => {
    const response = await http.get('/open/auth-link').query({ token: '"><b>&a=1' });

    expect(response.text).toContain('auth-link?token=%22%3E%3Cb%3E%26a%3D1"');
  });
});

describe('rate limits', () => {
  test('allow five parallel guesses of a code', async () => {
    const mail = await requestMail();

    expect(await countOutcomes(9, () => redeemCode(mail.to, getWrongCode(mail)))).toEqual({
      invalid_code: 5,
      rate_limited: 4,
    });
  });

  test('reject a new, correct code after five wrong guesses', async () => {
    const mail = await requestMail();
    await countOutcomes(5, () => redeemCode(mail.to, getWrongCode(mail)));

    const { code } = await requestMail(mail.to);

    expect(await getOutcome(redeemCode(mail.to, code))).toBe('rate_limited');
  });

  test('leave the link working after too many guesses', async () => {
    const mail = await requestMail();
    await countOutcomes(6, () => redeemCode(mail.to, getWrongCode(mail)));

    expect(await getOutcome(redeemLink(mail.token))).toBe('success');
  });

  test.each([
    ['/auth/magic', { success: 5, rate_limited: 6 }],
    ['/auth/password-reset', { success: 5, rate_limited: 6 }],
    ['/auth/redeem-code', { invalid_code: 5, rate_limited: 6 }],
    ['/auth/sign-in', { invalid_credentials: 10, rate_limited: 1 }],
  ])('of %s are the same with and without an account', async (path, expectedCounts) => {
    const emails = [(await signUpUser(server)).email, createUniqueEmail()];

    const counts = await Promise.all(
      emails.map((email) =>
        countOutcomes(11, () => http.post(path).send({ email, password: 'wrong', code: '123456' })),
      ),
    );

    expect(counts).toEqual([expectedCounts, expectedCounts]);
  });
});

describe('the first sign-in by mail to an unverified account', () => {
  test('removes its password', async () => {
    const { email } = await signUpUser(server);

    await signInByMail(server, email);

    expect(await getOutcome(http.post('/auth/sign-in').send({ email, password: TEST_PASSWORD }))).toBe(
      'invalid_credentials',
    );
  });

  test('ends its sessions', async () => {
    const creator = await signUpUser(server);

    await signInByMail(server, creator.email);

    expect(await getOutcome(creator.http.get('/account'))).toBe('unauthenticated');
  });

  test('revokes its links to live content', async () => {
    const { owner, project } = await createOwnedProject(server);
    const link = await createLink(owner, project);

    await signInByMail(server, owner.email);

    expect((await createVisitor(link).get('')).text).toContain('Link unavailable');
  });

  test('asks for a new password, also on a device that is signed in to another account', async () => {
    const { token } = await requestMail((await signUpUser(server)).email);
    const otherUser = await signUpUser(server);

    const response = await redeemLink(token, otherUser.session.refresh_token);

    expect(response.body).toMatchObject({ needs_new_password: true, user: { has_password: false } });
  });

  test('loses nothing on a device that is signed in to it', async () => {
    const user = await signUpUser(server);
    const { token } = await receiveMail(server, user.email, () => user.http.post('/account/verification').expect(204));

    await redeemLink(token, user.session.refresh_token).expect(200);

    expect((await user.http.get('/account')).body).toMatchObject({ email_verified: true, has_password: true });
  });
});

test('a sign-in by mail to a verified account keeps its other sessions', async () => {
  const user = await signInByMail(server);

  await signInByMail(server, user.email);

  expect(await getOutcome(user.http.get('/account'))).toBe('success');
});

test('a reset link asks for a new password', async () => {
  const { token } = await requestMail((await signInByMail(server)).email, '/auth/password-reset');

  expect((await redeemLink(token)).body).toMatchObject({ purpose: 'reset_password', needs_new_password: true });
});

test('a reset for an address with no account sends no mail', async () => {
  const email = createUniqueEmail();

  await http.post('/auth/password-reset').send({ email }).expect(204);
  // The queue runs in order, so the reset's job is complete when a later mail arrives.
  await requestMail();

  expect(server.sentMessages.filter(({ to }) => to === email)).toEqual([]);
});
