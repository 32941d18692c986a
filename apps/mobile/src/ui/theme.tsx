import { COLORS, type Colors, type ColorScheme } from '@site-inspection/design/tokens';
import { createContext, type ReactNode, use } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';

const SchemeContext = createContext<ColorScheme>('light');

/** Subscribes to the system setting once, instead of once per text and icon. */
export function SystemScheme({ children }: { children: ReactNode }): ReactNode {
  return <SchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>{children}</SchemeContext>;
}

/** Camera, markup and the photo viewer are dark whatever the system setting. */
export function DarkScheme({ children }: { children: ReactNode }): ReactNode {
  return <SchemeContext value="dark">{children}</SchemeContext>;
}

export function useScheme(): ColorScheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return COLORS[useScheme()];
}

/** Builds the styles once per scheme, and returns the hook that selects the current ones. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const stylesByScheme = {
    light: StyleSheet.create(buildStyles(COLORS.light)),
    dark: StyleSheet.create(buildStyles(COLORS.dark)),
  };
  return function useStyles() {
    return stylesByScheme[useScheme()];
  };
}

export const FLOATING_SHADOW = '0 4px 14px rgba(12, 17, 24, 0.24)';
