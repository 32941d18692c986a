import type { MapViewProps } from '@site-inspection/mobile/src/services/map';
import type { ReactNode } from 'react';
import { View } from 'react-native';

export function TestMapView(props: MapViewProps): ReactNode {
  return <View testID="map" {...props} />;
}
