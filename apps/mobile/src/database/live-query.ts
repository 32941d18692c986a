import type { Fields } from '@site-inspection/domain/field-merge';
import type { LocalDatabase, RecordEvent, RecordFilter } from './local-database';
import type { LocalRecord, LocalTable } from './tables';

/** The records that match a filter, kept current while it has subscribers. An unchanged record keeps its identity. */
export interface LiveQuery<Item> {
  subscribe: (onChange: () => void) => () => void;
  /** Undefined until the first read completes. Throws if that read failed. The order is unspecified. */
  getSnapshot: () => readonly Item[] | undefined;
  /** Like `getSnapshot`, but undefined after a failed read. */
  peekRecords: () => readonly Item[] | undefined;
}

const queriesByDatabase = new WeakMap<LocalDatabase, Map<string, LiveQuery<unknown>>>();

/** Returns the same query for the same arguments, so that screens share one read and one copy of the records. */
export function getLiveQuery<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  filter: RecordFilter = {},
): LiveQuery<LocalRecord<Table>> {
  const queries = queriesByDatabase.get(database) ?? new Map<string, LiveQuery<unknown>>();
  queriesByDatabase.set(database, queries);
  const key = JSON.stringify([table, filter]);
  const query = queries.get(key) ?? createLiveQuery(database, table, filter);
  queries.set(key, query);
  return query as LiveQuery<LocalRecord<Table>>;
}

function createLiveQuery<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  filter: RecordFilter,
): LiveQuery<LocalRecord<Table>> {
  const listeners = new Set<() => void>();
  let result: { records?: LocalRecord<Table>[]; error?: unknown } = {};
  let stopWatching: (() => void) | undefined;

  function publishResult(nextResult: typeof result): void {
    result = nextResult;
    for (const listener of listeners) listener();
  }

  return {
    subscribe(onChange) {
      listeners.add(onChange);
      stopWatching ??= watchRecords(database, table, filter, publishResult);
      return () => {
        listeners.delete(onChange);
        if (listeners.size > 0) return;
        stopWatching?.();
        stopWatching = undefined;
        result = {};
      };
    },
    getSnapshot() {
      if (result.error) throw new Error(`reading table ${table} failed`, { cause: result.error });
      return result.records;
    },
    peekRecords: () => result.records,
  };
}

function watchRecords<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  filter: RecordFilter,
  onResult: (result: { records?: LocalRecord<Table>[]; error?: unknown }) => void,
): () => void {
  const columns = Object.keys(filter);
  const recordsById = new Map<string, LocalRecord<Table>>();
  // Batches that commit during the first read are applied after it.
  let earlyEvents: RecordEvent<Table>[] | null = [];
  let isActive = true;

  function isMatch(record: Fields): boolean {
    return columns.every((column) => record[column] === filter[column]);
  }

  function applyEvents(events: readonly RecordEvent<Table>[]): boolean {
    let hasChanged = false;
    for (const { id, record } of events) {
      if (record && isMatch(record)) recordsById.set(id, record);
      else if (!recordsById.delete(id)) continue;
      hasChanged = true;
    }
    return hasChanged;
  }

  const unsubscribe = database.subscribeToTable(table, (events) => {
    if (earlyEvents) earlyEvents = earlyEvents.concat(events);
    else if (applyEvents(events)) onResult({ records: [...recordsById.values()] });
  });

  database.fetchRecords(table, filter).then(
    (records) => {
      for (const record of records) recordsById.set(record.id, record);
      applyEvents(earlyEvents ?? []);
      earlyEvents = null;
      if (isActive) onResult({ records: [...recordsById.values()] });
    },
    (error: unknown) => isActive && onResult({ error }),
  );

  return () => {
    isActive = false;
    unsubscribe();
  };
}
