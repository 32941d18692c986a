/** @jsxImportSource preact */
import { Pin } from '@site-inspection/design/html/pin';
import { RiskTag, StatusTag } from '@site-inspection/design/html/tags';
import { PIN_HEIGHT, PIN_WIDTH } from '@site-inspection/design/pin-geometry';
import type { GeoPoint } from '@site-inspection/domain/fields';
import { getHighestRisk } from '@site-inspection/domain/risks';
import L from 'leaflet';
import type { JSX } from 'preact';
import type { MapData, MapIssue } from '../map-data';
import { IssueLink } from '../views/issue-title';
import { addClusterLayer } from './cluster-layer';
import { renderElement } from './render-element';

/** Up to this many issues, only pins that would cover each other's number form a cluster. */
const MAX_SPARSE_ISSUE_COUNT = 60;
/** Zooming cannot separate the pins of a smaller cluster, so a click lists its issues instead. */
const MIN_SEPARABLE_EXTENT_M = 1;
const POPUP_OPTIONS: L.PopupOptions = { closeButton: false, minWidth: 180, maxWidth: 240, maxHeight: 160 };

export function addIssueLayer(map: L.Map, data: MapData, basePath: string): void {
  addClusterLayer(map, {
    items: data.issues,
    getPosition: (issue) => issue.position,
    originLng: data.center[1],
    radiusPx: data.issues.length > MAX_SPARSE_ISSUE_COUNT ? 64 : 14,
    createMarker(position, issues) {
      const [issue] = issues;
      const marker = issue && issues.length === 1 ? createPinMarker(issue) : createClusterMarker(position, issues);
      const bounds = L.latLngBounds(issues.map((clusterIssue) => clusterIssue.position));
      const extentM = bounds.getNorthWest().distanceTo(bounds.getSouthEast());
      if (extentM > MIN_SEPARABLE_EXTENT_M && Math.round(map.getZoom()) < map.getMaxZoom()) {
        return marker.on('click keypress', () => map.setView(position, map.getZoom() + 2));
      }
      return marker.bindPopup(() => renderElement(<IssuePopup issues={issues} basePath={basePath} />), POPUP_OPTIONS);
    },
  });
  for (const card of document.querySelectorAll<HTMLElement>('[data-issue-number]')) bindPinHighlight(card);
}

function createPinMarker({ number, title, risk, position }: MapIssue): L.Marker {
  const icon = L.divIcon({
    className: `map-pin map-pin-${number}`,
    html: renderElement(<Pin risk={risk} number={number} hasTail />),
    iconSize: [PIN_WIDTH, PIN_HEIGHT],
    iconAnchor: [PIN_WIDTH / 2, PIN_HEIGHT],
    popupAnchor: [0, -PIN_WIDTH],
  });
  return L.marker(position, { icon, title: `#${number} ${title}`, riseOnHover: true });
}

function createClusterMarker(position: GeoPoint, issues: readonly MapIssue[]): L.Marker {
  const html = renderElement(
    <span class="map-badge map-badge-issues">
      <Pin risk={getHighestRisk(issues)} />
      <span aria-hidden="true">×{issues.length}</span>
      <span class="visually-hidden">{issues.length} issues</span>
    </span>,
  );
  return L.marker(position, { icon: L.divIcon({ className: 'map-cluster', html, iconSize: [64, 44] }) });
}

function IssuePopup({ issues, basePath }: { issues: MapIssue[]; basePath: string }): JSX.Element {
  return (
    <ul class="popup-issues">
      {[...issues]
        .sort((a, b) => a.number - b.number)
        .map((issue) => (
          <li>
            <IssueLink issue={issue} basePath={basePath} />
            <div class="tags">
              <RiskTag risk={issue.risk} />
              <StatusTag status={issue.status} />
            </div>
          </li>
        ))}
    </ul>
  );
}

/** Enlarges an issue's pin while the pointer or the focus is on its card. */
function bindPinHighlight(card: HTMLElement): void {
  for (const eventName of ['mouseenter', 'mouseleave', 'focusin', 'focusout']) {
    card.addEventListener(eventName, () => {
      const pin = document.querySelector(`.map-pin-${card.dataset.issueNumber}`);
      pin?.classList.toggle('map-pin-highlighted', card.matches(':hover, :focus-within'));
    });
  }
}
