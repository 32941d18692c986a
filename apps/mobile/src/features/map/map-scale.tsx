import { type FontWeight, OVERLAY_COLORS } from '@site-inspection/design/tokens';
import { computeScaleBar, type MapViewport } from '@site-inspection/domain/map-viewport';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { useUnits } from '../measurements/use-units';

const MAX_BAR_WIDTH = 84;

/** The scale bar for the latitude and zoom of `viewport`, and the imagery's attribution. */
export function MapScale({ viewport, attribution }: { viewport: MapViewport; attribution?: string }): ReactNode {
  const [units] = useUnits();
  const { widthPx, label } = computeScaleBar(viewport, MAX_BAR_WIDTH, units.distance);
  return (
    <View style={styles.scale}>
      <View accessible aria-label={`Scale: ${label}`}>
        <MapCaption text={label} weight={700} />
        <View style={[styles.bar, { width: widthPx }]} />
      </View>
      {attribution ? <MapCaption text={attribution} /> : null}
    </View>
  );
}

/** Small text that stays readable on any imagery. */
export function MapCaption({ text, weight = 500 }: { text: string; weight?: FontWeight }): ReactNode {
  return (
    <Text
      variant="tag"
      weight={weight}
      numberOfLines={2}
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      style={styles.caption}
    >
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  scale: { flexShrink: 1, gap: 4, pointerEvents: 'none' },
  bar: {
    height: 7,
    borderWidth: 2,
    borderTopWidth: 0,
    borderColor: OVERLAY_COLORS.text,
    boxShadow: `0 1px 1px ${OVERLAY_COLORS.scrim}`,
  },
  caption: {
    color: OVERLAY_COLORS.text,
    textShadowColor: OVERLAY_COLORS.label,
    textShadowOffset: { width: 0, height: 1 },
    textShadowRadius: 3,
  },
});
