import { MAX_EMAIL_LENGTH } from '@site-inspection/domain/limits';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../../ui/text-field';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<FormFieldProps<Values, Output>, 'label'>,
): ReactNode {
  return (
    <FormField
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      {...props}
    />
  );
}
