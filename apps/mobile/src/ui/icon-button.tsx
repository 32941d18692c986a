import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, OVERLAY_COLORS, RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { Icon, type IconComponent } from './icon';
import { createStyleHook, DarkScheme, FLOATING_SHADOW } from './theme';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `surface` floats over a map, `overlay` over a photo, and `secondary` stands beside a Button. */
  variant?: 'plain' | 'surface' | 'overlay' | 'secondary';
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const glyph = <Icon icon={icon} size={variant === 'plain' ? 24 : 22} />;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={2}
      onPress={onPress}
      style={[styles.base, styles[variant], isDisabled && styles.disabled]}
    >
      {variant === 'overlay' ? <DarkScheme>{glyph}</DarkScheme> : glyph}
    </Touchable>
  );
}

/** The bottom padding that keeps the end of a list clear of a floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

/** The screen's primary action, in the bottom right corner of its parent. */
export function FloatingButton({
  icon,
  label,
  onPress,
}: Pick<IconButtonProps, 'icon' | 'label' | 'onPress'>): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.base, styles.floating]}>
      <Icon icon={icon} size={26} color="onAccent" />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  base: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.pill },
  plain: { height: MIN_TOUCH_SIZE },
  surface: { backgroundColor: colors.surface, boxShadow: FLOATING_SHADOW },
  overlay: { backgroundColor: OVERLAY_COLORS.label },
  secondary: {
    width: CONTROL_HEIGHT,
    height: CONTROL_HEIGHT,
    borderRadius: RADII.button,
    backgroundColor: colors.fill,
  },
  floating: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    width: 64,
    height: 64,
    backgroundColor: colors.accent,
    boxShadow: FLOATING_SHADOW,
  },
  disabled: { opacity: 0.35 },
}));
