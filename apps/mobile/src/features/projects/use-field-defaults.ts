import { z } from 'zod';
import { definePreference } from '../../sync/preferences';
import { usePreference } from '../auth/account-context';
import { useWorkspace } from '../workspaces/workspace-context';
import { useProject } from './project-context';

const fieldDefaultsSchema = z.object({
  phase_id: z.string().nullable(),
  location_label: z.string().nullable(),
  assignee_id: z.string().nullable(),
});

type FieldDefaults = z.infer<typeof fieldDefaultsSchema>;

const FIELD_DEFAULTS_PREFERENCE = definePreference('field-defaults', fieldDefaultsSchema.partial(), {});

/** The phase, location label and assignee that the user chose last in this project. At first, the first phase. */
export function useFieldDefaults(): [FieldDefaults, (changes: Partial<FieldDefaults>) => void] {
  const { members } = useWorkspace();
  const { project, phases } = useProject();
  const [stored, setStored] = usePreference(FIELD_DEFAULTS_PREFERENCE, project.id);
  const phase = stored.phase_id === null ? undefined : (phases.find(({ id }) => id === stored.phase_id) ?? phases[0]);
  const defaults = {
    phase_id: phase?.id ?? null,
    location_label: stored.location_label ?? null,
    assignee_id: members.find((member) => member.user_id === stored.assignee_id)?.user_id ?? null,
  };
  return [defaults, (changes) => setStored({ ...stored, ...changes })];
}
