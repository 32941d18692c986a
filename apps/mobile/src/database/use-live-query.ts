import { useSyncExternalStore } from 'react';
import { getLiveQuery } from './live-query';
import type { LocalDatabase, RecordFilter } from './local-database';
import type { LocalRecord, LocalTable } from './tables';

export function useLiveQuery<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  filter?: RecordFilter,
): readonly LocalRecord<Table>[] | undefined {
  const { subscribe, getSnapshot } = getLiveQuery(database, table, filter);
  return useSyncExternalStore(subscribe, getSnapshot);
}
