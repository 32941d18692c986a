import { OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import { computeScaleBar, type MapViewport } from '@site-inspection/domain/map-viewport';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { useUnits } from '../measurements/use-units';

const MAX_BAR_WIDTH = 80;

/** The scale bar for the latitude and zoom of `viewport`. */
export function MapScale({ viewport }: { viewport: MapViewport }): ReactNode {
  const [units] = useUnits();
  const { widthPx, label } = computeScaleBar(viewport, MAX_BAR_WIDTH, units.distance);
  return (
    <View accessible aria-label={`Scale: ${label}`} style={styles.scale}>
      <Text variant="tag" maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.text}>
        {label}
      </Text>
      <View style={[styles.bar, { width: widthPx }]} />
    </View>
  );
}

/** Credits the imagery in the bottom right corner of its parent. The map vendor's logo is in the left one. */
export function MapAttribution({ text }: { text?: string }): ReactNode {
  if (!text) return null;
  return (
    <View style={styles.attribution}>
      <Text weight={500} allowFontScaling={false} style={[styles.text, styles.attributionText]}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: {
    alignSelf: 'flex-start',
    paddingHorizontal: 6,
    paddingTop: 2,
    paddingBottom: 6,
    borderRadius: RADII.tag,
    backgroundColor: OVERLAY_COLORS.scrim,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0, borderColor: OVERLAY_COLORS.text },
  text: { color: OVERLAY_COLORS.text },
  attribution: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    maxWidth: '75%',
    paddingLeft: 6,
    paddingRight: 12,
    borderTopLeftRadius: RADII.tag,
    backgroundColor: OVERLAY_COLORS.scrim,
    pointerEvents: 'none',
  },
  attributionText: { fontSize: 9, lineHeight: 14 },
});
