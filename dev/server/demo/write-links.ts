import { type CreateLinkRequest, createLinkRequestSchema } from '@site-inspection/domain/api/links';
import { DAY_MS, MINUTE_MS } from '@site-inspection/domain/clock';
import type { ServerContext } from '@site-inspection/server/src/context';
import type { Rows } from '@site-inspection/server/src/database/rows';
import { createLink } from '@site-inspection/server/src/features/links/create-link';
import type { LinkRow } from '@site-inspection/server/src/features/links/link-rows';
import type { Member } from '@site-inspection/server/src/http/authentication';
import { DEMO_PASSWORD } from './demo-accounts';

interface LinkDefinition {
  fields: Pick<CreateLinkRequest, 'name' | 'password' | 'show_measurements'>;
  /** All phases by default. */
  phaseName?: string;
  ageDays: number;
  lifetimeDays: number | null;
  /** One entry a day, from the day of creation. */
  dailyOpenCounts: number[];
  isRevoked?: boolean;
}

const LINKS: LinkDefinition[] = [
  {
    fields: { name: 'Harbor Engineering', show_measurements: true },
    ageDays: 29,
    lifetimeDays: 60,
    dailyOpenCounts: [4, 2, 1, 0, 0, 1, 2, 5, 3, 1, 0, 0, 2, 1, 6, 3, 2, 1, 0, 1, 3, 7, 4, 2, 0, 1, 3, 9, 6, 4],
  },
  {
    fields: { name: 'Insurer', password: DEMO_PASSWORD, show_measurements: true },
    phaseName: 'Demolition',
    ageDays: 2,
    lifetimeDays: 30,
    dailyOpenCounts: [2, 1],
  },
  { fields: { name: 'Paving contractor' }, phaseName: 'Rebuild', ageDays: 0, lifetimeDays: null, dailyOpenCounts: [] },
  {
    fields: { name: 'Tender review' },
    phaseName: 'Survey',
    ageDays: 12,
    lifetimeDays: 7,
    dailyOpenCounts: [5, 3, 0, 2, 1],
  },
  {
    fields: { name: 'Previous contractor' },
    phaseName: 'Survey',
    ageDays: 11,
    lifetimeDays: 30,
    dailyOpenCounts: [1, 1],
    isRevoked: true,
  },
];

export async function writeLinks(context: ServerContext, member: Member, projectId: string): Promise<void> {
  const phases = await context.database<Rows['phases']>('phases').where({ project_id: projectId });
  for (const { fields, phaseName, ageDays, lifetimeDays, dailyOpenCounts, isRevoked } of LINKS) {
    const createdAt = context.clock.getTime() - ageDays * DAY_MS - 60 * MINUTE_MS;
    const linkFields = createLinkRequestSchema.parse({
      ...fields,
      kind: 'project',
      phase_ids: phases.filter(({ name }) => phaseName === undefined || name === phaseName).map(({ id }) => id),
      expires_at: lifetimeDays === null ? null : createdAt + lifetimeDays * DAY_MS,
    });
    const { id } = await createLink({ ...context, clock: { getTime: () => createdAt } }, member, projectId, linkFields);
    const accesses = dailyOpenCounts.flatMap((openCount, dayIndex) =>
      Array.from({ length: openCount }, (_value, openIndex) => ({
        link_id: id,
        event: 'open',
        at: createdAt + dayIndex * DAY_MS + (openIndex + 1) * 5 * MINUTE_MS,
        visitor_hash: `demo-${dayIndex}-${openIndex % 3}`,
      })),
    );
    await context.database.batchInsert('link_accesses', accesses);
    if (isRevoked) await context.database<LinkRow>('share_links').where({ id }).update({ revoked: true });
  }
}
