import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView from 'react-native-maps';
import type { MapViewProps } from '../services/map';

export function NativeMapView({ initialViewport: { center, zoom }, onLongPress }: MapViewProps): ReactNode {
  const delta = 360 / 2 ** zoom;
  return (
    <MapView
      mapType="satellite"
      initialRegion={{ latitude: center.lat, longitude: center.lng, latitudeDelta: delta, longitudeDelta: delta }}
      onLongPress={({ nativeEvent: { coordinate } }) =>
        onLongPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      style={StyleSheet.absoluteFill}
    />
  );
}
