/** @jsxImportSource preact */
import type { JSX } from 'preact';
import { buildUrl } from '../list-query';
import type { MapContent, MapQuery } from '../map-data';
import { useVisit } from '../visit';
import { StaticMap } from './static-map';

/** The page's script draws the result of `query`. Without JavaScript, a static map shows the page's own items. */
export function MapPanel({ query, ...pageItems }: { query: MapQuery } & MapContent): JSX.Element {
  const { basePath, tileSource } = useVisit();
  return (
    <section class="map-panel" aria-label="Site map">
      <a class="skip-link" href="#content">
        Skip the map
      </a>
      <div class="map" data-base-path={basePath} data-map-url={buildUrl(`${basePath}/map.json`, query)}>
        <noscript>
          <StaticMap {...pageItems} />
        </noscript>
      </div>
      <p class="map-error card" role="alert" hidden>
        The map could not be loaded. Reload the page to try again.
      </p>
      <p class="map-attribution">{tileSource.attribution}</p>
    </section>
  );
}
