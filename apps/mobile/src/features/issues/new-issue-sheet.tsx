import { zodResolver } from '@hookform/resolvers/zod';
import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { Coordinates } from '@site-inspection/domain/fields';
import { formatCoordinates } from '@site-inspection/domain/format-text';
import { issueSchema } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { type ReactNode, useMemo, useReducer, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { ErrorText, FormField } from '../../ui/text-field';
import { useAction } from '../../ui/use-action';
import { toggleSelection } from '../photos/photo-selection';
import { useProject } from '../projects/project-context';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useRecords, useWorkspace } from '../workspaces/workspace-context';
import { createIssue } from './issue-commands';
import { IssueFieldRows } from './issue-field-rows';
import { NewIssuePhotos } from './new-issue-photos';
import { NewPinSheet } from './new-pin-sheet';
import { RiskPicker } from './risk-picker';
import { listTitleSuggestions } from './title-suggestions';

const formSchema = issueSchema.pick({
  title: true,
  description: true,
  risk: true,
  phase_id: true,
  location_label: true,
  assignee_id: true,
  due_date: true,
});
type IssueForm = z.infer<typeof formSchema>;

interface NewIssueSheetProps {
  /** Null asks for a pin first. */
  position: Coordinates | null;
  /** They are linked to the issue. The first one supplies its phase and location label. */
  photos?: readonly Photo[];
  /** They are linked only if the user selects them. */
  suggestedPhotos?: readonly Photo[];
  /** Called after `onClose`. */
  onCreated: (issueId: string) => void;
  onClose: () => void;
}

export function NewIssueSheet({
  position: initialPosition,
  photos = [],
  suggestedPhotos = [],
  onCreated,
  onClose,
}: NewIssueSheetProps): ReactNode {
  const { playHaptic } = useServices();
  const { client } = useWorkspace();
  const { project } = useProject();
  const issues = useRecords('issues', { project_id: project.id });
  const recentIssues = useMemo(() => issues && [...issues].sort((a, b) => b.created_at - a.created_at), [issues]);
  const [defaults, setDefaults] = useFieldDefaults();
  const { phase_id, location_label } = photos[0] ?? defaults;
  const { control, handleSubmit, setValue, setValues, formState } = useForm<IssueForm>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      title: '',
      description: '',
      risk: 'medium',
      phase_id,
      location_label,
      assignee_id: defaults.assignee_id,
      due_date: null,
    },
  });
  const values = useWatch({ control, compute: (formValues: IssueForm) => formValues });
  const offeredPhotos = [...photos, ...suggestedPhotos];
  const [selectedPhotoIds, togglePhotos] = useReducer(toggleSelection, new Set(photos.map(({ id }) => id)));
  const [position, setPosition] = useState(initialPosition);
  const [isPinSheetOpen, setIsPinSheetOpen] = useState(initialPosition === null);

  async function saveIssue(fields: IssueForm): Promise<void> {
    if (!position) return setIsPinSheetOpen(true);
    const issueId = await createIssue(
      client,
      { ...fields, project_id: project.id, lat: position.lat, lng: position.lng },
      offeredPhotos.filter(({ id }) => selectedPhotoIds.has(id)),
    );
    // The phase and location of an old photo say nothing about where the user is now.
    const siteDefaults = photos.length === 0 && { phase_id: fields.phase_id, location_label: fields.location_label };
    setDefaults({ ...siteDefaults, assignee_id: fields.assignee_id });
    playHaptic('success');
    onClose();
    onCreated(issueId);
  }
  const saving = useAction(() => handleSubmit(saveIssue)(), { errorDisplay: 'inline' });

  function confirmPin(pinPosition: Coordinates): void {
    setPosition(pinPosition);
    setIsPinSheetOpen(false);
  }

  const footer = (
    <>
      <ErrorText message={saving.errorMessage} />
      <Button label="Save issue" onPress={saving.run} />
    </>
  );
  return (
    <Sheet title="New issue" hasUnsavedInput={formState.isDirty} onClose={onClose} footer={footer}>
      {offeredPhotos.length > 0 && (
        <NewIssuePhotos photos={offeredPhotos} selectedIds={selectedPhotoIds} onToggle={togglePhotos} />
      )}
      <View>
        <FormField control={control} name="title" label="Title" placeholder="What’s wrong?" returnKeyType="done" />
        <View style={styles.suggestions}>
          <ChipRow>
            {recentIssues &&
              listTitleSuggestions(recentIssues, values.title).map((title) => (
                <Chip
                  key={title}
                  label={title}
                  isSelected={title === values.title}
                  onPress={() => setValue('title', title, { shouldDirty: true, shouldValidate: true })}
                />
              ))}
          </ChipRow>
        </View>
      </View>
      <RiskPicker value={values.risk} onChange={(risk) => setValue('risk', risk, { shouldDirty: true })} />
      <IssueFieldRows values={values} onChange={(changes) => setValues(changes, { shouldDirty: true })}>
        <ListRow
          icon={LocateFixed}
          label="Pin"
          value={position ? formatCoordinates(position) : 'Not placed'}
          onPress={() => setIsPinSheetOpen(true)}
        />
      </IssueFieldRows>
      <FormField control={control} name="description" label="Description" placeholder="Optional" multiline />
      {isPinSheetOpen && recentIssues && (
        <NewPinSheet
          position={position}
          previousIssue={recentIssues[0]}
          onConfirm={confirmPin}
          onClose={position ? () => setIsPinSheetOpen(false) : onClose}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { minHeight: 48, marginTop: 6, marginBottom: -6, marginHorizontal: -SCREEN_MARGIN },
});
