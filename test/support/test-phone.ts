import { randomUUID } from 'node:crypto';
import type { Project } from '@site-inspection/domain/records/project';
import type { CreateFields } from '@site-inspection/domain/tables';
import { listPendingItems } from '@site-inspection/mobile/src/sync/work-items';
import { onTestFinished } from 'vitest';
import { closePhone, openPhone, type TestPhone } from './phone-runtime';
import { SITE_CENTER } from './record-factories';
import { createJpeg } from './test-images';
import type { TestMember } from './test-users';
import { waitUntil } from './wait-until';

export { restartPhone, type TestPhone } from './phone-runtime';

/** Resolves after the first pull. The phone stops when the current test finishes. */
export async function startPhone(server: { url: string }, member: TestMember): Promise<TestPhone> {
  const phone = await openPhone(server, member);
  onTestFinished(() => closePhone(phone));
  return phone;
}

export function goOffline(phone: TestPhone): void {
  phone.services.network.setConnectionType('none');
}

/** Reconnects, and resolves when nothing is pending and the phone has pulled the result. */
export async function syncPhone({ services, client }: TestPhone): Promise<void> {
  services.network.setConnectionType('wifi');
  await client.syncNow();
  await waitUntil(() => listPendingItems(client.store.getState()).length === 0);
  await client.syncNow();
}

/** Saves a new photo as the camera does, and returns its id. */
export async function takePhoto(
  { services, client }: TestPhone,
  project: Pick<Project, 'id'>,
  jpeg?: Buffer,
): Promise<string> {
  const id = randomUUID();
  const sourceUri = `${services.files.cacheDirectory}${id}.jpg`;
  await services.files.writeBytes(sourceUri, jpeg ?? (await createJpeg()));
  await client.saveMedia({
    table: 'photos',
    operation: 'create',
    id,
    sourceUri,
    fields: { project_id: project.id, taken_at: Date.now(), width: 800, height: 600 },
  });
  return id;
}

export async function addIssue(
  { client }: TestPhone,
  project: Pick<Project, 'id'>,
  fields: Partial<CreateFields<'issues'>> = {},
): Promise<string> {
  const id = randomUUID();
  await client.writeChanges([
    {
      table: 'issues',
      operation: 'create',
      id,
      fields: { project_id: project.id, number: 1, title: 'Cracked slab', ...SITE_CENTER, ...fields },
    },
  ]);
  return id;
}
