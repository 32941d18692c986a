import type { ImagePoint, Shape } from '@site-inspection/domain/records/markup';
import { useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { createStore } from 'zustand';
import type { Point } from '../photos/fit-image';
import { convertFramePoint, type Zoom, type ZoomBounds } from '../photos/zoom-math';
import { buildShapePoints, findShapeAt, getShapeBounds, moveShape } from './shape-editing';
import type { MarkupEditor } from './use-markup-editor';

/** All in points of the screen. */
const HIT_TOLERANCE = 24;
const DRAG_START_DISTANCE = 4;
const MIN_SHAPE_SIZE = 8;

/** A finger that is down. */
interface Stroke {
  zoom: Zoom;
  path: [ImagePoint, ...ImagePoint[]];
  /** The shape that the drag draws or moves, as it was at the start. */
  shape: Shape | null;
}

interface DrawingOptions {
  editor: MarkupEditor;
  bounds: ZoomBounds;
  zoom: SharedValue<Zoom>;
  showActiveShape: (shape: Shape | null) => void;
  onEditText: (shape: Shape) => void;
}

/** One finger draws, selects or moves. Only the start and the end of a drag change React state. */
export function useDrawingGesture({
  editor,
  bounds,
  zoom,
  showActiveShape,
  onEditText,
}: DrawingOptions): ComposedGesture {
  const [strokeStore] = useState(() => createStore<Stroke | null>(() => null));
  const { tool, shapes } = editor;
  const isMoving = tool === 'select' || tool === 'text';

  function findTouchedShape(point: ImagePoint): Shape | null {
    const candidates = tool === 'text' ? shapes.filter(({ type }) => type === 'text') : shapes;
    return findShapeAt(candidates, point, bounds.image, HIT_TOLERANCE / zoom.get().scale);
  }

  function getDraggedShape({ path, shape }: Stroke): Shape | null {
    if (!shape) return null;
    if (!isMoving) return { ...shape, points: buildShapePoints(shape.type, path) };
    const [start] = path;
    const end = path.at(-1) ?? start;
    return moveShape(shape, [end[0] - start[0], end[1] - start[1]]);
  }

  function beginStroke(point: Point): void {
    strokeStore.setState({ zoom: zoom.get(), path: [convertFramePoint(point, zoom.get(), bounds)], shape: null });
  }

  function startDrag(event: Point & { numberOfPointers: number }): void {
    const stroke = strokeStore.getState();
    if (!stroke || event.numberOfPointers > 1) return cancelStroke();
    const shape = isMoving ? findTouchedShape(stroke.path[0]) : editor.createShape(tool, stroke.path[0]);
    if (isMoving) editor.selectShape(shape);
    strokeStore.setState({ shape });
    extendDrag(event);
  }

  function extendDrag(event: Point & { numberOfPointers: number }): void {
    const stroke = strokeStore.getState();
    if (!stroke) return;
    // The first finger of a pinch must not leave a mark.
    if (event.numberOfPointers > 1) return cancelStroke();
    stroke.path.push(convertFramePoint(event, stroke.zoom, bounds));
    showActiveShape(getDraggedShape(stroke));
  }

  function endDrag(_event: unknown, isCompleted: boolean): void {
    const stroke = strokeStore.getState();
    const shape = stroke && getDraggedShape(stroke);
    if (!shape || !isCompleted) return cancelStroke();
    const { width, height } = getShapeBounds(shape, bounds.image);
    if (!isMoving && Math.hypot(width, height) * stroke.zoom.scale < MIN_SHAPE_SIZE) return cancelStroke();
    editor.commitShape(shape);
  }

  function cancelStroke(): void {
    strokeStore.setState(null);
    showActiveShape(editor.selectedShape);
  }

  function handleTap(event: Point): void {
    const point = convertFramePoint(event, zoom.get(), bounds);
    if (tool === 'select') editor.selectShape(findTouchedShape(point));
    if (tool !== 'text') return;
    const shape = findTouchedShape(point) ?? editor.createShape('text', point);
    if (shape) onEditText(shape);
  }

  // The worklets plugin would compile handlers that are attached in these two chains, and break their hoisting.
  const dragGesture = Gesture.Pan()
    .withTestId('drag')
    .runOnJS(true)
    .minDistance(isMoving ? MIN_SHAPE_SIZE : DRAG_START_DISTANCE);
  const tapGesture = Gesture.Tap().withTestId('tap').runOnJS(true);
  return Gesture.Race(
    dragGesture.onBegin(beginStroke).onStart(startDrag).onUpdate(extendDrag).onEnd(endDrag),
    tapGesture.onStart(handleTap),
  );
}
