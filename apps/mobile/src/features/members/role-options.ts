import type { InviteRequest } from '@site-inspection/domain/api/members';
import { ROLE_LABELS } from '@site-inspection/domain/labels';
import type { Option } from '../../ui/option-sheet';

export const ROLE_OPTIONS: Option<InviteRequest['role']>[] = [
  {
    value: 'manager',
    label: ROLE_LABELS.manager,
    description: 'Edits everything, and creates projects, reports and links',
  },
  { value: 'editor', label: ROLE_LABELS.editor, description: 'Takes photos, pins issues and measures' },
  { value: 'viewer', label: ROLE_LABELS.viewer, description: 'Sees projects and reports, changes nothing' },
];
