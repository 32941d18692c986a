import { expect, test } from 'vitest';
import { findNextPage, type RelayedPage } from './sync';

const page: RelayedPage = {
  since: 10,
  timestamp: 12,
  latest_version: 12,
  has_more: false,
  changes: {},
  acknowledged_mutation_ids: [],
  sync_epoch: 'current',
  restored_version: null,
};
const message = { workspace_id: 'workspace', sync_version: 12, page };

test.each([10, 11])('a relayed page from 10 to 12 replaces the pull of a client at %i', (last_pulled_at) => {
  expect(findNextPage(message, { last_pulled_at, sync_epoch: 'current' })).toBe(page);
});

test.each([
  ['lacks earlier rows', 9, 'current'],
  ['has its rows', 12, 'current'],
  ['has another sync_epoch', 10, 'earlier'],
])('a relayed page is ignored by a client that %s', (_description, last_pulled_at, sync_epoch) => {
  expect(findNextPage(message, { last_pulled_at, sync_epoch })).toBeNull();
});
