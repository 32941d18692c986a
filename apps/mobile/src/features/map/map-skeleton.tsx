import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../ui/progress';
import { MapTopBar } from './map-top-bar';

export function MapSkeleton(): ReactNode {
  return (
    <View accessible aria-label="Loading" aria-busy style={{ flex: 1, backgroundColor: OVERLAY_COLORS.gridBackground }}>
      <MapTopBar>
        <Skeleton width={44} height={44} radius={RADII.pill} />
        <Skeleton width={160} height={44} radius={RADII.pill} />
        <Skeleton width={44} height={44} radius={RADII.pill} />
      </MapTopBar>
    </View>
  );
}
