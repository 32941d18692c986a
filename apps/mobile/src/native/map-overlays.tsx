import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import { MAX_MAP_ZOOM, TILE_SIZE } from '@site-inspection/domain/tile-math';
import { File, Paths } from 'expo-file-system';
import { Fragment, memo, type ReactNode, useState } from 'react';
import { Polygon, Polyline, UrlTile } from 'react-native-maps';
import type { MapViewProps } from '../services/map';

/** One 256 px tile in `gridBackground`, with a `gridLine` every 64 px. */
const GRID_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAQAAAAEAAQMAAABmvDolAAAABlBMVEWKkpykq7QZkkMWAAAACXBIWXMAAAsTAAALEwEAmpwYAAAAQUlEQVRo3u3WoQ0AMAwDQY+ezVtQHJVGypmY3ACf81kqb90DAAAAALAO6AcAAAAAAPQDAAAAAAD6AQAAAACAYeACgL53n5tmk4AAAAAASUVORK5CYII=';
/** On a dense screen, MapKit asks for tiles up to two levels above the map's zoom. */
const TILE_OPTIONS = { tileSize: TILE_SIZE, maximumZ: MAX_MAP_ZOOM + 2 };
const STROKE = { strokeColor: OVERLAY_COLORS.measurement, strokeWidth: 3, geodesic: true };
/** Android's Polygon ignores `zIndex` and stays at 0, so the tile layers lie below 0. */
const TILE_Z_INDEXES = { grid: -2, pack: -1 };

/** iOS stacks overlays in the order in which they mount, so all of them remount when a tile layer changes. */
export const MapOverlays = memo(function MapOverlays({
  background,
  tiles,
  shapes = [],
}: Pick<MapViewProps, 'background' | 'tiles' | 'shapes'>): ReactNode {
  return (
    <Fragment key={[background, tiles?.directoryUri, tiles?.maxZoom, tiles?.revision].join()}>
      {background === 'grid' && <GridLayer />}
      {tiles && (
        <UrlTile
          urlTemplate={`${tiles.directoryUri}{z}/{x}/{y}`}
          tileCachePath={tiles.directoryUri.slice(0, -1)}
          offlineMode
          maximumNativeZ={tiles.maxZoom}
          {...TILE_OPTIONS}
          zIndex={TILE_Z_INDEXES.pack}
        />
      )}
      {shapes.map(({ id, points, isClosed }) => {
        const coordinates = points.map(([latitude, longitude]) => ({ latitude, longitude }));
        if (!isClosed) return <Polyline key={id} coordinates={coordinates} {...STROKE} />;
        return <Polygon key={id} coordinates={coordinates} fillColor={OVERLAY_COLORS.measurementFill} {...STROKE} />;
      })}
    </Fragment>
  );
});

/** A template with no placeholders repeats one tile. As the lowest layer, it is the one that replaces Apple's map. */
function GridLayer(): ReactNode {
  const [uri] = useState(writeGridTile);
  return <UrlTile urlTemplate={uri} shouldReplaceMapContent {...TILE_OPTIONS} zIndex={TILE_Z_INDEXES.grid} />;
}

/** On Android a bundled image is a drawable resource, which has no URL that a tile layer can open. */
function writeGridTile(): string {
  const file = new File(Paths.document, 'map-grid.png');
  if (!file.exists) file.write(GRID_PNG_BASE64, { encoding: 'base64' });
  return file.uri;
}
