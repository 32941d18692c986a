import { CONTROL_HEIGHT, RADII } from '@site-inspection/design/tokens';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';
import { AccessibilityInfo, Platform, TextInput, type TextInputProps, View } from 'react-native';
import { FONT_FAMILIES } from './fonts';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { MAX_FONT_SCALE, Text } from './text';
import { createStyleHook } from './theme';
import { useInputTheme } from './use-input-theme';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  error?: string | null;
  hint?: string;
  /** Shown at the end of the label's row. */
  labelAction?: ReactNode;
  /** Makes the return key "Next", which calls this and keeps the keyboard open. */
  onNext?: () => void;
  ref?: Ref<TextInput>;
}

/** With `secureTextEntry` it has a button that reveals the text. */
export function TextField({
  label,
  error,
  hint,
  labelAction,
  secureTextEntry,
  onNext,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const inputTheme = useInputTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <Text weight={600} style={styles.flexible}>
          {label}
        </Text>
        {labelAction}
      </View>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          {...inputTheme}
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          secureTextEntry={secureTextEntry && !isRevealed}
          {...(secureTextEntry && { autoCapitalize: 'none', autoCorrect: false })}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            inputProps.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {secureTextEntry && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      <ErrorText message={error} />
      {hint && !error ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<TextFieldProps, 'value' | 'ref'> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
}

/** A TextField bound to a react-hook-form field, whose validation message takes precedence over `error`. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...props
}: FormFieldProps<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}

export function ErrorText({ message }: { message?: string | null }): ReactNode {
  const styles = useStyles();
  // Only Android implements `aria-live`.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon icon={CircleAlert} size={18} color="danger" />
      <Text variant="caption" weight={500} color="danger" style={styles.flexible}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  field: { gap: 8 },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: CONTROL_HEIGHT,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: RADII.field,
    backgroundColor: colors.surface,
  },
  focused: { padding: 0, borderWidth: 2, borderColor: colors.accent },
  invalid: { padding: 0, borderWidth: 2, borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 12,
    color: colors.text,
    fontFamily: FONT_FAMILIES[400],
    fontSize: 17,
  },
  multiline: { minHeight: 96, maxHeight: 180, textAlignVertical: 'top' },
  error: { flexDirection: 'row', alignItems: 'center', gap: 6 },
}));
