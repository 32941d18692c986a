import { formatCount } from '@site-inspection/domain/format-text';
import { create } from 'zustand';
import type { WorkspaceClient } from '../../sync/workspace-client';
import { classifyFailure } from '../../sync/workspace-state';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import { showToast, TOAST_DURATION_MS } from '../../ui/toast';

/** Longer than the toast, so that Undo works for as long as it is visible. */
const UNDO_WINDOW_MS = TOAST_DURATION_MS + 500;

const useHiddenPhotoStore = create<{ ids: ReadonlySet<string> }>(() => ({ ids: new Set() }));

/** The photos whose deletion can still be undone. */
export function useHiddenPhotoIds(): ReadonlySet<string> {
  return useHiddenPhotoStore((state) => state.ids);
}

/**
 * A deleted id cannot be created again, so this only hides the photos, and deletes them when the Undo
 * window ends. If the process ends first, the photos stay.
 */
export function deletePhotosWithUndo(client: WorkspaceClient, photoIds: readonly string[]): void {
  async function writeDeletions(): Promise<void> {
    try {
      await client.writeChanges(photoIds.map((id) => ({ table: 'photos', operation: 'delete', id })));
    } catch (error) {
      showToast(`Nothing was deleted. ${ERROR_MESSAGES[classifyFailure(client, error)]}`);
    }
    setPhotosHidden(photoIds, false);
  }

  setPhotosHidden(photoIds, true);
  const timer = setTimeout(() => void writeDeletions(), UNDO_WINDOW_MS);
  showToast(`${formatCount(photoIds.length, 'photo')} deleted`, {
    label: 'Undo',
    onPress() {
      clearTimeout(timer);
      setPhotosHidden(photoIds, false);
    },
  });
}

function setPhotosHidden(photoIds: readonly string[], isHidden: boolean): void {
  const ids = new Set(useHiddenPhotoStore.getState().ids);
  for (const id of photoIds) {
    if (isHidden) ids.add(id);
    else ids.delete(id);
  }
  useHiddenPhotoStore.setState({ ids });
}
