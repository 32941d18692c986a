import { MIN_TOUCH_SIZE } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SheetAction } from '../../ui/action-sheet';
import { Icon } from '../../ui/icon';
import { COMPACT_FONT_SCALE, Text } from '../../ui/text';
import { createStyleHook } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

interface PhotoToolbarProps {
  /** A `false` entry is left out. */
  actions: readonly (SheetAction | false)[];
  isDisabled?: boolean;
  bottomInset?: number;
}

export function PhotoToolbar({ actions, isDisabled = false, bottomInset = 0 }: PhotoToolbarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, { paddingBottom: bottomInset }]}>
      {actions
        .filter((action) => action !== false)
        .map(({ label, icon, isDestructive, onPress }) => {
          const color = isDestructive ? 'danger' : 'accent';
          return (
            <Touchable
              key={label}
              disabled={isDisabled}
              onPress={onPress}
              style={[styles.action, isDisabled && styles.disabled]}
            >
              <Icon icon={icon} size={22} color={color} />
              <Text variant="tag" color={color} numberOfLines={1} maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
                {label}
              </Text>
            </Touchable>
          );
        })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  action: { flex: 1, alignItems: 'center', gap: 3, minHeight: MIN_TOUCH_SIZE, paddingTop: 10, paddingBottom: 8 },
  disabled: { opacity: 0.45 },
}));
