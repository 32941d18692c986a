import type { Coordinates } from '@site-inspection/domain/fields';
import type { MapViewProps } from '@site-inspection/mobile/src/services/map';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SITE_CENTER } from '../../support/record-factories';
import { TestMapView } from './test-map';

/** The position `northM` and `eastM` metres from the test site's center. */
export function getSitePosition(northM: number, eastM: number): Coordinates {
  const metresPerDegree = 111_195;
  const lngScale = Math.cos((SITE_CENTER.lat * Math.PI) / 180);
  return {
    lat: SITE_CENTER.lat + northM / metresPerDegree,
    lng: SITE_CENTER.lng + eastM / (metresPerDegree * lngScale),
  };
}

export async function tapMap(...offsetsM: [northM: number, eastM: number][]): Promise<void> {
  for (const offsetM of offsetsM) await fireMapEvent('press', getSitePosition(...offsetM));
}

export function longPressMap(position: Coordinates): Promise<void> {
  return fireMapEvent('longPress', position);
}

export function moveMap(center: Coordinates, zoom = 18): Promise<void> {
  return fireMapEvent('viewportChange', { center, zoom });
}

/** The props of the topmost map. */
export function getMapProps(): MapViewProps {
  return screen.UNSAFE_getAllByType(TestMapView).at(-1)?.props as MapViewProps;
}

async function fireMapEvent(eventName: string, payload: object): Promise<void> {
  const map = (await screen.findAllByTestId('map')).at(-1);
  if (!map) throw new Error('no map is visible');
  await act(() => Promise.resolve(fireEvent(map, eventName, payload)));
}
