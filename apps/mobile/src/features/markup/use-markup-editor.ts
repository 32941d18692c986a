import { MAX_SHAPE_COUNT } from '@site-inspection/domain/limits';
import type { ImagePoint, Shape } from '@site-inspection/domain/records/markup';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useMemo, useState } from 'react';
import { useServices } from '../../services/context';
import { showToast } from '../../ui/toast';
import { usePreference } from '../auth/account-context';
import { applyEdit, removeShape, setShape } from './markup-edit';
import { type ShapeStyle, STYLE_PREFERENCE, type Tool } from './markup-style';
import { normalizePoint } from './shape-editing';
import { type EditHistory, useEditHistory } from './use-edit-history';

export const SHAPE_LIMIT_MESSAGE = `A photo can have ${MAX_SHAPE_COUNT} shapes. Delete some first.`;

export interface MarkupEditor {
  history: EditHistory;
  /** The saved shapes, which follow teammates' changes, with the unsaved edit applied. */
  shapes: readonly Shape[];
  tool: Tool;
  selectTool: (tool: Tool) => void;
  selectedShape: Shape | null;
  selectShape: (shape: Shape | null) => void;
  /** That of the selected shape, or else of the next new one. */
  style: ShapeStyle;
  changeStyle: (changes: Partial<ShapeStyle>) => void;
  /** Returns a shape that is not in the drawing yet. At the shape limit it tells the user and returns null. */
  createShape: (type: Shape['type'], point: ImagePoint) => Shape | null;
  commitShape: (shape: Shape) => void;
  deleteShape: (shape: Shape) => void;
}

export function useMarkupEditor(photo: Photo, savedShapes: readonly Shape[]): MarkupEditor {
  const { createUuid, playHaptic } = useServices();
  const history = useEditHistory(photo);
  const shapes = useMemo(() => applyEdit(savedShapes, history.edit), [savedShapes, history.edit]);
  const [tool, setTool] = useState<Tool>('arrow');
  const [selectedId, setSelectedId] = useState<string>();
  const [defaultStyle, setDefaultStyle] = usePreference(STYLE_PREFERENCE);
  const selectedShape = shapes.find(({ id }) => id === selectedId) ?? null;

  function commitShape(shape: Shape): void {
    history.pushEdit(setShape(history.edit, shape));
  }

  return {
    history,
    shapes,
    tool,
    selectedShape,
    style: selectedShape ?? defaultStyle,
    commitShape,
    selectShape: (shape) => setSelectedId(shape?.id),
    deleteShape: (shape) => history.pushEdit(removeShape(history.edit, shape.id, savedShapes)),
    selectTool(nextTool) {
      playHaptic('selection');
      setSelectedId(undefined);
      setTool(nextTool);
    },
    changeStyle(changes) {
      setDefaultStyle({ ...defaultStyle, ...changes });
      if (selectedShape) commitShape({ ...selectedShape, ...changes });
    },
    createShape(type, point) {
      if (shapes.length < MAX_SHAPE_COUNT)
        return { id: createUuid(), type, points: [normalizePoint(point)], ...defaultStyle };
      showToast(SHAPE_LIMIT_MESSAGE);
      return null;
    },
  };
}
