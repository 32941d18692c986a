import { type ColorName, CONTROL_HEIGHT, RADII } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { CONTROL_FONT_SCALE, Text } from './text';
import { FLOATING_SHADOW, useColors } from './theme';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'fill', foreground: 'text' },
  /** Over a map or a photo. */
  surface: { background: 'surface', foreground: 'text' },
  danger: { background: 'dangerSurface', foreground: 'danger' },
  plain: { background: null, foreground: 'accent' },
} satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  shape?: 'block' | 'small' | 'floating';
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** For layout only, such as `flex`. */
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  shape = 'block',
  icon,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  const isSmall = shape === 'small';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={isSmall ? 4 : 0}
      onPress={onPress}
      style={[
        styles.base,
        styles[shape],
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={isSmall ? 18 : 20} />}
      <Text
        variant={isSmall ? 'body' : 'headline'}
        weight={600}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** A short action beside a heading or a label. */
export function TextButton({ label, onPress }: Pick<ButtonProps, 'label' | 'onPress'>): ReactNode {
  return (
    <Touchable hitSlop={14} onPress={onPress}>
      <Text weight={600} color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8, paddingVertical: 8 },
  block: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 16, borderRadius: RADII.button },
  small: { minHeight: 40, paddingHorizontal: 16, borderRadius: RADII.pill },
  floating: { minHeight: CONTROL_HEIGHT, paddingHorizontal: 20, borderRadius: RADII.pill, boxShadow: FLOATING_SHADOW },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
