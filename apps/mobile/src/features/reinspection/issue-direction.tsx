import { computeBearing, getCompassPoint } from '@site-inspection/domain/bearing';
import type { GeoPoint } from '@site-inspection/domain/fields';
import { computeDistanceM } from '@site-inspection/domain/geodesy';
import { UNIT_SIZES } from '@site-inspection/domain/units';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation from 'lucide-react-native/icons/navigation-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { useCurrentTime } from '../../ui/use-current-time';
import { getCapturePosition, MAX_FIX_AGE_MS } from '../camera/capture-position';
import type { CaptureLocation } from '../camera/use-capture-location';
import { useUnits } from '../measurements/use-units';

/** The distance to `target`, and an arrow that points at it. Renders nothing without a current fix. */
export function IssueDirection({ location, target }: { location: CaptureLocation; target: GeoPoint }): ReactNode {
  const [{ distance: unit }] = useUnits();
  const { lat, lng, accuracy_m, heading } = getCapturePosition(
    useStore(location.readings),
    useCurrentTime(MAX_FIX_AGE_MS),
  );
  if (lat === null || lng === null) return null;
  const bearing = computeBearing([lat, lng], target);
  const distanceM = computeDistanceM([lat, lng], target);
  // Within the fix's own error, the bearing is noise.
  const isNearby = distanceM <= (accuracy_m ?? 0);
  const distanceText = `${Math.round(distanceM / UNIT_SIZES[unit]).toLocaleString('en-US')} ${unit}`;
  return (
    <View style={{ alignItems: 'center', gap: 2 }}>
      {isNearby && <Icon icon={LocateFixed} size={24} color="accent" />}
      {!isNearby && heading !== null && (
        <View style={{ transform: [{ rotate: `${bearing - heading}deg` }] }}>
          <Icon icon={Navigation} size={24} color="accent" />
        </View>
      )}
      <Text variant="caption" weight={600} isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {isNearby ? 'Nearby' : `${distanceText} ${getCompassPoint(bearing)}`}
      </Text>
    </View>
  );
}
