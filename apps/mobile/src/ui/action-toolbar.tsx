import { MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetAction } from './action-sheet';
import { Icon } from './icon';
import { COMPACT_FONT_SCALE, Text } from './text';
import { createStyleHook, DarkScheme, FLOATING_SHADOW } from './theme';
import { Touchable } from './touchable';

export interface ToolbarAction extends SheetAction {
  isDisabled?: boolean;
}

interface ActionToolbarProps {
  actions: readonly ToolbarAction[];
  /** A card over a tab's content, which cannot be mistaken for the tab bar below it. */
  isFloating?: boolean;
}

/** The actions on a photo or a selection. It is dark in both color schemes. */
export function ActionToolbar(props: ActionToolbarProps): ReactNode {
  return (
    <DarkScheme>
      <ToolbarContent {...props} />
    </DarkScheme>
  );
}

function ToolbarContent({ actions, isFloating = false }: ActionToolbarProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, isFloating ? styles.floating : { paddingBottom: Math.max(0, insets.bottom - 8) }]}>
      {actions.map(({ label, icon, isDestructive, isDisabled, onPress }) => {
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
  bar: { flexDirection: 'row', borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  floating: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: 12,
    left: SCREEN_MARGIN,
    borderWidth: 1,
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
  action: { flex: 1, alignItems: 'center', gap: 3, minHeight: MIN_TOUCH_SIZE, paddingTop: 10, paddingBottom: 8 },
  disabled: { opacity: 0.45 },
}));
