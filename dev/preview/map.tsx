import type { MapViewProps } from '@site-inspection/mobile/src/services/map';
import type { ReactNode } from 'react';

export function PreviewMapView({ initialViewport, onLongPress }: MapViewProps): ReactNode {
  return <div onContextMenu={() => onLongPress?.(initialViewport.center)} style={{ position: 'absolute', inset: 0 }} />;
}
