/** @jsxImportSource preact */
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import L from 'leaflet';
import type { MapMeasurement } from '../map-data';
import { renderElement } from './render-element';

/** A smaller shape would disappear under its own label. */
const MIN_LABELED_DIAGONAL_PX = 120;
const LABEL_HALF_SIZE_PX = L.point(46, 12);

const SHAPE_STYLE: L.PolylineOptions = {
  className: 'map-measurement',
  color: OVERLAY_COLORS.measurement,
  fillColor: OVERLAY_COLORS.measurementFill,
  fillOpacity: 1,
  weight: 3,
};

interface DrawnMeasurement {
  shape: L.Polyline | L.Polygon;
  valueLabel: L.Tooltip;
}

export function addMeasurementLayer(map: L.Map, measurements: readonly MapMeasurement[]): void {
  const drawnMeasurements = measurements.map((measurement) => addMeasurement(map, measurement));
  updateValueLabels(map, drawnMeasurements);
  map.on('zoomend', () => updateValueLabels(map, drawnMeasurements));
}

/** Shows the label of each shape that is large enough, unless it would overlap an earlier label. */
function updateValueLabels(map: L.Map, drawnMeasurements: readonly DrawnMeasurement[]): void {
  const labelBoxes: L.Bounds[] = [];
  for (const { shape, valueLabel } of drawnMeasurements) {
    const bounds = shape.getBounds();
    const diagonalPx = map.project(bounds.getNorthWest()).distanceTo(map.project(bounds.getSouthEast()));
    const center = map.project(shape.getCenter());
    const labelBox = L.bounds(center.subtract(LABEL_HALF_SIZE_PX), center.add(LABEL_HALF_SIZE_PX));
    if (diagonalPx < MIN_LABELED_DIAGONAL_PX || labelBoxes.some((box) => box.intersects(labelBox))) {
      valueLabel.remove();
      continue;
    }
    labelBoxes.push(labelBox);
    valueLabel.setLatLng(shape.getCenter()).addTo(map);
  }
}

function addMeasurement(map: L.Map, measurement: MapMeasurement): DrawnMeasurement {
  const { kind, points, label, value, imperial_value } = measurement;
  const shape = kind === 'area' ? L.polygon(points, SHAPE_STYLE) : L.polyline(points, SHAPE_STYLE);
  shape.addTo(map).bindPopup(
    () =>
      renderElement(
        <>
          <bdi>{label}</bdi> <strong class="no-wrap">{value}</strong> <span class="no-wrap">({imperial_value})</span>
        </>,
      ),
    { closeButton: false },
  );
  // The shadow pane lies above the shapes and below the pins.
  const valueLabel = L.tooltip({
    permanent: true,
    direction: 'center',
    className: 'map-label',
    pane: 'shadowPane',
    opacity: 1,
  }).setContent(() => renderElement(<>{value}</>));
  return { shape, valueLabel };
}
