import { randomInt, randomUUID } from 'node:crypto';
import { DEFAULT_LINK_LIFETIME_DAYS, type LinkFields, type ShareLink } from '@site-inspection/domain/api/links';
import { DAY_MS } from '@site-inspection/domain/clock';
import { groupByKey } from '@site-inspection/domain/collections';
import { AppError } from '@site-inspection/domain/errors';
import { findReportConflicts } from '@site-inspection/domain/link-content';
import { assertPlanCapacity } from '@site-inspection/domain/plan-limits';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import { getRow } from '../../database/queries';
import type { Member } from '../../http/authentication';
import { hashPassword } from '../auth/passwords';
import { runMemberTransaction } from '../sync/workspace-transaction';
import { countActiveLinks, getLink, type LinkRow } from './link-rows';
import { loadProjectContent } from './project-rows';

const TOKEN_LENGTH = 32;
/** No punctuation: a chat app can end a URL before a final `-` or `_`. */
const TOKEN_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';
const MAX_LISTED_CONFLICT_COUNT = 5;
const REPORT_LINK_FILTERS = { phase_ids: [], include_null_phase: false, issue_ids: [], show_measurements: false };

export async function createLink(
  context: ServerContext,
  member: Member,
  projectId: string,
  { password, expires_at: requestedExpiry, ...fields }: LinkFields,
): Promise<ShareLink> {
  const now = context.clock.getTime();
  const link: LinkRow = {
    ...fields,
    ...(fields.kind === 'report' && REPORT_LINK_FILTERS),
    id: randomUUID(),
    workspace_id: member.workspaceId,
    project_id: projectId,
    token: generateToken(),
    expires_at: resolveExpiry(requestedExpiry, now),
    password_hash: password === null ? null : await hashPassword(context, password),
    expired: false,
    revoked: false,
    created_by: member.userId,
    created_at: now,
  };

  await runMemberTransaction(context, member, 'manage_projects', async ({ sql, workspace }) => {
    // The project may have been deleted while the request waited for the lock.
    await getRow(sql, 'projects', projectId);
    assertPlanCapacity(workspace.plan, 'links', await countActiveLinks(sql, workspace.id, now));
    await assertProjectHasRows(sql, projectId, 'phases', link.phase_ids);
    await assertProjectHasRows(sql, projectId, 'issues', link.issue_ids ?? []);
    if (link.report_id !== null) await assertReportAllowed(sql, link, link.report_id);
    await sql<LinkRow>('share_links').insert(link);
  });
  return getLink(context, link.id);
}

function resolveExpiry(expiresAt: number | null | undefined, now: number): number | null {
  if (expiresAt === undefined) return now + DEFAULT_LINK_LIFETIME_DAYS * DAY_MS;
  if (expiresAt !== null && expiresAt <= now) {
    throw new AppError('invalid_input', `expires_at ${expiresAt} is not after the current time ${now}`);
  }
  return expiresAt;
}

async function assertProjectHasRows(
  sql: Knex.Transaction,
  projectId: string,
  table: 'phases' | 'issues' | 'reports',
  ids: string[],
): Promise<void> {
  const projectRowIds = new Set(await sql<{ id: string }>(table).where('project_id', projectId).pluck('id'));
  const unknownId = ids.find((id) => !projectRowIds.has(id));
  if (unknownId) throw new AppError('invalid_reference', `project ${projectId} has no ${table} row ${unknownId}`);
}

async function assertReportAllowed(sql: Knex.Transaction, link: LinkRow, reportId: string): Promise<void> {
  await assertProjectHasRows(sql, link.project_id, 'reports', [reportId]);
  const report = await getRow(sql, 'reports', reportId);
  if (report.sha256 === null) throw new AppError('report_not_uploaded', `report ${reportId} has no file yet`);
  if (link.kind === 'report') return;

  const conflicts = findReportConflicts(await loadProjectContent(sql, link.project_id), link, report.manifest);
  if (conflicts.length === 0) return;
  const details = [...groupByKey(conflicts, ({ table }) => table)].map(([table, tableConflicts]) => {
    const ids = tableConflicts.slice(0, MAX_LISTED_CONFLICT_COUNT).map(({ id }) => String(id));
    return `${tableConflicts.length} of ${table} (${ids.join(', ')})`;
  });
  throw new AppError('report_exceeds_link', `report ${reportId} shows rows that the link hides: ${details.join('; ')}`);
}

function generateToken(): string {
  return Array.from({ length: TOKEN_LENGTH }, () => TOKEN_ALPHABET.charAt(randomInt(TOKEN_ALPHABET.length))).join('');
}
