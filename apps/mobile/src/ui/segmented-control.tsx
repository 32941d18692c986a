import { RADII } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { COMPACT_FONT_SCALE, Text } from './text';
import { createStyleHook } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              weight={600}
              color={isSelected ? 'text' : 'textSecondary'}
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
              style={styles.label}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { flexDirection: 'row', padding: 3, borderRadius: RADII.field, backgroundColor: colors.fill },
  segment: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: 4,
    borderRadius: RADII.field - 3,
  },
  selected: {
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 0.5px ${colors.fieldBorder}, 0 1px 2px rgba(12, 17, 24, 0.14)`,
  },
  label: { fontSize: 14 },
}));
