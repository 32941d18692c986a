import { displayNameSchema } from '@site-inspection/domain/api/auth';
import { MAX_DISPLAY_NAME_LENGTH } from '@site-inspection/domain/limits';
import type { ReactNode } from 'react';
import { TextSheet } from '../../ui/text-sheet';
import { useAccountCommands } from './account-commands';

export function NameSheet(props: { initialValue?: string; onClose: () => void }): ReactNode {
  const { changeName } = useAccountCommands();
  return (
    <TextSheet
      {...props}
      title="What’s your name?"
      message="It appears on your photos, in issue history and on reports."
      label="Your name"
      autoComplete="name"
      autoCapitalize="words"
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      schema={displayNameSchema}
      onSubmit={changeName}
    />
  );
}
