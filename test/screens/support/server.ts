import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@site-inspection/domain/api/auth';
import type { Role } from '@site-inspection/domain/permissions';
import type { Plan } from '@site-inspection/domain/plan-limits';
import type { Phase, Project } from '@site-inspection/domain/records/project';
import supertest from 'supertest';
import { createIssue, createPhase, createProject } from '../../support/record-factories';
import { pullRecords } from '../../support/sync-requests';
import { createOwner, createTestUser, signUpUser, type TestMember } from '../../support/test-users';

/** The real server, in a child process. The factories of test/support work on it. */
export const server = { url: String(process.env.TEST_SERVER_URL) };

export interface TestSite {
  owner: TestMember;
  project: Project;
  phase: Phase;
  /** `/projects/<id>` */
  projectPath: string;
}

/** Creates a free workspace with the project "Dock Repair" and its phase "Demolition". */
export async function createSite(): Promise<TestSite> {
  const owner = await createOwner(server);
  const project = await createProject(owner);
  return { owner, project, phase: await createPhase(owner, project), projectPath: `/projects/${project.id}` };
}

/** "Cracked slab" is in Demolition, and "Loose railing" in Rebuild. */
export async function createTwoPhaseSite(): Promise<TestSite> {
  const site = await createSite();
  const rebuild = await createPhase(site.owner, site.project, 'Rebuild', 1);
  await createIssue(site.owner, site.project, { title: 'Cracked slab', phase_id: site.phase.id });
  await createIssue(site.owner, site.project, { title: 'Loose railing', phase_id: rebuild.id });
  return site;
}

/** Adds a new user named "Test <role>" with no invitation and no plan check. */
export async function addMember({ workspaceId }: TestMember, role: Role): Promise<TestMember> {
  const user = await signUpUser(server, { display_name: `Test ${role}` });
  await supertest(server.url)
    .post(`/dev/workspaces/${workspaceId}/members`)
    .send({ user: user.session.user, role })
    .expect(204);
  return { ...user, workspaceId, clientId: randomUUID() };
}

export async function setPlan({ workspaceId }: TestMember, plan: Plan): Promise<void> {
  await supertest(server.url).put(`/dev/workspaces/${workspaceId}/plan/${plan}`).expect(204);
}

/** Waits until the loopback SMTP server has a new message for `email`, and returns its text part. */
export async function receiveMailText(email: string): Promise<string> {
  return (await supertest(server.url).get(`/dev/smtp/${email}`).expect(200)).text;
}

export async function receiveMailCode(email: string): Promise<string> {
  return /^\d{6}$/m.exec(await receiveMailText(email))?.[0] ?? '';
}

/** Returns `member` with the session that the verification starts. */
export async function verifyEmail(member: TestMember): Promise<TestMember> {
  const { email, session, http } = member;
  await http.post('/account/verification').expect(204);
  const body = { email, code: await receiveMailCode(email), refresh_token: session.refresh_token };
  const response = await http.post('/auth/redeem-code').send(body).expect(200);
  return { ...member, ...createTestUser(server, sessionSchema.parse(response.body)) };
}

export async function inviteUser(owner: TestMember, email: string): Promise<void> {
  await owner.http.post(`/workspaces/${owner.workspaceId}/invitations`).send({ email, role: 'editor' }).expect(200);
}

export async function changeRole(owner: TestMember, member: TestMember, role: Role): Promise<void> {
  await owner.http
    .patch(await getMemberPath(member))
    .send({ role })
    .expect(204);
}

export async function removeMember(owner: TestMember, member: TestMember): Promise<void> {
  await owner.http.delete(await getMemberPath(member)).expect(204);
}

async function getMemberPath(member: TestMember): Promise<string> {
  return `/members/${(await pullRecords(member, 'memberships')).find(({ user_id }) => user_id === member.id)?.id}`;
}
