import { Platform, type TextInputProps } from 'react-native';
import { useColors, useScheme } from './theme';

/** Returns the color props of a TextInput. Without them, Android draws the caret in its own teal. */
export function useInputTheme(): TextInputProps {
  const colors = useColors();
  return {
    keyboardAppearance: useScheme(),
    placeholderTextColor: colors.textSecondary,
    cursorColor: colors.accent,
    selectionHandleColor: colors.accent,
    // iOS derives the caret and a translucent highlight from this color. Android paints it as it is.
    selectionColor: Platform.OS === 'android' ? `${colors.accent}55` : colors.accent,
  };
}
