import { randomUUID } from 'node:crypto';
import { type Invitation, invitationSchema } from '@site-inspection/domain/api/members';
import type { Role } from '@site-inspection/domain/permissions';
import type { Plan } from '@site-inspection/domain/plan-limits';
import type { Project } from '@site-inspection/domain/records/project';
import { insertMembership, markEmailVerified, setWorkspacePlan } from '../../dev/server/workspace-setup';
import { createProject } from './record-factories';
import { pullRecords } from './sync-requests';
import { receiveMail } from './test-mail';
import type { TestServer } from './test-server';
import { createOwner, signUpUser, type TestMember } from './test-users';

export type ProjectWithMembers = Record<Role, TestMember> & { project: Project };

/** Creates an Owner who may invite. */
export async function createVerifiedOwner(server: TestServer): Promise<TestMember> {
  const owner = await createOwner(server);
  await markEmailVerified(server.context, owner.id);
  return owner;
}

/** Adds a new user to the owner's workspace directly, with no invitation and no plan check. */
export async function addMember(server: TestServer, { workspaceId }: TestMember, role: Role): Promise<TestMember> {
  const user = await signUpUser(server, { display_name: `Test ${role}` });
  await insertMembership(server.context, workspaceId, user.session.user, role);
  return { ...user, workspaceId, clientId: randomUUID() };
}

export function setPlan(server: TestServer, { workspaceId }: TestMember, plan: Plan): Promise<void> {
  return setWorkspacePlan(server.context, workspaceId, plan);
}

/** Creates a free workspace with one member of each role and the project "Dock Repair". */
export async function createProjectWithMembers(server: TestServer): Promise<ProjectWithMembers> {
  const owner = await createVerifiedOwner(server);
  const [manager, editor, viewer, project] = await Promise.all([
    addMember(server, owner, 'manager'),
    addMember(server, owner, 'editor'),
    addMember(server, owner, 'viewer'),
    createProject(owner),
  ]);
  return { owner, manager, editor, viewer, project };
}

/** Invites `email` and waits for the invitation's mail. */
export async function createInvitation(
  server: TestServer,
  owner: TestMember,
  email: string,
  role: Role = 'editor',
): Promise<Invitation> {
  const request = owner.http.post(`/workspaces/${owner.workspaceId}/invitations`).send({ email, role }).expect(200);
  await receiveMail(server, email, () => request);
  return invitationSchema.parse((await request).body);
}

export async function getMembershipId(member: TestMember): Promise<string> {
  const membership = (await pullRecords(member, 'memberships')).find(({ user_id }) => user_id === member.id);
  if (!membership) throw new Error(`pull returned no membership of user ${member.id}`);
  return membership.id;
}
