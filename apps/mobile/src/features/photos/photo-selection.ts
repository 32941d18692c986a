import type { Photo } from '@site-inspection/domain/records/photo';

export function areAllSelected(selectedIds: ReadonlySet<string>, photos: readonly Photo[]): boolean {
  return photos.every(({ id }) => selectedIds.has(id));
}

/** Deselects `photos` if all of them are selected, and selects them otherwise. */
export function toggleSelection(selectedIds: ReadonlySet<string>, photos: readonly Photo[]): Set<string> {
  const isDeselecting = areAllSelected(selectedIds, photos);
  const nextIds = new Set(selectedIds);
  for (const { id } of photos) {
    if (isDeselecting) nextIds.delete(id);
    else nextIds.add(id);
  }
  return nextIds;
}

/** Like `toggleSelection`, but at most the first of `photos` is selected afterwards. */
export function replaceSelection(selectedIds: ReadonlySet<string>, [photo]: readonly Photo[]): Set<string> {
  return new Set(photo && !selectedIds.has(photo.id) ? [photo.id] : []);
}
