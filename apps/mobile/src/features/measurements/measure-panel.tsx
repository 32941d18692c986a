import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCount } from '@site-inspection/domain/format-text';
import { computePathLengthM } from '@site-inspection/domain/geodesy';
import {
  computeMeasurementValue,
  findGeometryError,
  removeRepeatedPoints,
} from '@site-inspection/domain/measurement-geometry';
import type { MeasurementKind } from '@site-inspection/domain/records/measurement';
import { AREA_UNITS, DISTANCE_UNITS, formatUnitValue, selectUnit } from '@site-inspection/domain/units';
import List from 'lucide-react-native/icons/list';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../ui/button';
import { ERROR_MESSAGES } from '../../ui/error-messages';
import { IconButton } from '../../ui/icon-button';
import { SegmentedControl } from '../../ui/segmented-control';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { ErrorText } from '../../ui/text-field';
import { createStyleHook } from '../../ui/theme';
import { useIsNarrow } from '../../ui/use-is-narrow';
import { formatLength } from './measurement-text';
import type { DrawingEditor } from './use-drawing';
import { useUnits } from './use-units';

const DISTANCE_OPTIONS = DISTANCE_UNITS.map((value) => ({ value, label: value }));
const AREA_OPTIONS = AREA_UNITS.map((value) => ({ value, label: value }));

interface MeasurePanelProps {
  kind: MeasurementKind;
  editor: DrawingEditor;
  onSave: () => void;
  onOpenList: () => void;
}

/** The live total and the actions. Its height never changes, so the map stays still under the user's finger. */
export function MeasurePanel({ kind, editor, onSave, onOpenList }: MeasurePanelProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrow();
  const [units, setUnits] = useUnits();
  const points = removeRepeatedPoints(kind, editor.points);
  const errorCode = findGeometryError(kind, points);
  const valueText =
    errorCode === 'edges_cross'
      ? '–'
      : formatUnitValue(errorCode ? 0 : computeMeasurementValue(kind, points), units[kind]);
  const perimeterText =
    kind === 'area' && !errorCode ? `Perimeter ${formatLength(computePathLengthM(points, true), units)} · ` : '';
  const UndoButton = isNarrow ? IconButton : Button;

  return (
    <View style={[styles.panel, { paddingBottom: Math.max(12, insets.bottom) }]}>
      <View>
        <View style={styles.row}>
          <Text
            variant="title"
            accessibilityLiveRegion="polite"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.total}
          >
            {valueText}
            <Text
              color="textSecondary"
              weight={600}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.unit}
            >{` ${units[kind]}`}</Text>
          </Text>
          <IconButton icon={List} label="Saved measurements" onPress={onOpenList} />
        </View>
        <View style={styles.detail}>
          {errorCode && errorCode !== 'too_few_points' ? (
            <ErrorText message={ERROR_MESSAGES[errorCode]} />
          ) : (
            <Text color="textSecondary" isTabular numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {perimeterText + formatCount(points.length, 'point')}
            </Text>
          )}
        </View>
      </View>
      {kind === 'area' ? (
        <SegmentedControl
          options={AREA_OPTIONS}
          value={units.area}
          onChange={(unit) => setUnits(selectUnit(units, unit))}
        />
      ) : (
        <SegmentedControl
          options={DISTANCE_OPTIONS}
          value={units.distance}
          onChange={(unit) => setUnits(selectUnit(units, unit))}
        />
      )}
      {editor.selection ? (
        <View style={styles.row}>
          <Button
            label={isNarrow ? 'Remove' : 'Remove point'}
            variant="danger"
            onPress={editor.selection.removePoint}
          />
          <Button label="Move here" onPress={editor.selection.moveToCrosshair} style={styles.flexible} />
        </View>
      ) : (
        <View style={styles.row}>
          <UndoButton
            label="Undo"
            icon={Undo2}
            variant="secondary"
            isDisabled={!editor.canUndo}
            onPress={editor.undoEdit}
          />
          <Button label="Save measurement" isDisabled={errorCode !== null} onPress={onSave} style={styles.flexible} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    gap: 12,
    paddingTop: 12,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  flexible: { flex: 1 },
  total: { flex: 1, fontSize: 36, lineHeight: 44 },
  unit: { fontSize: 22, lineHeight: 44 },
  detail: { minHeight: 20 },
}));
