import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_TITLE_LENGTH } from '@site-inspection/domain/limits';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Button } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { DateRow } from '../../ui/date-sheet';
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
  confirmsDeletion: boolean;
  onClose: () => void;
}

export function PhaseFormSheet({ phase, onSave, onDelete, confirmsDeletion, onClose }: PhaseFormSheetProps): ReactNode {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(phaseDraftSchema),
    // A field that the user has not edited follows a teammate's change, so that saving does not revert it.
    values: phase,
    resetOptions: { keepDirtyValues: true },
  });
  const { value: startDate, onChange: setStartDate } = useController({ control, name: 'start_date' }).field;
  const { value: endDate, onChange: setEndDate } = useController({ control, name: 'end_date' }).field;
  const [isDeleting, setIsDeleting] = useState(false);

  async function closeAfterChange(change: unknown): Promise<void> {
    await change;
    onClose();
  }
  const submission = useAction(() => handleSubmit((draft) => closeAfterChange(onSave(draft)))(), {
    errorDisplay: 'inline',
  });

  return (
    <Sheet
      title={onDelete ? 'Edit phase' : 'New phase'}
      hasUnsavedInput={Object.keys(formState.dirtyFields).length > 0}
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
        <DateRow label="Starts" value={startDate} onSelect={setStartDate} />
        <DateRow label="Ends" value={endDate} onSelect={setEndDate} />
        {onDelete && (
          <ListRow
            icon={Trash}
            label="Delete phase"
            isDestructive
            onPress={() => (confirmsDeletion ? setIsDeleting(true) : void closeAfterChange(onDelete()))}
          />
        )}
      </RowGroup>
      <ErrorText message={formState.errors.end_date?.message ?? submission.errorMessage} />
      {isDeleting && onDelete && (
        <ConfirmSheet
          title={`Delete “${phase.name}”?`}
          message="Its photos, issues and measurements are kept, under “No phase”."
          confirmLabel="Delete"
          onConfirm={() => closeAfterChange(onDelete())}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Sheet>
  );
}
