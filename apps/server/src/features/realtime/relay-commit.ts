import type { RelayedPage } from '@site-inspection/domain/api/sync';
import type { Knex } from 'knex';
import type { ServerContext } from '../../context';
import { readPage } from '../sync/pull-page';
import type { Commit } from './notifications';
import type { Subscription } from './subscription';

/** Phones pull a larger commit, because a pull is compressed and reports its progress. */
const MAX_RELAYED_ROW_COUNT = 50;
const MAX_RELAYED_JSON_LENGTH = 32_000;

/** A user with a mutation in the page must pull, because only a pull has their acknowledgements and rejections. */
const RECIPIENT_SESSIONS_SQL = `
  SELECT sessions.id FROM sessions JOIN memberships USING (user_id)
  WHERE sessions.id = ANY(:sessionIds) AND memberships.workspace_id = :workspace_id AND status = 'active'
    AND NOT EXISTS (
      SELECT FROM sync_clients JOIN processed_mutations AS mutations ON mutations.client_id = sync_clients.id
      WHERE sync_clients.user_id = sessions.user_id AND mutations.workspace_id = :workspace_id
        AND mutations.sync_version > :since AND mutations.sync_version <= :timestamp
    )`;

/** Sends the version of `commit` to each subscription, with its rows where that saves a pull. Never rejects. */
export async function relayCommit(
  { database, logger }: ServerContext,
  commit: Commit,
  subscriptions: readonly Subscription[],
): Promise<void> {
  if (subscriptions.length === 0) return;
  let page: RelayedPage | undefined;
  let recipientIds = new Set<string>();
  try {
    page = await readRelayedPage(database, commit);
    // Access is checked after the rows are read, so a removed member gets nothing from after the removal.
    if (page) recipientIds = await listRecipientSessionIds(database, commit, page, subscriptions);
  } catch (error) {
    logger.warn({ err: error }, 'reading the rows of a commit failed');
  }
  for (const { sessionId, sendVersion } of subscriptions)
    sendVersion(commit.sync_version, recipientIds.has(sessionId) ? page : undefined);
}

async function readRelayedPage(
  database: Knex,
  { workspace_id, since, sync_version }: Commit,
): Promise<RelayedPage | undefined> {
  if (sync_version - since > MAX_RELAYED_ROW_COUNT) return undefined;
  const page = await readPage(database, { workspace_id, since, client_id: null, limit: MAX_RELAYED_ROW_COUNT });
  return page.has_more || JSON.stringify(page).length > MAX_RELAYED_JSON_LENGTH ? undefined : { ...page, since };
}

async function listRecipientSessionIds(
  database: Knex,
  { workspace_id }: Commit,
  { since, timestamp }: RelayedPage,
  subscriptions: readonly Subscription[],
): Promise<Set<string>> {
  const sessionIds = subscriptions.map(({ sessionId }) => sessionId);
  const { rows } = await database
    .raw<{ rows: { id: string }[] }>(RECIPIENT_SESSIONS_SQL, { workspace_id, since, timestamp, sessionIds })
    .options({ name: 'relay-recipients' });
  return new Set(rows.map(({ id }) => id));
}
