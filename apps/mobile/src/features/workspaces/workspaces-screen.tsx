import type { ReactNode } from 'react';
import { ListSkeleton } from '../../ui/progress';
import { Screen } from '../../ui/screen';

export function WorkspacesScreen(): ReactNode {
  return (
    <Screen>
      <ListSkeleton />
    </Screen>
  );
}
