import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { addAppearListener, type ScreenNavigation } from '../../database/appear-listener';
import { fetchProjectSummaries, type ProjectSummary, SUMMARIZED_TABLES } from '../../database/project-summaries';
import { useWorkspace } from '../workspaces/workspace-context';

/** Returns undefined while the summaries load. A covered screen reads them again only when it appears. */
export function useProjectSummaries(): ProjectSummary[] | undefined {
  const { database, store } = useWorkspace().client;
  const hasCompletedPull = useStore(store, (state) => state.cursor.has_completed_pull);
  const navigation = useNavigation<ScreenNavigation>();
  const [result, setResult] = useState<{ summaries?: ProjectSummary[]; error?: unknown }>({});

  useEffect(() => {
    if (!hasCompletedPull) return;
    let isOutdated = true;

    function readIfOutdated(): void {
      if (!isOutdated) return;
      isOutdated = false;
      fetchProjectSummaries(database).then(
        (summaries) => setResult({ summaries }),
        (error: unknown) => setResult({ error }),
      );
    }

    function handleChange(): void {
      isOutdated = true;
      // A batch reports table by table, so the read starts after all of them.
      if (navigation.isFocused()) queueMicrotask(readIfOutdated);
    }

    readIfOutdated();
    const removers = [
      addAppearListener(navigation, readIfOutdated),
      ...SUMMARIZED_TABLES.map((table) => database.subscribeToTable(table, handleChange)),
    ];
    return () => {
      for (const removeListener of removers) removeListener();
    };
  }, [database, navigation, hasCompletedPull]);

  if (result.error) throw new Error('reading the project summaries failed', { cause: result.error });
  return result.summaries;
}
