import { defineNightlyWorker } from '../../jobs/worker';
import type { LinkRow } from './link-rows';

/** Access does not depend on this job: every request compares `expires_at` with the current time. */
export const linkExpiryWorker = defineNightlyWorker('expire-links', async ({ database, clock }) => {
  const now = clock.getTime();
  await database<LinkRow>('share_links')
    .where({ expired: false })
    .where('expires_at', '<=', now)
    .update({ expired: true });
  await database('link_unlock_attempts').where('expires_at', '<=', now).delete();
});
