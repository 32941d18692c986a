/** @jsxImportSource preact */
import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import L from 'leaflet';
import type { MapMeasurement } from '../map-data';
import { renderElement } from './render-element';

/** A smaller shape would disappear under its own label. */
const MIN_LABELED_DIAGONAL_PX = 120;

const SHAPE_STYLE: L.PolylineOptions = {
  className: 'map-measurement',
  color: OVERLAY_COLORS.measurement,
  fillColor: OVERLAY_COLORS.measurementFill,
  fillOpacity: 1,
  weight: 3,
};

export function addMeasurementLayer(map: L.Map, measurements: readonly MapMeasurement[]): void {
  for (const measurement of measurements) addMeasurement(map, measurement);
}

function addMeasurement(map: L.Map, { kind, points, label, value }: MapMeasurement): void {
  const shape = kind === 'area' ? L.polygon(points, SHAPE_STYLE) : L.polyline(points, SHAPE_STYLE);
  shape.addTo(map).bindPopup(
    () =>
      renderElement(
        <>
          <bdi>{label}</bdi> <strong class="no-wrap">{value}</strong>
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
  })
    .setLatLng(shape.getCenter())
    .setContent(() => renderElement(<>{value}</>));

  function updateValueLabel(): void {
    const bounds = shape.getBounds();
    const diagonalPx = map.project(bounds.getNorthWest()).distanceTo(map.project(bounds.getSouthEast()));
    if (diagonalPx >= MIN_LABELED_DIAGONAL_PX) valueLabel.addTo(map);
    else valueLabel.remove();
  }

  updateValueLabel();
  map.on('zoomend', updateValueLabel);
}
