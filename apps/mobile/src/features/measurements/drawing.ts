import type { Coordinates, GeoPoint } from '@site-inspection/domain/fields';
import { MAX_MEASUREMENT_POINT_COUNT } from '@site-inspection/domain/limits';
import { computeDistancePx } from '@site-inspection/domain/map-viewport';
import { convertToCoordinates } from './measurement-layout';

/** A second tap this close to the first is the same tap. */
const DOUBLE_TAP_RADIUS_PX = 10;

export interface Drawing {
  points: readonly GeoPoint[];
  /** The drawing before the last edit. */
  previous: Drawing | null;
}

export type DrawingEdit =
  | { type: 'add'; position: Coordinates; zoom: number }
  | { type: 'move'; index: number; position: Coordinates }
  | { type: 'remove'; index: number }
  | { type: 'undo' };

export const EMPTY_DRAWING: Drawing = { points: [], previous: null };

export function editDrawing(drawing: Drawing, edit: DrawingEdit): Drawing {
  const { points } = drawing;
  switch (edit.type) {
    case 'add': {
      const lastPoint = points.at(-1);
      const isRepeated =
        lastPoint !== undefined &&
        computeDistancePx(convertToCoordinates(lastPoint), edit.position, edit.zoom) < DOUBLE_TAP_RADIUS_PX;
      if (isRepeated || points.length >= MAX_MEASUREMENT_POINT_COUNT) return drawing;
      return { points: [...points, [edit.position.lat, edit.position.lng]], previous: drawing };
    }
    case 'move':
      return {
        points: points.map((point, index) => (index === edit.index ? [edit.position.lat, edit.position.lng] : point)),
        previous: drawing,
      };
    case 'remove':
      return { points: points.filter((_point, index) => index !== edit.index), previous: drawing };
    case 'undo':
      return drawing.previous ?? drawing;
  }
}
