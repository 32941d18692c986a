import type { ColorName } from '@site-inspection/design/tokens';
import { SECOND_MS } from '@site-inspection/domain/clock';
import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';
import type { CapturePosition } from '../../exif/capture-metadata';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { CHIP_SHAPE } from '../../ui/chip';
import { Icon, type IconComponent } from '../../ui/icon';
import { Sheet } from '../../ui/sheet';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import { useCurrentTime } from '../../ui/use-current-time';
import { formatAccuracy } from '../photos/photo-text';
import { getCapturePosition, MAX_FIX_AGE_MS } from './capture-position';
import type { CaptureLocation } from './use-capture-location';

const WEAK_ACCURACY_M = 20;

interface GpsStatus {
  label: string;
  icon: IconComponent;
  color: ColorName;
  explanation: string;
}

const LOCATING_STATUS: GpsStatus = {
  label: 'Locating…',
  icon: Locate,
  color: 'textSecondary',
  explanation: 'You can take photos now. Until your position is found, they are saved without one.',
};
const NO_FIX_STATUS: GpsStatus = {
  label: 'No GPS',
  icon: LocateOff,
  color: 'danger',
  explanation: 'Photos are still saved, without a position. Check that location is on, or move under open sky.',
};
const DENIED_STATUS: GpsStatus = {
  ...NO_FIX_STATUS,
  explanation:
    'Photos are still saved, without a position. Allow location in your phone’s settings to put them on the map.',
};

/** Shows what position the next shot would get. A press explains it. */
export function GpsChip({ location }: { location: CaptureLocation }): ReactNode {
  const styles = useStyles();
  const settings = useAction(useServices().openSettings);
  const now = useCurrentTime(SECOND_MS);
  const [startTime] = useState(now);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const fix = useStore(location.readings, (readings) => readings.fix);
  const position = getCapturePosition({ fix, heading: null }, now);
  const status = location.isDenied ? DENIED_STATUS : getGpsStatus(position, now - startTime);
  return (
    <>
      <Touchable hitSlop={6} onPress={() => setIsSheetOpen(true)} style={styles.chip}>
        <Icon icon={status.icon} size={16} color={status.color} />
        <Text weight={600} isTabular numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          {status.label}
        </Text>
      </Touchable>
      {isSheetOpen && (
        <Sheet
          title={status.label}
          message={status.explanation}
          onClose={() => setIsSheetOpen(false)}
          footer={location.isDenied && <Button label="Open settings" onPress={settings.run} />}
        />
      )}
    </>
  );
}

function getGpsStatus({ lat, accuracy_m }: CapturePosition, elapsedMs: number): GpsStatus {
  if (lat === null) return elapsedMs < MAX_FIX_AGE_MS ? LOCATING_STATUS : NO_FIX_STATUS;
  const label = accuracy_m === null ? 'GPS' : `GPS ${formatAccuracy(accuracy_m)}`;
  if ((accuracy_m ?? 0) <= WEAK_ACCURACY_M) {
    return {
      label,
      icon: LocateFixed,
      color: 'success',
      explanation: 'Each photo records this position and the direction you face.',
    };
  }
  return {
    label: `Weak ${label}`,
    icon: Locate,
    color: 'warning',
    explanation:
      'The position is only approximate here. Set a location such as “Level 2, kitchen” to say exactly where you are.',
  };
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    ...CHIP_SHAPE,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.fill,
  },
  label: { flexShrink: 1, fontSize: 14 },
}));
