import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useColors } from './theme';
import { useAction } from './use-action';

/** Returns the `refreshControl` of a list. It spins until `refreshContent` settles. */
export function useRefreshControl(refreshContent: () => Promise<unknown>): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const { run, isRunning } = useAction(() => refreshContent());
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={run}
      tintColor={colors.textSecondary}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
