import { randomUUID } from 'node:crypto';
import { type Session, sessionSchema, type SignUpRequest } from '@site-inspection/domain/api/auth';
import { workspaceSummarySchema } from '@site-inspection/domain/api/workspaces';
import type { MailMessage } from '@site-inspection/server/src/ports/mailer';
import supertest from 'supertest';
import { receiveMail } from './test-mail';

export const TEST_PASSWORD = 'correct horse battery';

export interface TestUser {
  id: string;
  email: string;
  session: Session;
  /** Sends requests with the user's access token. */
  http: supertest.Agent;
}

export interface TestMember extends TestUser {
  workspaceId: string;
  clientId: string;
}

export function createUniqueEmail(): string {
  return `user-${randomUUID().slice(0, 13)}@example.com`;
}

export function createTestUser(server: { url: string }, session: Session): TestUser {
  const http = supertest.agent(server.url).auth(session.access_token, { type: 'bearer' });
  return { id: session.user.id, email: session.user.email, session, http };
}

export async function signUpUser(server: { url: string }, fields: Partial<SignUpRequest> = {}): Promise<TestUser> {
  const response = await supertest(server.url)
    .post('/auth/sign-up')
    .send({ email: createUniqueEmail(), password: TEST_PASSWORD, display_name: 'Mia Kim', ...fields })
    .expect(200);
  return createTestUser(server, sessionSchema.parse(response.body));
}

/** Signs up a user who owns a new free workspace, "North Yard". */
export async function createOwner(server: { url: string }): Promise<TestMember> {
  const user = await signUpUser(server);
  const response = await user.http.post('/workspaces').send({ name: 'North Yard' }).expect(200);
  return { ...user, workspaceId: workspaceSummarySchema.parse(response.body).id, clientId: randomUUID() };
}

/** Signs in with a mailed link, which verifies `email` and creates its account if there is none. */
export async function signInByMail(
  server: { url: string; sentMessages: MailMessage[] },
  email = createUniqueEmail(),
): Promise<TestUser> {
  const http = supertest(server.url);
  const { token } = await receiveMail(server, email, () => http.post('/auth/magic').send({ email }).expect(204));
  const response = await http.post('/auth/redeem-link').send({ token }).expect(200);
  return createTestUser(server, sessionSchema.parse(response.body));
}
