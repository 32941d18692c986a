import L from 'leaflet';
import type { MapData } from '../map-data';
import { addIssueLayer } from './issue-layer';
import { addMeasurementLayer } from './measurement-layer';
import { addPhotoLayer } from './photo-layer';

const MAX_ZOOM = 21;
/** The zoom levels beyond the imagery's own at which the first view may start. */
const INITIAL_OVERZOOM = 0.5;
/** The width fits A4 and Letter. */
const PRINT_SIZE = { width: 680, height: 420 };

export async function startMap(container: HTMLElement, basePath: string, mapUrl: string): Promise<void> {
  const response = await fetch(mapUrl);
  if (!response.ok) throw new Error(`map data request failed with status ${response.status}`);
  const data = (await response.json()) as MapData;

  // In the single-column layout the map lies in the scrolling page, so one finger and the wheel scroll the page.
  const isSidePanel = matchMedia('(min-width: 960px)').matches;
  const map = L.map(container, {
    maxZoom: MAX_ZOOM,
    zoomSnap: 0.25,
    zoomControl: false,
    attributionControl: false,
    scrollWheelZoom: isSidePanel,
    dragging: isSidePanel || !matchMedia('(pointer: coarse)').matches,
  });
  fitContent(map, data);
  // A missing tile stays transparent, which shows the container's grey grid.
  L.tileLayer(`${basePath}/tiles/{z}/{x}/{y}`, {
    minZoom: data.min_zoom,
    maxNativeZoom: data.max_native_zoom,
    maxZoom: MAX_ZOOM,
  }).addTo(map);
  map.setMinZoom(Math.min(data.min_zoom, map.getZoom()));
  L.control.zoom({ position: 'topright', zoomInText: '', zoomOutText: '' }).addTo(map);
  L.control.scale({ maxWidth: 80 }).addTo(map);

  addMeasurementLayer(map, data.measurements);
  addIssueLayer(map, data, basePath);
  addPhotoLayer(map, data, basePath);
  storePrintSize(map);
  map.on('resize', () => storePrintSize(map));
}

function fitContent(map: L.Map, data: MapData): void {
  const issuePositions = data.issues.map(({ position }) => position);
  const vertices = data.measurements.flatMap(({ points }) => points);
  // A photo can be taken far from the site, so photos decide the view only if there is nothing else.
  const positions = [[...issuePositions, ...vertices], data.photo_positions].find(({ length }) => length > 0);
  if (!positions) {
    map.setView(data.center, data.max_native_zoom - 1);
    return;
  }
  const padding = map.getSize().multiplyBy(0.04);
  map.fitBounds(positions, {
    paddingTopLeft: padding.add([16, 36]),
    paddingBottomRight: padding.add([48, 16]),
    maxZoom: data.max_native_zoom + INITIAL_OVERZOOM,
  });
}

/** A printed map keeps its screen size and is scaled, because printing does not wait for other tiles to load. */
function storePrintSize(map: L.Map): void {
  const { x: width, y: height } = map.getSize();
  const { style } = map.getContainer();
  style.setProperty('--screen-width', `${width}px`);
  style.setProperty('--screen-height', `${height}px`);
  style.setProperty('--print-scale', String(Math.min(PRINT_SIZE.width / width, PRINT_SIZE.height / height)));
}
