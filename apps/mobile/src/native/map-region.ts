import type { Coordinates } from '@site-inspection/domain/fields';
import { convertToRadians, wrapLongitude } from '@site-inspection/domain/geodesy';
import type { MapViewport } from '@site-inspection/domain/map-viewport';
import type { PixelSize } from '@site-inspection/domain/media';
import { TILE_SIZE } from '@site-inspection/domain/tile-math';
import type { LatLng, Region } from 'react-native-maps';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertFromLatLng({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

/** Apple Maps has no zoom level, so both platforms are positioned by region. */
export function convertToRegion({ center, zoom }: MapViewport, size: PixelSize): Region {
  const degreesPerPixel = 360 / (TILE_SIZE * 2 ** zoom);
  return {
    ...convertToLatLng(center),
    longitudeDelta: Math.min(360, size.width * degreesPerPixel),
    latitudeDelta: Math.min(170, size.height * degreesPerPixel * Math.cos(convertToRadians(center.lat))),
  };
}

export function convertFromRegion(region: Region, size: PixelSize): MapViewport {
  // The delta is east minus west, which is negative across the antimeridian.
  const longitudeDelta = region.longitudeDelta > 0 ? region.longitudeDelta : region.longitudeDelta + 360;
  return { center: convertFromLatLng(region), zoom: Math.log2((360 * size.width) / (TILE_SIZE * longitudeDelta)) };
}
