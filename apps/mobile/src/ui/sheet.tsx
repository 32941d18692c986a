import { OVERLAY_COLORS, RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { IconButton } from './icon-button';
import { SheetHost } from './sheet-host';
import { SheetScrollView } from './sheet-scroll-view';
import { Text } from './text';
import { createStyleHook } from './theme';

const ENTRY_OFFSET = 320;
const DISMISS_DRAG_DISTANCE = 80;
const ANIMATION = { duration: 200 };

interface SheetProps {
  title: string;
  message?: string;
  onClose: () => void;
  /** Closing then asks first. */
  hasUnsavedInput?: boolean;
  /** Stays visible below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** The content is a list that scrolls by itself. The sheet is then full height. */
  hasList?: boolean;
  /** For a running task that closing cancels: a tap that only keeps the screen awake must not do that. */
  ignoresOutsideTap?: boolean;
  children?: ReactNode;
}

/** A bottom sheet, shown while it is mounted. To open a sheet from a sheet, render it among the children. */
export function Sheet({ onClose, hasUnsavedInput = false, children, ...panelProps }: SheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);

  function requestClose(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirming(true);
    else onClose();
  }

  return (
    <SheetHost onRequestClose={requestClose}>
      <SheetPanel {...panelProps} onClose={requestClose}>
        {children}
      </SheetPanel>
      {isConfirming && <DiscardSheet onDiscard={onClose} onClose={() => setIsConfirming(false)} />}
    </SheetHost>
  );
}

export function DiscardSheet({ onDiscard, onClose }: { onDiscard: () => void; onClose: () => void }): ReactNode {
  const buttons = (
    <>
      <Button label="Discard" variant="danger" onPress={onDiscard} />
      <Button label="Keep editing" variant="secondary" onPress={onClose} />
    </>
  );
  return (
    <Sheet
      title="Discard your changes?"
      message="What you entered here has not been saved."
      onClose={onClose}
      footer={buttons}
    />
  );
}

function SheetPanel({
  title,
  message,
  onClose,
  footer,
  hasList = false,
  ignoresOutsideTap = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const scrimStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / ENTRY_OFFSET }));
  useEffect(() => offset.set(withTiming(0, ANIMATION)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(8)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, ANIMATION));
      if (event.translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-Math.max(0, insets.bottom - 12)}
      style={[styles.container, { paddingTop: insets.top + 12 }]}
    >
      <Animated.View style={[styles.scrim, scrimStyle]}>
        <Pressable aria-hidden tabIndex={-1} disabled={ignoresOutsideTap} onPress={onClose} style={styles.flexible} />
      </Animated.View>
      <Animated.View
        onAccessibilityEscape={onClose}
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
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: OVERLAY_COLORS.scrim },
  flexible: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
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
