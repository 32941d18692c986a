.map-panel {
  position: relative;
  overflow: hidden;
  isolation: isolate;
}

/* Shows wherever a tile is missing. */
.map,
.map.leaflet-container {
  height: 100%;
  font: inherit;
  outline-offset: -2px;
  background:
    linear-gradient(var(--overlay-gridLine) 1px, transparent 1px) 0 0 / 32px 32px,
    linear-gradient(90deg, var(--overlay-gridLine) 1px, transparent 1px) 0 0 / 32px 32px,
    var(--overlay-gridBackground);
}

.static-map {
  display: block;
  width: 100%;
  height: 100%;
}

.skip-link,
.map-error {
  position: absolute;
  z-index: 1001;
  top: 12px;
  left: 12px;
  padding: 12px 16px;
  border-radius: var(--radius-field);
  background: var(--surface);
}

.map-error {
  right: 12px;
}

.map-attribution {
  position: absolute;
  z-index: 1000;
  right: 0;
  bottom: 0;
  max-width: calc(100% - 104px);
  padding: 2px 12px 2px 8px;
  border-top-left-radius: var(--radius-tag);
  color: var(--overlay-text);
  background: var(--overlay-label);
  font-size: 0.6875rem;
}

.map .map-pin .pin {
  display: block;
  filter: drop-shadow(0 2px 3px rgb(0 0 0 / 45%));
  transform-origin: bottom;
  transition: transform 120ms;
}

/* Leaflet sets each marker's z-index inline. */
.map-pin-highlighted {
  z-index: 100000 !important;
}

.map .map-pin:is(.map-pin-highlighted, :hover, :focus) .pin {
  transform: scale(1.25);
}

.map-cluster > div,
.map .map-cluster a {
  display: grid;
  place-content: center;
  min-width: 44px;
  height: 44px;
}

.map-badge {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 4px 8px;
  border-radius: var(--radius-pill);
  color: var(--text);
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 40%);
  font-size: 12px;
  font-weight: 700;
  white-space: nowrap;
}

.map-badge .icon {
  width: 14px;
  height: 14px;
}

.map-badge-issues {
  padding: 4px 9px 4px 5px;
  border: 2px solid var(--overlay-text);
  color: var(--overlay-text);
  background: var(--overlay-label);
  font-size: 14px;
}

.map-badge-issues .pin {
  flex: none;
  width: 22px;
}

.map .map-label {
  padding: 3px 8px;
  border: 0;
  border-radius: var(--radius-tag);
  color: var(--overlay-text);
  background: var(--overlay-label);
  box-shadow: none;
  font-size: 12px;
  font-weight: 600;
}

.map :is(.leaflet-popup-content-wrapper, .leaflet-popup-tip) {
  color: var(--text);
  background: var(--surface);
}

.map .leaflet-popup-content-wrapper {
  border-radius: var(--radius-button);
}

.map .leaflet-popup-content {
  margin: 12px 14px;
  font-size: inherit;
}

.popup-issues,
.popup-issues li {
  position: relative;
  display: grid;
  gap: 8px;
}

.popup-issues li + li {
  padding-top: 8px;
  border-top: 1px solid var(--border);
}

.map .popup-issues a {
  color: var(--accent);
  font-weight: 600;
}

.popup-issues a::after {
  content: '';
  position: absolute;
  inset: 0;
}

.map .leaflet-control-zoom.leaflet-bar {
  display: grid;
  gap: 8px;
  margin: 12px;
  border: 0;
  box-shadow: none;
}

/* The plus and the minus are drawn as bars, so that they do not depend on a font. */
.map .leaflet-control-zoom.leaflet-bar a[role='button'] {
  --bar: linear-gradient(currentcolor, currentcolor) no-repeat center;
  width: 44px;
  height: 44px;
  border: 0;
  border-radius: 50%;
  color: var(--text);
  background:
    var(--bar) / 14px 2px,
    var(--bar) / 2px var(--vertical-bar-height, 0),
    var(--surface);
  box-shadow: 0 1px 4px rgb(0 0 0 / 30%);
}

.leaflet-control-zoom-in {
  --vertical-bar-height: 14px;
}

.map .leaflet-disabled {
  opacity: 0.6;
}

.map .leaflet-control-scale .leaflet-control-scale-line {
  border-color: var(--overlay-text);
  color: var(--overlay-text);
  background: var(--overlay-label);
  font-size: 11px;
  font-weight: 600;
  text-shadow: none;
}

@media screen and (max-width: 639px) {
  .map .map-pin .pin {
    transform: scale(0.8);
  }
}
