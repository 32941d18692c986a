import { randomUUID } from 'node:crypto';
import type { MediaTable } from '@site-inspection/domain/api/media';
import type { NewMedia } from '@site-inspection/mobile/src/sync/save-media';
import { expect, test } from 'vitest';
import { createOwnedProject, REPORT_PDF } from '../support/record-factories';
import { startSuiteServer } from '../support/suite-server';
import { pullRecords } from '../support/sync-requests';
import { createJpeg } from '../support/test-images';
import { restartPhone, startPhone, syncPhone, type TestPhone } from '../support/test-phone';
import { waitUntil } from '../support/wait-until';

const server = await startSuiteServer();
const FILE_BYTES = { photos: await createJpeg({ width: 16, height: 16 }), reports: REPORT_PDF };

/** The process ends when it has made `remainingCallCount` more calls: every later call throws. */
interface ProcessLifetime {
  remainingCallCount: number;
}

function limitCalls<Service extends object>(service: Service, lifetime: ProcessLifetime): Service {
  return new Proxy(service, {
    get(target, key) {
      const value: unknown = Reflect.get(target, key);
      if (typeof value !== 'function') return value;
      return (...parameters: unknown[]): unknown => {
        lifetime.remainingCallCount -= 1;
        if (lifetime.remainingCallCount < 0) throw new Error('process ended');
        return Reflect.apply(value, target, parameters);
      };
    },
  });
}

/** Saves `media` in a process that ends after `callCount` calls, and restarts. Returns whether it ended early. */
async function runInterruptedSave(
  phone: TestPhone,
  media: NewMedia,
  callCount: number,
): Promise<{ hasEnded: boolean }> {
  const { services } = phone;
  const lifetime = { remainingCallCount: Infinity };
  phone.services = {
    ...services,
    files: limitCalls(services.files, lifetime),
    images: limitCalls(services.images, lifetime),
    transfers: limitCalls(services.transfers, lifetime),
    createDatabaseAdapter: (options) => limitCalls(services.createDatabaseAdapter(options), lifetime),
  };
  await restartPhone(phone);
  await services.files.writeBytes(media.sourceUri, FILE_BYTES[media.table]);

  lifetime.remainingCallCount = callCount;
  await Promise.allSettled([phone.client.saveMedia(media)]);
  await waitUntil(
    () =>
      lifetime.remainingCallCount < 0 || phone.client.store.getState().uploads.get(media.id)?.upload_state === 'done',
  );
  const isDone = phone.client.store.getState().uploads.get(media.id)?.upload_state === 'done';

  phone.services = services;
  await restartPhone(phone);
  return { hasEnded: !isDone };
}

test.each<MediaTable>(['photos', 'reports'])(
  'ending the process after each file or database call of a save in %s loses and duplicates nothing',
  async (table) => {
    const { owner, project } = await createOwnedProject(server);
    const phone = await startPhone(server, owner);
    const { files } = phone.services;
    const fields = { project_id: project.id, title: 'Weekly walk', taken_at: 0, width: 16, height: 16 };
    const ids: string[] = [];

    for (let hasEnded = true; hasEnded;) {
      const id = randomUUID();
      ids.push(id);
      const media: NewMedia = { table, operation: 'create', id, fields, sourceUri: files.cacheDirectory + id };
      ({ hasEnded } = await runInterruptedSave(phone, media, ids.length));
      await syncPhone(phone);
    }

    const records = await pullRecords(owner, table);
    const filePaths = await files.listFiles(files.documentDirectory);
    const fileHashes = await Promise.all(filePaths.map((path) => files.computeSha256(files.documentDirectory + path)));
    expect(ids.length).toBeGreaterThan(20);
    expect(records.map(({ id }) => id)).toEqual(ids);
    expect(records.map(({ sha256 }) => sha256)).toEqual(fileHashes);
  },
  120_000,
);
