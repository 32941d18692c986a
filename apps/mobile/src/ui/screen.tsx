import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type RefreshControlProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook, useScheme } from './theme';

interface ScreenProps {
  /** The content extends under the status bar, whose icons are then light: for a map or a photo. */
  isEdgeToEdge?: boolean;
  children: ReactNode;
}

/** The root of every screen. It applies the top inset; the content applies the bottom one. */
export function Screen({ isEdgeToEdge = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const hasLightIcons = useScheme() === 'dark' || isEdgeToEdge;
  return (
    // A collapsable view reinserts its children whenever `aria-hidden` changes, and Android's map then loses its pins.
    <View
      collapsable={false}
      aria-hidden={!isFocused}
      style={[styles.screen, !isEdgeToEdge && { paddingTop: insets.top }]}
    >
      {isFocused && <StatusBar style={hasLightIcons ? 'light' : 'dark'} />}
      {children}
    </View>
  );
}

interface ScrollContentProps {
  /** The screen's primary action. It stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ReactElement<RefreshControlProps>;
  children: ReactNode;
}

/** The scrolling body of a form or a detail screen. It keeps the focused field visible. */
export function ScrollContent({ footer, refreshControl, children }: ScrollContentProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        // Without a footer, the offset leaves room for an error and the button below the field.
        bottomOffset={footer ? footerHeight + SCREEN_MARGIN : 120}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: 24 + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: Math.max(0, insets.bottom - 12) }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </>
  );
}

/** A bar at the bottom of a screen without tabs, clear of the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return <View style={[styles.footer, { paddingBottom: Math.max(12, insets.bottom) }]}>{children}</View>;
}

const useStyles = createStyleHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: 20, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
  footer: {
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
