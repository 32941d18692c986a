import { COLORS, OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import { useIsFocused } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import type { MapMarker } from '../../services/map';
import { IconButton } from '../../ui/icon-button';
import { useAction } from '../../ui/use-action';
import { useFirstFix } from './use-first-fix';
import { useLocationAccess } from './use-location-access';
import { type MapCamera, SITE_ZOOM } from './use-map-camera';

interface OwnPosition {
  /** The user's dot, once there is a fix. */
  markers: MapMarker[];
  /** Centers the map on the user, asking for the permission if necessary. */
  button: ReactNode;
}

export function useOwnPosition({ viewport, showViewport }: MapCamera): OwnPosition {
  const access = useLocationAccess();
  const isFocused = useIsFocused();
  const position = useLatestPosition(access.isGranted && isFocused);
  const centerMap = (center: Coordinates): void => showViewport({ center, zoom: Math.max(viewport.zoom, SITE_ZOOM) });
  const [isWaiting, setIsWaiting] = useState(false);
  useFirstFix(isWaiting, (position) => {
    setIsWaiting(false);
    centerMap(position);
  });
  const locating = useAction(async () => {
    if (position) centerMap(position);
    else setIsWaiting(!isWaiting && (await access.requestAccess()));
  });

  return {
    markers: position
      ? [
          {
            id: 'own-position',
            position,
            label: 'Your position',
            content: <PositionDot />,
            size: { width: 32, height: 32 },
            anchor: 'center',
            zIndex: 4,
          },
        ]
      : [],
    button: (
      <>
        <IconButton
          variant="surface"
          icon={isWaiting ? Hourglass : Navigation}
          label={isWaiting ? 'Stop waiting for GPS' : 'Show my position'}
          onPress={locating.run}
        />
        {access.deniedSheet}
      </>
    ),
  };
}

function PositionDot(): ReactNode {
  return <View style={styles.dot} />;
}

/** Watches the phone's position while `isEnabled`. */
function useLatestPosition(isEnabled: boolean): Coordinates | null {
  const { location, monitoring } = useServices();
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    if (!isEnabled) return;
    const subscription = location
      .watchPosition(({ lat, lng }) => setPosition({ lat, lng }))
      .catch(monitoring.reportError);
    return () => void subscription.then((stopWatching) => stopWatching?.());
  }, [isEnabled, location, monitoring]);
  return isEnabled ? position : null;
}

const styles = StyleSheet.create({
  dot: {
    width: 20,
    height: 20,
    borderWidth: 3,
    borderColor: OVERLAY_COLORS.text,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.light.accent,
  },
});
