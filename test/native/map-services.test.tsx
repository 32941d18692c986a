import { getErrorCode } from '@site-inspection/domain/errors';
import { nativeLocationService } from '@site-inspection/mobile/src/native/location';
import { NativeMapView } from '@site-inspection/mobile/src/native/map';
import type { MapHandle, MapMarker, MapViewProps } from '@site-inspection/mobile/src/services/map';
import { fireEvent, render, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { createRef, type ReactNode } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, Polygon, UrlTile } from 'react-native-maps';

const mockMethods = { animateToRegion: jest.fn(), redraw: jest.fn() };
const mockRotationSensor = { get: jest.fn() };

jest.mock('react-native-maps', () => {
  const { Component } = jest.requireActual<typeof import('react')>('react');
  function createMockComponent(): unknown {
    return class extends Component<{ children?: ReactNode }> {
      animateToRegion = mockMethods.animateToRegion;
      redraw = mockMethods.redraw;
      override render(): ReactNode {
        return this.props.children;
      }
    };
  }
  const names = ['default', 'Marker', 'Polygon', 'Polyline', 'UrlTile'];
  return { __esModule: true, ...Object.fromEntries(names.map((name) => [name, createMockComponent()])) };
});
jest.mock('react-native-reanimated', () => ({
  IOSReferenceFrame: {},
  SensorType: {},
  useAnimatedSensor: () => ({ sensor: mockRotationSensor }),
  useReducedMotion: () => false,
}));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///documents/' },
  File: jest.fn((directoryUri: string, name: string) => ({
    uri: directoryUri + name,
    exists: false,
    write: jest.fn(),
  })),
}));
jest.mock('expo-location', () => ({
  Accuracy: {},
  geocodeAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  watchHeadingAsync: jest.fn(() => Promise.resolve({ remove: jest.fn() })),
  watchPositionAsync: jest.fn(),
}));

const CENTER = { lat: 60, lng: 10 };
const PRESS_EVENT = { nativeEvent: { coordinate: { latitude: 60, longitude: 10 } } };
const PIN: MapMarker = {
  id: 'pin',
  position: CENTER,
  label: 'Pin',
  content: null,
  size: { width: 48, height: 48 },
  anchor: 'bottom',
  zIndex: 1,
};

/** The map is one tile wide and two tiles high. */
function renderMap(props: Partial<MapViewProps> = {}): ReturnType<typeof screen.UNSAFE_getByType> {
  render(
    <NativeMapView initialViewport={{ center: CENTER, zoom: 10 }} background="satellite" tiles={null} {...props} />,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 256, height: 512 } } });
  return screen.UNSAFE_getByType(MapView);
}

beforeEach(() => jest.clearAllMocks());

test('converts the initial viewport to a region', () => {
  expect(renderMap().props.initialRegion).toEqual({
    latitude: 60,
    longitude: 10,
    longitudeDelta: 0.3515625,
    latitudeDelta: expect.closeTo(0.3515625, 6),
  });
});

test.each([0.3515625, 0.3515625 - 360])('reports zoom 10 for longitudeDelta %d', (longitudeDelta) => {
  const onViewportChange = jest.fn();
  const map = renderMap({ onViewportChange });
  fireEvent(map, 'mapReady');

  fireEvent(map, 'regionChangeComplete', { latitude: 60, longitude: 179.9, longitudeDelta, latitudeDelta: 0.35 });

  expect(onViewportChange).toHaveBeenCalledWith({ center: { lat: 60, lng: 179.9 }, zoom: 10 });
});

test('knows the center during a gesture', () => {
  const ref = createRef<MapHandle>();
  const map = renderMap({ ref });
  fireEvent(map, 'mapReady');

  fireEvent(map, 'regionChange', { latitude: 61, longitude: 11 });

  expect(ref.current?.getCenter()).toEqual({ lat: 61, lng: 11 });
});

test('applies a viewport that was requested before the map was ready', () => {
  const ref = createRef<MapHandle>();
  const map = renderMap({ ref });
  ref.current?.showViewport({ center: { lat: 5, lng: 6 }, zoom: 18 });

  fireEvent(map, 'mapReady');

  expect(mockMethods.animateToRegion.mock.calls).toMatchObject([[{ latitude: 5, longitude: 6 }, 1]]);
});

test('draws the grid and the pack from local files', () => {
  renderMap({ background: 'grid', tiles: { directoryUri: 'file:///pack/', maxZoom: 18, revision: 'ready' } });

  expect(screen.UNSAFE_getAllByType(UrlTile).map((layer) => layer.props)).toMatchObject([
    { urlTemplate: 'file:///documents/map-grid.png', shouldReplaceMapContent: true },
    {
      urlTemplate: 'file:///pack/{z}/{x}/{y}',
      tileCachePath: 'file:///pack',
      offlineMode: true,
      maximumNativeZ: 18,
    },
  ]);
});

test("stacks the grid, then the pack, below a polygon's fixed zIndex of 0", () => {
  renderMap({ background: 'grid', tiles: { directoryUri: 'file:///pack/', maxZoom: 18, revision: 'ready' } });

  expect(screen.UNSAFE_getAllByType(UrlTile).map((layer) => Number(layer.props.zIndex))).toEqual([-2, -1]);
});

test('uses mapType none only on Android', () => {
  expect(renderMap({ background: 'grid' }).props.mapType).toBe(Platform.select({ android: 'none', ios: 'standard' }));
});

test('draws a closed shape as a polygon', () => {
  renderMap({
    shapes: [
      {
        id: 'area',
        isClosed: true,
        points: [
          [1, 2],
          [3, 4],
          [5, 2],
        ],
      },
    ],
  });

  expect(screen.UNSAFE_getByType(Polygon).props.coordinates[0]).toEqual({ latitude: 1, longitude: 2 });
});

test("anchors a pin's tip for Google Maps and for Apple Maps", () => {
  renderMap({ markers: [PIN] });

  expect(screen.UNSAFE_getByType(Marker).props).toMatchObject({
    anchor: { x: 0.5, y: 1 },
    centerOffset: { x: 0, y: -24 },
  });
});

test('drops the map press that iOS sends after a marker press', () => {
  const onPress = jest.fn();
  const map = renderMap({ markers: [{ ...PIN, onPress: jest.fn() }], onPress });

  fireEvent(screen.UNSAFE_getByType(Marker), 'press');
  fireEvent(map, 'press', PRESS_EVENT);

  expect(onPress).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('reports a double tap as one press', () => {
  const onPress = jest.fn();

  fireEvent(renderMap({ onPress }), 'doublePress', PRESS_EVENT);

  expect(onPress.mock.calls).toEqual([[CENTER]]);
});

test('reports where a marker is dropped', () => {
  const onDragEnd = jest.fn();
  renderMap({ markers: [{ ...PIN, onDragEnd }] });

  fireEvent(screen.UNSAFE_getByType(Marker), 'dragEnd', PRESS_EVENT);

  expect(onDragEnd).toHaveBeenCalledWith(CENTER);
});

describe('findAddress', () => {
  function setPermission(granted: boolean): void {
    jest
      .mocked(Location.requestForegroundPermissionsAsync)
      .mockResolvedValue({ granted } as Location.LocationPermissionResponse);
  }

  test('returns the first match', async () => {
    setPermission(true);
    jest.mocked(Location.geocodeAsync).mockResolvedValue([{ latitude: 60, longitude: 10 }]);

    expect(await nativeLocationService.findAddress('Oslo')).toEqual(CENTER);
  });

  test('needs the location permission only on Android', async () => {
    setPermission(false);
    jest.mocked(Location.geocodeAsync).mockResolvedValue([]);

    expect(await nativeLocationService.findAddress('Oslo').catch(getErrorCode)).toBe(
      Platform.OS === 'android' ? 'permission_denied' : null,
    );
  });

  test("maps the geocoder's failure to service_unavailable", async () => {
    setPermission(true);
    jest.mocked(Location.geocodeAsync).mockRejectedValue(new Error('grpc failed'));

    await expect(nativeLocationService.findAddress('Oslo')).rejects.toMatchObject({ code: 'service_unavailable' });
  });
});

test.each([
  [true, false],
  [false, true],
])('with location services enabled %s, mayShowUserSettingsDialog is %s', async (isEnabled, expectedValue) => {
  jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(isEnabled);

  await nativeLocationService.watchPosition(jest.fn());

  expect(jest.mocked(Location.watchPositionAsync).mock.lastCall?.[0].mayShowUserSettingsDialog).toBe(expectedValue);
});

test("on Android, a fix is current even if the phone's clock is ahead of the satellites'", async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const listener = jest.fn();
  await nativeLocationService.watchPosition(listener);
  const location = { coords: { latitude: 60, longitude: 10, accuracy: 4 }, timestamp: Date.now() - 300_000 };

  jest.mocked(Location.watchPositionAsync).mock.lastCall?.[1](location as Location.LocationObject);

  platform.restore();
  expect(listener).toHaveBeenCalledWith({ ...CENTER, accuracyM: 4, time: expect.closeTo(Date.now(), -5) });
});

describe('heading', () => {
  /** Landscape, with the top edge to magnetic north and the camera to magnetic east. */
  const LANDSCAPE_ATTITUDE = { yaw: Platform.OS === 'ios' ? -Math.PI / 2 : 0, pitch: 0, roll: -Math.PI / 2 };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  function listHeadings(attitude: object, compassReading: { magHeading: number; trueHeading: number }): number[] {
    const headings: number[] = [];
    mockRotationSensor.get.mockReturnValue(attitude);
    render(<nativeLocationService.HeadingSensor onChange={(heading) => headings.push(heading)} onError={jest.fn()} />);
    jest.mocked(Location.watchHeadingAsync).mock.lastCall?.[0]({ ...compassReading, accuracy: 3 });
    jest.advanceTimersByTime(200);
    return headings;
  }

  test("is the camera's direction from true north, also with a negative trueHeading", () => {
    expect(listHeadings(LANDSCAPE_ATTITUDE, { magHeading: 0, trueHeading: -14 })).toEqual([expect.closeTo(76)]);
  });

  test('is not reported while the declination is unknown', () => {
    expect(listHeadings(LANDSCAPE_ATTITUDE, { magHeading: 0, trueHeading: -1 })).toEqual([]);
  });

  test('is not reported by a phone with no rotation sensor', () => {
    expect(listHeadings({ yaw: 0, pitch: 0, roll: 0 }, { magHeading: 0, trueHeading: 5 })).toEqual([]);
  });
});
