import { type ReactNode, useState } from 'react';
import type { z } from 'zod';
import { Button } from './button';
import { Chip, ChipGroup } from './chip';
import { Sheet } from './sheet';
import { TextField, type TextFieldProps } from './text-field';
import { useAction } from './use-action';

interface TextSheetProps<Value> extends Omit<TextFieldProps, 'value' | 'error'> {
  title: string;
  message?: string;
  initialValue?: string;
  /** The domain schema of the field. Its message is shown when the text is invalid. */
  schema: z.ZodType<Value>;
  /** One press on a suggestion saves it. */
  suggestions?: readonly string[];
  submitLabel?: string;
  /** The sheet closes when this resolves, and keeps the text if it rejects. */
  onSubmit: (value: Value) => unknown;
  onClose: () => void;
}

/** Edits one text value. */
export function TextSheet<Value>({
  title,
  message,
  initialValue = '',
  schema,
  suggestions = [],
  submitLabel = 'Save',
  onSubmit,
  onClose,
  ...fieldProps
}: TextSheetProps<Value>): ReactNode {
  const [text, setText] = useState(initialValue);
  const [validationMessage, setValidationMessage] = useState<string>();
  const submission = useAction(
    async (submittedText: string) => {
      const result = schema.safeParse(submittedText);
      setValidationMessage(result.error?.issues[0]?.message);
      if (!result.success) return;
      await onSubmit(result.data);
      onClose();
    },
    { errorDisplay: 'inline' },
  );
  const submitText = (): void => submission.run(text);

  function changeText(nextText: string): void {
    setText(nextText);
    setValidationMessage(undefined);
  }

  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      hasUnsavedInput={text.trim() !== initialValue}
      footer={<Button label={submitLabel} isBusy={submission.isRunning} onPress={submitText} />}
    >
      <StatefulField
        autoFocus
        {...(!fieldProps.multiline && { returnKeyType: 'done', onSubmitEditing: submitText })}
        {...fieldProps}
        defaultValue={initialValue}
        onChangeText={changeText}
        error={validationMessage ?? submission.errorMessage}
      />
      {suggestions.length > 0 && (
        <ChipGroup>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              isSelected={suggestion === text}
              onPress={() => submission.run(suggestion)}
            />
          ))}
        </ChipGroup>
      )}
    </Sheet>
  );
}

/**
 * A nested sheet receives its content one commit late. With a `value` that late, TextInput reverts each keystroke
 * and applies it again, which moves the caret and ends autocorrection. So the value is state inside the content.
 */
function StatefulField({ defaultValue, onChangeText, ...props }: TextFieldProps): ReactNode {
  const [text, setText] = useState(defaultValue);

  function changeText(nextText: string): void {
    setText(nextText);
    onChangeText?.(nextText);
  }
  return <TextField {...props} value={text} onChangeText={changeText} />;
}
