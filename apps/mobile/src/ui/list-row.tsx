import { CONTROL_HEIGHT, OVERLAY_COLORS, RADII } from '@site-inspection/design/tokens';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Icon, type IconComponent } from './icon';
import { Text } from './text';
import { createStyleHook } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const ACTIVE_THUMB_OFFSET = 20;

interface RowContentProps {
  label: string;
  description?: string;
  /** Shown at the end, or below the label if both do not fit on one line. The label is then muted. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. Null shows neither. */
  trailing?: ReactNode;
  isDestructive?: boolean;
}

interface ListRowProps extends RowContentProps, Pick<TouchableProps, 'onPress' | 'role' | 'aria-checked' | 'disabled'> {
  /** What screen readers say for `trailing`, which a pressable row hides from them. */
  trailingLabel?: string;
}

/** Without `onPress` it only displays. */
export function ListRow({
  onPress,
  role = 'button',
  'aria-checked': isChecked,
  disabled,
  trailingLabel,
  ...content
}: ListRowProps): ReactNode {
  const styles = useStyles();
  if (!onPress)
    return (
      <View style={styles.row}>
        <RowContent {...content} />
      </View>
    );
  const hasChevron = content.trailing === undefined && !content.isDestructive && !disabled;
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={content.value ? `${content.label}: ${content.value}` : content.label}
      accessibilityValue={{ text: trailingLabel }}
      accessibilityHint={content.description}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      <RowContent {...content} />
      {hasChevron && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </Touchable>
  );
}

function RowContent({ label, description, value, icon, leading, trailing, isDestructive }: RowContentProps): ReactNode {
  const styles = useStyles();
  return (
    <>
      {icon && <Icon icon={icon} color={isDestructive ? 'danger' : 'textSecondary'} />}
      {leading}
      <View style={styles.flexible}>
        {value === undefined ? (
          <Text weight={600} color={isDestructive ? 'danger' : 'text'} numberOfLines={3}>
            {label}
          </Text>
        ) : (
          <View style={styles.labelledValue}>
            <Text color="textSecondary" numberOfLines={2}>
              {label}
            </Text>
            <Text weight={600} numberOfLines={3}>
              {value}
            </Text>
          </View>
        )}
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

interface SwitchRowProps extends Pick<RowContentProps, 'label' | 'description' | 'icon'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the touch target, which a native Switch alone is too small to be in gloves. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? ACTIVE_THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return <ListRow {...content} role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)} trailing={track} />;
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  flexible: { flex: 1 },
  labelledValue: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
  track: { width: 50, padding: 2, borderRadius: RADII.pill, backgroundColor: colors.fieldBorder },
  activeTrack: { backgroundColor: colors.accent },
  thumb: { width: 26, height: 26, borderRadius: RADII.pill, backgroundColor: OVERLAY_COLORS.text },
}));
