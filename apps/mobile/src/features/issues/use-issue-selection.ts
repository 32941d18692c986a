import { toggleValue } from '@site-inspection/domain/collections';
import type { Issue } from '@site-inspection/domain/records/issue';
import { useCallback, useState } from 'react';
import { useServices } from '../../services/context';
import { usePermission } from '../workspaces/workspace-context';

interface IssueSelection {
  /** Null unless the user is selecting. */
  selectedIds: ReadonlySet<string> | null;
  /** Only those that are still listed, so that an action never changes an issue that a filter hides. */
  selectedIssues: readonly Issue[];
  isAllSelected: boolean;
  toggleIssue: (issue: Issue) => void;
  toggleAll: () => void;
  startSelecting: () => void;
  stopSelecting: () => void;
}

export function useIssueSelection(listedIssues: readonly Issue[]): IssueSelection {
  const { playHaptic } = useServices();
  const canEdit = usePermission('edit_content');
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const selectedIssues = listedIssues.filter(({ id }) => selectedIds?.has(id));
  const isAllSelected = selectedIssues.length === listedIssues.length;
  const toggleIssue = useCallback(
    (issue: Issue) => {
      playHaptic('selection');
      setSelectedIds((ids) => new Set(toggleValue([...(ids ?? [])], issue.id)));
    },
    [playHaptic],
  );
  return {
    selectedIds: canEdit ? selectedIds : null,
    selectedIssues,
    isAllSelected,
    toggleIssue,
    toggleAll: () => setSelectedIds(new Set(isAllSelected ? [] : listedIssues.map(({ id }) => id))),
    startSelecting: () => setSelectedIds(new Set()),
    stopSelecting: () => setSelectedIds(null),
  };
}
