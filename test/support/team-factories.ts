import { randomUUID } from 'node:crypto';
import type { Role } from '@site-inspection/domain/permissions';
import type { Plan } from '@site-inspection/domain/plan-limits';
import type { Project } from '@site-inspection/domain/records/project';
import { insertMembership, setWorkspacePlan } from '../../dev/server/workspace-setup';
import { createProject } from './record-factories';
import type { TestServer } from './test-server';
import { createOwner, signUpUser, type TestMember } from './test-users';

export type ProjectWithMembers = Record<Role, TestMember> & { project: Project };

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
  const owner = await createOwner(server);
  const [manager, editor, viewer, project] = await Promise.all([
    addMember(server, owner, 'manager'),
    addMember(server, owner, 'editor'),
    addMember(server, owner, 'viewer'),
    createProject(owner),
  ]);
  return { owner, manager, editor, viewer, project };
}
