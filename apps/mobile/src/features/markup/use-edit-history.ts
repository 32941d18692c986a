import type { Photo } from '@site-inspection/domain/records/photo';
import { useEffect, useState } from 'react';
import { useServices } from '../../services/context';
import { showToast } from '../../ui/toast';
import { useWorkspace } from '../workspaces/workspace-context';
import { openDraftFile } from './markup-draft';
import { EMPTY_EDIT, hasChanges, type MarkupEdit } from './markup-edit';

interface HistoryState {
  edits: readonly MarkupEdit[];
  /** How many of `edits` apply. The others can be redone. */
  appliedCount: number;
}

const EMPTY_HISTORY: HistoryState = { edits: [], appliedCount: 0 };

export interface EditHistory {
  edit: MarkupEdit;
  /** False until the stored draft has been read. */
  isLoaded: boolean;
  canUndo: boolean;
  canRedo: boolean;
  pushEdit: (edit: MarkupEdit) => void;
  undoEdit: () => void;
  redoEdit: () => void;
  clearHistory: () => void;
}

/** Undo and redo over the unsaved edit of `photo`, which is also stored as a draft after every step. */
export function useEditHistory(photo: Photo): EditHistory {
  const { monitoring } = useServices();
  const { client } = useWorkspace();
  const [draftFile] = useState(() => openDraftFile(client, photo));
  const [state, setState] = useState<HistoryState | null>(null);
  const { edits, appliedCount } = state ?? EMPTY_HISTORY;

  useEffect(() => {
    async function restoreDraft(): Promise<void> {
      const draft = await draftFile.readDraft().catch(monitoring.reportError);
      if (!draft || !hasChanges(draft)) return setState(EMPTY_HISTORY);
      setState({ edits: [draft], appliedCount: 1 });
      showToast('Your unsaved drawing was restored');
    }
    void restoreDraft();
  }, [draftFile, monitoring]);

  function updateState(nextState: HistoryState): void {
    setState(nextState);
    draftFile.writeDraft(getCurrentEdit(nextState)).catch(monitoring.reportError);
  }

  return {
    edit: getCurrentEdit({ edits, appliedCount }),
    isLoaded: state !== null,
    canUndo: appliedCount > 0,
    canRedo: appliedCount < edits.length,
    pushEdit: (edit) => updateState({ edits: [...edits.slice(0, appliedCount), edit], appliedCount: appliedCount + 1 }),
    undoEdit: () => updateState({ edits, appliedCount: appliedCount - 1 }),
    redoEdit: () => updateState({ edits, appliedCount: appliedCount + 1 }),
    clearHistory: () => updateState(EMPTY_HISTORY),
  };
}

function getCurrentEdit({ edits, appliedCount }: HistoryState): MarkupEdit {
  return edits[appliedCount - 1] ?? EMPTY_EDIT;
}
