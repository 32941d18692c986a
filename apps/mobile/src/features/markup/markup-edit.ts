import { indexById } from '@site-inspection/domain/collections';
import type { Shape } from '@site-inspection/domain/records/markup';

/** What the user changed since the last save. It is the editor's state, its draft, and the fields that Save writes. */
export interface MarkupEdit {
  shapes: Shape[];
  removed_shape_ids: string[];
}

export const EMPTY_EDIT: MarkupEdit = { shapes: [], removed_shape_ids: [] };

export function hasChanges(edit: MarkupEdit): boolean {
  return edit.shapes.length + edit.removed_shape_ids.length > 0;
}

/** A replaced shape keeps its index, as it does when the edit is saved. */
export function applyEdit(savedShapes: readonly Shape[], edit: MarkupEdit): Shape[] {
  return [...indexById([...savedShapes, ...edit.shapes]).values()].filter(
    ({ id }) => !edit.removed_shape_ids.includes(id),
  );
}

export function setShape(edit: MarkupEdit, shape: Shape): MarkupEdit {
  return { ...edit, shapes: [...indexById([...edit.shapes, shape]).values()] };
}

/** Removing a shape that was never saved leaves no trace of it. */
export function removeShape(edit: MarkupEdit, shapeId: string, savedShapes: readonly Shape[]): MarkupEdit {
  const removedIds = [...edit.removed_shape_ids, shapeId];
  return {
    shapes: edit.shapes.filter(({ id }) => id !== shapeId),
    removed_shape_ids: savedShapes.map(({ id }) => id).filter((id) => removedIds.includes(id)),
  };
}
