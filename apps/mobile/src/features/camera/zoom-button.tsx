import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CHIP_SHAPE } from '../../ui/chip';
import { Icon } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const ZOOM_STEPS = [0.4, 0.8];

/** A press goes to the next step, and from the last to 1×. Only that magnification is known, so the others show a bar. */
export function ZoomButton({ zoom, onChange }: { zoom: number; onChange: (zoom: number) => void }): ReactNode {
  const styles = useStyles();
  const percent = Math.ceil(zoom * 100);
  return (
    <Touchable
      aria-label={zoom === 0 ? 'Zoom: 1×' : `Zoom: ${percent}% of the range`}
      hitSlop={6}
      onPress={() => onChange(ZOOM_STEPS.find((step) => step > zoom) ?? 0)}
      style={styles.button}
    >
      {zoom === 0 ? (
        <Text weight={600} maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.label}>
          1×
        </Text>
      ) : (
        <>
          <Icon icon={ZoomIn} size={16} />
          <View style={styles.track}>
            <View style={[styles.indicator, { width: `${percent}%` }]} />
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    ...CHIP_SHAPE,
    flexShrink: 0,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: OVERLAY_COLORS.label,
  },
  label: { fontSize: 14 },
  track: { width: 28, height: 4, overflow: 'hidden', borderRadius: RADII.pill, backgroundColor: colors.fieldBorder },
  indicator: { flex: 1, backgroundColor: OVERLAY_COLORS.text },
}));
