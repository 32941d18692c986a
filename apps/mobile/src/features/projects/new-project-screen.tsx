import { zodResolver } from '@hookform/resolvers/zod';
import type { Coordinates } from '@site-inspection/domain/fields';
import { projectSchema } from '@site-inspection/domain/records/project';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { Chip, ChipGroup } from '../../ui/chip';
import { Header } from '../../ui/header';
import { Screen, ScrollContent } from '../../ui/screen';
import { Section } from '../../ui/section';
import { ErrorText, FormField } from '../../ui/text-field';
import { useUnsavedInputGuard } from '../../ui/unsaved-input-guard';
import { useAction } from '../../ui/use-action';
import { SiteCenterField } from '../map/site-center-field';
import { PermissionGate } from '../workspaces/permission-gate';
import { useWorkspace } from '../workspaces/workspace-context';
import { getGalleryPath } from './last-project';
import { listPhaseChanges, type PhaseDraft } from './phase-changes';
import { PhaseList } from './phase-list';
import { PHASE_TEMPLATES } from './phase-templates';
import { requireProjectCapacity } from './project-commands';
import { PROJECT_TEXT_FIELDS } from './project-text-fields';

const formSchema = projectSchema.pick({ name: true, address: true, client_name: true, description: true });

export function NewProjectScreen(): ReactNode {
  return (
    <PermissionGate permission="manage_projects">
      <NewProjectForm />
    </PermissionGate>
  );
}

function NewProjectForm(): ReactNode {
  const { createUuid } = useServices();
  const currentWorkspace = useWorkspace();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: '', address: '', client_name: '', description: '' },
  });
  const address = useWatch({ control, name: 'address' });
  const [center, setCenter] = useState<Coordinates | null>(null);
  const [phases, setPhases] = useState(() => createDrafts(PHASE_TEMPLATES[0].phaseNames, createUuid));
  const template = PHASE_TEMPLATES.find(
    ({ phaseNames }) => phaseNames.join() === phases.map(({ name }) => name).join(),
  );
  const { discardSheet, allowLeaving } = useUnsavedInputGuard(formState.isDirty || !template);

  const createProject = handleSubmit(async (fields) => {
    if (!center) return;
    await requireProjectCapacity(currentWorkspace);
    const id = createUuid();
    await currentWorkspace.client.writeChanges([
      {
        table: 'projects',
        operation: 'create',
        id,
        fields: { ...fields, center_lat: center.lat, center_lng: center.lng },
      },
      ...listPhaseChanges(id, [], phases),
    ]);
    allowLeaving();
    router.replace(getGalleryPath(id));
  });
  const submission = useAction(() => createProject());

  const footer = (
    <>
      {formState.isSubmitted && !center && (
        <ErrorText message="Set the site center first, so the map knows where to open." />
      )}
      <Button label="Create project" onPress={submission.run} />
    </>
  );
  return (
    <Screen>
      <Header title="New project" navigation="close" />
      <ScrollContent footer={footer}>
        <FormField
          {...PROJECT_TEXT_FIELDS.name}
          control={control}
          name="name"
          autoFocus
          onNext={() => setFocus('address')}
        />
        <FormField {...PROJECT_TEXT_FIELDS.address} control={control} name="address" placeholder="Optional" />
        <SiteCenterField value={center} address={address} onChange={setCenter} />
        <Section title="Phases" footnote="Photos and issues are grouped by phase. Tap one to change it, now or later.">
          <ChipGroup>
            {PHASE_TEMPLATES.map((option) => (
              <Chip
                key={option.name}
                label={option.name}
                isSelected={option === template}
                onPress={() => setPhases(createDrafts(option.phaseNames, createUuid))}
              />
            ))}
          </ChipGroup>
          <PhaseList phases={phases} isDraft onChange={setPhases} />
        </Section>
        <FormField {...PROJECT_TEXT_FIELDS.client_name} control={control} name="client_name" placeholder="Optional" />
        <FormField {...PROJECT_TEXT_FIELDS.description} control={control} name="description" placeholder="Optional" />
      </ScrollContent>
      {discardSheet}
    </Screen>
  );
}

function createDrafts(phaseNames: readonly string[], createUuid: () => string): PhaseDraft[] {
  return phaseNames.map((name) => ({ id: createUuid(), name, start_date: null, end_date: null }));
}
