import { sessionSchema } from '@site-inspection/domain/api/auth';
import { createSmtpMailer } from '@site-inspection/server/src/adapters/smtp-mailer';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { getOutcome } from '../support/outcomes';
import { startSmtpServer } from '../support/smtp-server';
import { startSuiteServer } from '../support/suite-server';
import { createVerifiedOwner } from '../support/team-factories';
import { type ReceivedMail, receiveMail } from '../support/test-mail';
import { createTestUser, createUniqueEmail, signInByMail, signUpUser } from '../support/test-users';

const smtpServer = await startSmtpServer();
afterAll(() => smtpServer.stopListening());
const suiteServer = await startSuiteServer({ mailer: createSmtpMailer(smtpServer.url, 'no-reply@example.com') });
const server = { ...suiteServer, sentMessages: smtpServer.sentMessages };
const http = supertest(server.url);

async function receiveInvitation(workspaceName: string): Promise<ReceivedMail> {
  const owner = await createVerifiedOwner(server);
  const email = createUniqueEmail();
  await owner.http.patch(`/workspaces/${owner.workspaceId}`).send({ name: workspaceName }).expect(200);
  return receiveMail(server, email, () =>
    owner.http.post(`/workspaces/${owner.workspaceId}/invitations`).send({ email, role: 'editor' }).expect(200),
  );
}

test('someone with no account joins through an invitation and a sign-in link', async () => {
  const { to } = await receiveInvitation('Pier 7');
  const user = await signInByMail(server, to);
  const [invitation] = (await user.http.get('/invitations')).body.invitations;

  await user.http.post(`/invitations/${invitation.id}/accept`).expect(200);

  expect((await user.http.get('/workspaces')).body.workspaces).toMatchObject([{ name: 'Pier 7', role: 'editor' }]);
});

test('a mailed code resets the password', async () => {
  const { email } = await signUpUser(server);
  const { code } = await receiveMail(server, email, () => http.post('/auth/password-reset').send({ email }));
  const session = sessionSchema.parse((await http.post('/auth/redeem-code').send({ email, code })).body);

  await createTestUser(server, session)
    .http.put('/account/password')
    .send({ new_password: 'new password' })
    .expect(204);

  expect(await getOutcome(http.post('/auth/sign-in').send({ email, password: 'new password' }))).toBe('success');
});

test('a mail that the SMTP server rejects is sent again, with a working link', async () => {
  smtpServer.rejectNextMessage();

  const user = await signInByMail(server);

  expect(user.session.user.email_verified).toBe(true);
});

test("an invitation's page opens the app's workspaces", async () => {
  const mail = await receiveInvitation('Pier 7');

  expect(await (await fetch(mail.url)).text()).toContain('href="siteinspection://workspaces"');
});

test('markup in a workspace name stays text in both parts', async () => {
  const { html, text } = await receiveInvitation('<b>Müller</b> & 港');

  expect(html).toContain('Join &lt;b>Müller&lt;/b> &amp; 港');
  expect(text).toContain('Join <b>Müller</b> & 港');
});

test('a line break in a workspace name adds no header', async () => {
  const { subject } = await receiveInvitation('Pier\r\nBcc: other@example.com');

  expect(subject).toBe('Mia Kim invited you to Pier Bcc: other@example.com');
});
