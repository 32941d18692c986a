import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Skeleton } from './progress';
import { CONTROL_FONT_SCALE, Text } from './text';
import { createStyleHook } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  icon?: IconComponent;
  /** Shows that a press opens a picker. */
  hasMenu?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  icon,
  hasMenu = false,
  accessibilityLabel,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'surface' : 'text';
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-selected={isSelected}
      hitSlop={{ top: 6, bottom: 6, left: 2, right: 2 }}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        weight={500}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {hasMenu && <Icon icon={ChevronDown} size={16} color={color} />}
    </Touchable>
  );
}

/** One line of chips that scrolls sideways, from screen edge to screen edge. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.row}
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap, inside a form. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

export function ChipRowSkeleton(): ReactNode {
  return (
    <ChipRow>
      {[104, 96, 88].map((width) => (
        <Skeleton key={width} width={width} height={CHIP_SHAPE.minHeight} radius={RADII.pill} />
      ))}
    </ChipRow>
  );
}

export const CHIP_SHAPE = {
  flexDirection: 'row',
  flexShrink: 1,
  alignItems: 'center',
  gap: 6,
  minHeight: 36,
  borderRadius: RADII.pill,
} as const;

const useStyles = createStyleHook((colors) => ({
  chip: {
    ...CHIP_SHAPE,
    maxWidth: 280,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  label: { flexShrink: 1, fontSize: 14 },
  row: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 10 },
}));
