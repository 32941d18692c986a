import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Role } from '@site-inspection/domain/permissions';
import type { ServerContext } from '@site-inspection/server/src/context';
import { createUser, type UserRow } from '@site-inspection/server/src/features/auth/users';
import { runWorkspaceTransaction } from '@site-inspection/server/src/features/sync/workspace-transaction';
import { createWorkspace } from '@site-inspection/server/src/features/workspaces/workspaces';
import type { Member } from '@site-inspection/server/src/http/authentication';
import { insertMembership, markEmailVerified, setWorkspacePlan } from '../workspace-setup';
import { DEMO_ACCOUNTS, DEMO_PASSWORD } from './demo-accounts';
import type { DemoAssets } from './demo-assets';
import { createDemoWriter } from './demo-writer';
import { DOCK_REPAIR } from './dock-repair';
import { SMALL_PROJECTS } from './small-projects';
import { writeLinks } from './write-links';
import { writeProject } from './write-project';

const COMPANY_DETAILS =
  'North Yard Inspections LLC\n120 Harbor Plaza, Long Beach, CA 90802\n(562) 555-0142 · office@example.com';

/** Creates the demo's accounts, workspace, projects and links. Does nothing if the owner's account exists. */
export async function loadDemo(context: ServerContext, assets: DemoAssets): Promise<void> {
  if (await context.database<UserRow>('users').where({ email: DEMO_ACCOUNTS.owner.email }).first()) return;
  // One transaction, so that an interrupted load is repeated at the next start.
  await context.database.transaction((database) => writeDemo({ ...context, database }, assets));
}

async function writeDemo(context: ServerContext, assets: DemoAssets): Promise<void> {
  const members = await createTeam(context);
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'site-inspection-demo-'));
  try {
    const scope = {
      writer: createDemoWriter(context, members, temporaryDirectory),
      assets,
      now: context.clock.getTime(),
    };
    for (const project of SMALL_PROJECTS) await writeProject(scope, project);
    await writeLinks(context, members.manager, await writeProject(scope, DOCK_REPAIR));
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}

async function createTeam(context: ServerContext): Promise<Record<Role, Member>> {
  const owner = await createVerifiedUser(context, 'owner');
  const { id: workspaceId } = await createWorkspace(context, owner.id, 'North Yard');
  await setWorkspacePlan(context, workspaceId, 'pro');
  await runWorkspaceTransaction(context, workspaceId, (transaction) =>
    transaction.updateWorkspace({ company_details: COMPANY_DETAILS }),
  );

  async function addMember(role: Role): Promise<Member> {
    const user = await createVerifiedUser(context, role);
    await insertMembership(context, workspaceId, user, role);
    return { workspaceId, userId: user.id, role };
  }

  return {
    owner: { workspaceId, userId: owner.id, role: 'owner' },
    manager: await addMember('manager'),
    editor: await addMember('editor'),
    viewer: await addMember('viewer'),
  };
}

async function createVerifiedUser(context: ServerContext, role: Role): Promise<UserRow> {
  const user = await createUser(context, { ...DEMO_ACCOUNTS[role], password: DEMO_PASSWORD });
  await markEmailVerified(context, user.id);
  return user;
}
