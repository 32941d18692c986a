import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { HEADER_HEIGHT } from './header';
import { Text } from './text';
import { createStyleHook, FLOATING_SHADOW } from './theme';
import { Touchable } from './touchable';

export const TOAST_DURATION_MS = 5000;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. An open sheet covers it, so a sheet shows its errors inline. */
export function showToast(message: string, action?: Toast['action']): void {
  useToastStore.setState({ toast: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Shows toasts below the header, where they cover neither the shutter, a tab nor a primary button. */
export function ToastHost(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToastStore();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  function runAction(): void {
    hideToast();
    toast?.action?.onPress();
  }
  return (
    <Animated.View entering={FadeInUp} exiting={FadeOut} style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
      <Touchable role="alert" accessibilityHint="Dismisses the message" onPress={hideToast} style={styles.message}>
        <Text weight={500} color="surface">
          {toast.message}
        </Text>
      </Touchable>
      {toast.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <Text weight={700} color="accentSurface">
            {toast.action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    left: SCREEN_MARGIN,
    right: SCREEN_MARGIN,
    flexDirection: 'row',
    borderRadius: RADII.button,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: 16, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingHorizontal: 16 },
}));
