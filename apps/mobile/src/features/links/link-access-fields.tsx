import { createLinkRequestSchema, DEFAULT_LINK_LIFETIME_DAYS } from '@site-inspection/domain/api/links';
import { addCalendarDays } from '@site-inspection/domain/dates';
import { MAX_PASSWORD_LENGTH } from '@site-inspection/domain/limits';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { z } from 'zod';
import { RowGroup } from '../../ui/card';
import { DateRow } from '../../ui/date-sheet';
import { SwitchRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ErrorText, FormField } from '../../ui/text-field';

const LIFETIME_DAY_COUNTS = [7, DEFAULT_LINK_LIFETIME_DAYS, 90];

export interface LinkFormValues {
  name: string;
  password: string | null;
  /** The last day on which the link works. */
  expiryDate: string | null;
}

export function createLinkFormSchema(today: string): z.ZodType<LinkFormValues, LinkFormValues> {
  const { name, password } = createLinkRequestSchema.shape;
  return z.object({
    name,
    password: password.unwrap(),
    expiryDate: z
      .string()
      .refine((date) => date >= today, 'Choose today or a later date.')
      .nullable(),
  });
}

export function LinkAccessFields({ control, today }: { control: Control<LinkFormValues>; today: string }): ReactNode {
  const { value: password, onChange: setPassword } = useController({ control, name: 'password' }).field;
  const {
    field: { value: expiryDate, onChange: setExpiryDate },
    fieldState,
  } = useController({ control, name: 'expiryDate' });
  const shortcuts = LIFETIME_DAY_COUNTS.map((dayCount) => ({
    label: `In ${dayCount} days`,
    date: addCalendarDays(today, dayCount),
  }));
  return (
    <>
      <Section title="Access">
        <RowGroup>
          <DateRow
            label="Expires"
            emptyLabel="Never"
            value={expiryDate}
            shortcuts={shortcuts}
            onSelect={setExpiryDate}
          />
          <SwitchRow
            icon={Lock}
            label="Require a password"
            isOn={password !== null}
            onChange={(isOn) => setPassword(isOn ? '' : null)}
          />
        </RowGroup>
        <ErrorText message={fieldState.error?.message} />
      </Section>
      {password !== null && (
        <FormField
          control={control}
          name="password"
          label="Password"
          hint="Send it separately from the link. It can’t be shown again."
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="off"
          maxLength={MAX_PASSWORD_LENGTH}
        />
      )}
    </>
  );
}
