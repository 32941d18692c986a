import { zodResolver } from '@hookform/resolvers/zod';
import { formatDate } from '@site-inspection/domain/dates';
import { MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';
import Calendar from 'lucide-react-native/icons/calendar';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { DateSheet } from '../../ui/date-sheet';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ErrorText, FormField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { type PhaseDraft, phaseDraftSchema } from './phase-changes';

interface PhaseFormSheetProps {
  phase: PhaseDraft;
  onSave: (phase: PhaseDraft) => unknown;
  /** Absent for a new phase. */
  onDelete?: () => unknown;
  onClose: () => void;
}

export function PhaseFormSheet({ phase, onSave, onDelete, onClose }: PhaseFormSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phaseDraftSchema),
    defaultValues: phase,
  });
  const [isDeleting, setIsDeleting] = useState(false);

  async function closeAfter(change: unknown): Promise<void> {
    await change;
    onClose();
  }
  const submission = useAction(() => handleSubmit((draft) => closeAfter(onSave(draft)))(), { errorDisplay: 'inline' });

  return (
    <Sheet
      title={onDelete ? 'Edit phase' : 'New phase'}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={<Button label="Save phase" onPress={submission.run} />}
    >
      <FormField
        control={control}
        name="name"
        label="Phase name"
        autoFocus={!onDelete}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onSubmitEditing={submission.run}
      />
      <RowGroup>
        <DateRow control={control} name="start_date" label="Starts" />
        <DateRow control={control} name="end_date" label="Ends" />
        {onDelete && <ListRow icon={Trash} label="Delete phase" isDestructive onPress={() => setIsDeleting(true)} />}
      </RowGroup>
      <ErrorText message={formState.errors.end_date?.message ?? submission.errorMessage} />
      {isDeleting && onDelete && (
        <ConfirmSheet
          title={`Delete “${phase.name}”?`}
          message="Its photos, issues and measurements are kept, under “No phase”."
          confirmLabel="Delete"
          onConfirm={() => closeAfter(onDelete())}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}

function DateRow({
  control,
  name,
  label,
}: {
  control: Control<PhaseDraft>;
  name: 'start_date' | 'end_date';
  label: string;
}): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <ListRow
        icon={Calendar}
        label={label}
        value={value ? formatDate(value, 'medium') : 'No date'}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && <DateSheet title={label} value={value} onSelect={onChange} onClose={() => setIsPicking(false)} />}
    </>
  );
}
