import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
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

/** Like `useLiveQuery`, but a change after the first read causes no render until the calling screen is focused. */
export function useFocusedLiveQuery<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  filter?: RecordFilter,
): readonly LocalRecord<Table>[] | undefined {
  const navigation = useNavigation();
  const query = getLiveQuery(database, table, filter);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let isLoading = query.peekRecords() === undefined;
      const removeFocusListener = navigation.addListener('focus', onChange);
      const unsubscribe = query.subscribe(() => {
        if (isLoading || navigation.isFocused()) onChange();
        isLoading = false;
      });
      return () => {
        removeFocusListener();
        unsubscribe();
      };
    },
    [navigation, query],
  );
  return useSyncExternalStore(subscribe, query.getSnapshot);
}
