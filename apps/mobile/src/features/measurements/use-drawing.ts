import type { Coordinates, GeoPoint } from '@site-inspection/domain/fields';
import type { MeasurementKind } from '@site-inspection/domain/records/measurement';
import { useState } from 'react';
import { useServices } from '../../services/context';
import type { MapMarker, MapShape } from '../../services/map';
import { useBackButton } from '../../ui/use-back-button';
import type { MapCamera } from '../map/use-map-camera';
import { type DrawingEdit, editDrawing, EMPTY_DRAWING } from './drawing';
import { buildMeasurementShape, convertToCoordinates, listSegmentLabels } from './measurement-layout';
import { buildLabelMarker, buildPointMarker } from './measurement-markers';
import { formatLength } from './measurement-text';
import { useUnits } from './use-units';

/** The second half of a double tap can land on the point that the first half added. */
const DOUBLE_TAP_MS = 400;

export interface DrawingEditor {
  /** Includes the position of a point that is being dragged. */
  points: readonly GeoPoint[];
  shapes: MapShape[];
  markers: MapMarker[];
  canUndo: boolean;
  undoEdit: () => void;
  /** Adds a point, or ends the selection if there is one. */
  pressMap: (position: Coordinates) => void;
  /** Set after a point is tapped. It offers what a drag does without one. */
  selection: { moveToCrosshair: () => void; removePoint: () => void } | null;
}

export function useDrawing(kind: MeasurementKind, camera: MapCamera): DrawingEditor {
  const { clock, playHaptic } = useServices();
  const [units] = useUnits();
  const [drawing, setDrawing] = useState(EMPTY_DRAWING);
  const [drag, setDrag] = useState<{ index: number; position: Coordinates } | null>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [lastAddTime, setLastAddTime] = useState(0);
  const { zoom } = camera.viewport;
  const { points } = drag ? editDrawing(drawing, { type: 'move', ...drag }) : drawing;
  const shape = buildMeasurementShape({ id: 'drawing', kind, points });
  useBackButton(selectedIndex !== null, () => setSelectedIndex(null));

  function applyEdit(edit: DrawingEdit): void {
    playHaptic('selection');
    setDrag(null);
    setSelectedIndex(null);
    setDrawing((current) => editDrawing(current, edit));
  }

  function pressMap(position: Coordinates): void {
    if (selectedIndex !== null) return setSelectedIndex(null);
    setLastAddTime(clock.getTime());
    applyEdit({ type: 'add', position, zoom });
  }

  const pointMarkers = drawing.points.map((point, index): MapMarker => {
    const isLast = index === points.length - 1;
    return {
      ...buildPointMarker(point, index, isLast),
      onPress() {
        if (isLast && clock.getTime() - lastAddTime < DOUBLE_TAP_MS) return;
        setSelectedIndex(index);
        camera.showViewport({ center: convertToCoordinates(point), zoom });
      },
      onDrag: (position) => setDrag({ index, position }),
      onDragEnd: (position) => applyEdit({ type: 'move', index, position }),
    };
  });
  const labelMarkers = listSegmentLabels(shape, zoom).map(({ index, position, lengthM }) =>
    buildLabelMarker(`segment-${index}`, position, formatLength(lengthM, units)),
  );

  return {
    points,
    shapes: points.length > 1 ? [shape] : [],
    markers: [...labelMarkers, ...pointMarkers],
    canUndo: drawing.previous !== null,
    undoEdit: () => applyEdit({ type: 'undo' }),
    pressMap,
    selection:
      selectedIndex === null
        ? null
        : {
            moveToCrosshair: () => applyEdit({ type: 'move', index: selectedIndex, position: camera.getCenter() }),
            removePoint: () => applyEdit({ type: 'remove', index: selectedIndex }),
          },
  };
}
