import { COLORS, MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import type { Coordinates, GeoPoint } from '@site-inspection/domain/fields';
import { getMeasurementName } from '@site-inspection/domain/labels';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import { formatMeasurement, type UnitPreference } from '@site-inspection/domain/units';
import { StyleSheet, View } from 'react-native';
import type { MapMarker } from '../../services/map';
import { Text } from '../../ui/text';
import { convertToCoordinates, getLabelPosition } from './measurement-layout';

const CHARACTER_WIDTH = 8;

export function buildLabelMarker(id: string, position: Coordinates, text: string): MapMarker {
  const content = (
    <View style={styles.label}>
      <Text variant="tag" allowFontScaling={false} numberOfLines={1} style={styles.labelText}>
        {text}
      </Text>
    </View>
  );
  return {
    id,
    position,
    label: text,
    content,
    size: { width: text.length * CHARACTER_WIDTH + 20, height: 24 },
    anchor: 'center',
    zIndex: 5,
  };
}

export function buildMeasurementMarker(measurement: Measurement, units: UnitPreference): MapMarker {
  const marker = buildLabelMarker(measurement.id, getLabelPosition(measurement), formatMeasurement(measurement, units));
  return {
    ...marker,
    label: `${getMeasurementName(measurement)}: ${marker.label}`,
    size: { ...marker.size, height: MIN_TOUCH_SIZE },
  };
}

/** The handle of one point of a drawing. The last one is larger, because the next segment starts there. */
export function buildPointMarker(point: GeoPoint, index: number, isLast: boolean): MapMarker {
  return {
    id: `point-${index}`,
    position: convertToCoordinates(point),
    label: isLast ? `Point ${index + 1}, last` : `Point ${index + 1}`,
    content: <View style={[styles.point, isLast && styles.lastPoint]} />,
    size: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
    anchor: 'center',
    zIndex: 30,
  };
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: 7, paddingVertical: 3, borderRadius: RADII.tag, backgroundColor: OVERLAY_COLORS.label },
  labelText: { color: OVERLAY_COLORS.text },
  point: {
    width: 18,
    height: 18,
    borderWidth: 2.5,
    borderColor: COLORS.light.text,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.text,
  },
  lastPoint: { width: 24, height: 24 },
});
