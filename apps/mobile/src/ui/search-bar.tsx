import { RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { TextButton } from './button';
import { FONT_FAMILIES } from './fonts';
import { HEADER_HEIGHT } from './header';
import { Icon } from './icon';
import { COMPACT_FONT_SCALE } from './text';
import { createStyleHook } from './theme';
import { useBackButton } from './use-back-button';
import { useInputTheme } from './use-input-theme';

interface SearchFieldProps {
  placeholder: string;
  /** Omit it in a sheet, where a nested one would receive it one commit late. */
  value?: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const inputTheme = useInputTheme();
  return (
    <View style={styles.box}>
      <Icon icon={Search} size={18} color="textSecondary" />
      <TextInput
        {...inputTheme}
        {...props}
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.input}
      />
    </View>
  );
}

/** Replaces a screen's header while the user searches. */
export function SearchBar({ onCancel, ...fieldProps }: SearchFieldProps & { onCancel: () => void }): ReactNode {
  const styles = useStyles();
  useBackButton(true, onCancel);
  return (
    <View style={styles.bar}>
      <View style={styles.field}>
        <SearchField autoFocus {...fieldProps} />
      </View>
      <TextButton label="Cancel" onPress={onCancel} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    minHeight: HEADER_HEIGHT,
    paddingHorizontal: SCREEN_MARGIN,
  },
  field: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 12,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 44,
    paddingHorizontal: 8,
    color: colors.text,
    fontFamily: FONT_FAMILIES[400],
    fontSize: 17,
  },
}));
