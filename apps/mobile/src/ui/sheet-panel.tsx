import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import { type LayoutChangeEvent, Pressable, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { SHEET_STYLES, usePanelOutline } from './sheet-exit';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';
import { createStyleHook, useColors } from './theme';

const ENTRY_OFFSET = 320;
const ENTRY_ANIMATION = { duration: 200, easing: Easing.out(Easing.cubic) };
const DISMISS_DRAG_DISTANCE = 80;
/** In points per second. */
const DISMISS_DRAG_VELOCITY = 800;

export interface SheetPanelProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Stays visible below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. The sheet is then full height. */
  hasList?: boolean;
  /** For a sheet in which the user waits: a tap that only keeps the screen awake must not close it. */
  ignoresOutsideTap?: boolean;
  children?: ReactNode;
}

/** The scrim and the draggable panel of a Sheet. */
export function SheetPanel({
  title,
  message,
  onClose,
  footer,
  hasList = false,
  ignoresOutsideTap = false,
  children,
}: SheetPanelProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const setOutline = usePanelOutline();
  const layoutTop = useSharedValue(0);
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTRY_OFFSET }));
  useEffect(() => offset.set(withTiming(0, ENTRY_ANIMATION)), [offset]);

  function recordLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    layoutTop.set(layout.y);
    setOutline({ top: layout.y, backgroundColor: colors.surface });
  }

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withTiming(0, ENTRY_ANIMATION));
      if (translationY < DISMISS_DRAG_DISTANCE && velocityY < DISMISS_DRAG_VELOCITY) return;
      setOutline({ top: layoutTop.get() + translationY, backgroundColor: colors.surface });
      onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(0, insets.bottom - 12)}
      style={[styles.container, { paddingTop: insets.top + 12 }]}
    >
      <Animated.View style={[SHEET_STYLES.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} disabled={ignoresOutsideTap} onPress={onClose} style={styles.flexible} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
        onLayout={recordLayout}
        style={[styles.panel, hasList && styles.flexible, { paddingBottom: Math.max(12, insets.bottom) }, panelStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View style={styles.header}>
            <View style={styles.handle} />
            <Text role="heading" variant="section" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </View>
        </GestureDetector>
        {hasList ? (
          <View style={styles.flexible}>{children}</View>
        ) : (
          <SheetScrollView>
            {message ? <Text color="textSecondary">{message}</Text> : null}
            {children}
          </SheetScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  flexible: { flex: 1 },
  panel: {
    ...SHEET_STYLES.corners,
    flexShrink: 1,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: 16,
    paddingLeft: SCREEN_MARGIN,
    paddingRight: 4,
  },
  handle: {
    position: 'absolute',
    top: 8,
    left: '50%',
    width: 36,
    height: 4,
    marginLeft: -18,
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  title: { flex: 1, paddingVertical: 11, fontSize: 20, lineHeight: 26 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 12 },
}));
