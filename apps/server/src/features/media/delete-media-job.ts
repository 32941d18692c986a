import { z } from 'zod';
import { defineWorker } from '../../jobs/worker';

export const DELETE_MEDIA_JOB = {
  name: 'delete-media',
  payloadSchema: z.object({ prefixes: z.array(z.string().min(1)) }),
};

export const deleteMediaWorker = defineWorker(DELETE_MEDIA_JOB, async ({ mediaStore }, { prefixes }) => {
  for (const prefix of prefixes) await mediaStore.deletePrefix(prefix);
});
