import { computeBearing, getCompassPoint } from '@site-inspection/domain/bearing';
import type { GeoPoint } from '@site-inspection/domain/fields';
import { computeDistanceM } from '@site-inspection/domain/geodesy';
import { UNIT_SIZES } from '@site-inspection/domain/units';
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
  const { lat, lng, heading } = getCapturePosition(useStore(location.readings), useCurrentTime(MAX_FIX_AGE_MS));
  if (lat === null || lng === null) return null;
  const bearing = computeBearing([lat, lng], target);
  const distance = Math.round(computeDistanceM([lat, lng], target) / UNIT_SIZES[unit]);
  return (
    <View style={{ alignItems: 'center', gap: 2 }}>
      {heading !== null && (
        <View style={{ transform: [{ rotate: `${bearing - heading}deg` }] }}>
          <Icon icon={Navigation} size={24} color="accent" />
        </View>
      )}
      <Text variant="caption" weight={600} isTabular maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {distance.toLocaleString('en-US')} {unit} {getCompassPoint(bearing)}
      </Text>
    </View>
  );
}
