import { OVERLAY_COLORS } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { CHIP_SHAPE } from '../../ui/chip';
import { Icon, type IconComponent } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface OverlayChipProps {
  label: string;
  accessibilityLabel?: string;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** Makes the chip a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A translucent chip over the viewfinder. */
export function OverlayChip({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  isOn,
  isDisabled = false,
  onPress,
}: OverlayChipProps): ReactNode {
  const styles = useStyles();
  const color = isOn ? 'onAccent' : 'text';
  return (
    <Touchable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      aria-label={accessibilityLabel ?? label}
      disabled={isDisabled}
      hitSlop={{ top: 6, bottom: 6, left: 4, right: 4 }}
      onPress={onPress}
      style={[styles.chip, isOn && styles.activeChip, isDisabled && styles.disabled]}
    >
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text
        weight={600}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    ...CHIP_SHAPE,
    paddingHorizontal: 11,
    // On a short screen, a chip extends past the picture onto the dark background.
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: OVERLAY_COLORS.label,
  },
  activeChip: { borderColor: colors.accent, backgroundColor: colors.accent },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1, fontSize: 14 },
}));
