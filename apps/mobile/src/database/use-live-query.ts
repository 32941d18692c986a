import { useNavigation } from 'expo-router';
import { useCallback, useSyncExternalStore } from 'react';
import { addAppearListener, type ScreenNavigation } from './appear-listener';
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

/** Like `useLiveQuery`, but a change after the first read causes no render while the calling screen is covered. */
export function useFocusedLiveQuery<Table extends LocalTable>(
  database: LocalDatabase,
  table: Table,
  filter?: RecordFilter,
): readonly LocalRecord<Table>[] | undefined {
  const navigation = useNavigation<ScreenNavigation>();
  const query = getLiveQuery(database, table, filter);
  const subscribe = useCallback(
    (onChange: () => void) => {
      let isLoading = query.peekRecords() === undefined;
      const removeAppearListener = addAppearListener(navigation, onChange);
      const unsubscribe = query.subscribe(() => {
        if (isLoading || navigation.isFocused()) onChange();
        isLoading = false;
      });
      return () => {
        removeAppearListener();
        unsubscribe();
      };
    },
    [navigation, query],
  );
  return useSyncExternalStore(subscribe, query.getSnapshot);
}
