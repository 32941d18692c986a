import { type Role, roleSchema } from '@site-inspection/domain/permissions';
import { ISSUE_STATUSES, type IssueStatus } from '@site-inspection/domain/records/issue';
import { type Operation, type WritableTable, writableTableSchema } from '@site-inspection/domain/tables';
import { describe, expect, test } from 'vitest';
import { createIssue } from '../support/record-factories';
import { buildMutation, createRecordSet } from '../support/record-set';
import { EDITOR_OR_HIGHER, MANAGER_OR_HIGHER, OWNER_ONLY } from '../support/route-cases';
import { startSuiteServer } from '../support/suite-server';
import { pullRecord, pushMutations, pushUpdate } from '../support/sync-requests';
import { createProjectWithMembers, setPlan } from '../support/team-factories';

const CONTENT_ROLES = { create: EDITOR_OR_HIGHER, update: EDITOR_OR_HIGHER, delete: EDITOR_OR_HIGHER };
const MANAGEMENT_ROLES = { create: MANAGER_OR_HIGHER, update: MANAGER_OR_HIGHER, delete: MANAGER_OR_HIGHER };

const ALLOWED_ROLES: Record<WritableTable, Record<Operation, Role[]>> = {
  projects: { ...MANAGEMENT_ROLES, delete: OWNER_ONLY },
  phases: MANAGEMENT_ROLES,
  reports: MANAGEMENT_ROLES,
  photos: CONTENT_ROLES,
  markups: CONTENT_ROLES,
  issues: CONTENT_ROLES,
  issue_photos: CONTENT_ROLES,
  comments: CONTENT_ROLES,
  measurements: CONTENT_ROLES,
};

const TRANSITION_ROLES: Record<IssueStatus, Partial<Record<IssueStatus, Role[]>>> = {
  open: { in_progress: EDITOR_OR_HIGHER },
  in_progress: { resolved: EDITOR_OR_HIGHER },
  resolved: { closed: EDITOR_OR_HIGHER, open: EDITOR_OR_HIGHER },
  closed: { open: MANAGER_OR_HIGHER },
};

const server = await startSuiteServer();

describe.each(writableTableSchema.options)('%s', async (table) => {
  const team = await createProjectWithMembers(server);
  await setPlan(server, team.owner, 'pro');
  const sharedRecordIds = await createRecordSet(team.owner);
  const cases = (['create', 'update', 'delete'] as const).flatMap((operation) =>
    roleSchema.options.map((role) => ({ operation, role, isAllowed: ALLOWED_ROLES[table][operation].includes(role) })),
  );

  test.each(cases)('$operation by $role is allowed: $isAllowed', async ({ operation, role, isAllowed }) => {
    const recordIds = operation === 'delete' && isAllowed ? await createRecordSet(team.owner) : sharedRecordIds;

    const rejections = await pushMutations(team[role], [buildMutation(table, operation, recordIds)]);

    expect(rejections).toMatchObject(isAllowed ? [] : [{ code: 'permission_denied' }]);
  });
});

describe.each(ISSUE_STATUSES)('an issue with status %s', async (from) => {
  const team = await createProjectWithMembers(server);
  const cases = ISSUE_STATUSES.filter((to) => to !== from).flatMap((to) =>
    roleSchema.options.map((role) => ({ to, role, isAllowed: TRANSITION_ROLES[from][to]?.includes(role) ?? false })),
  );

  test.each(cases)('can be set to $to by $role: $isAllowed', async ({ to, role, isAllowed }) => {
    const { id } = await createIssue(team.owner, team.project);
    await server.context.database('issues').where({ id }).update({ status: from });

    const rejections = await pushUpdate(team[role], 'issues', id, { status: to }, { from_status: from });

    expect(rejections).toHaveLength(isAllowed ? 0 : 1);
    expect((await pullRecord(team.owner, 'issues', id)).status).toBe(isAllowed ? to : from);
  });
});
