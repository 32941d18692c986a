import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

const CROSSHAIR_PATH = 'M36 11V27M36 45V61M11 36H27M45 36H61M36 19A17 17 0 1 1 36 53A17 17 0 1 1 36 19';

/** Marks the center of the map that shares its parent. */
export function Crosshair(): ReactNode {
  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={72} height={72} fill="none" strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={OVERLAY_COLORS.label} strokeWidth={6} />
        <Path d={CROSSHAIR_PATH} stroke={OVERLAY_COLORS.text} strokeWidth={2.5} />
        <Circle
          cx={36}
          cy={36}
          r={3.5}
          fill={OVERLAY_COLORS.measurement}
          stroke={OVERLAY_COLORS.label}
          strokeWidth={1.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
