import type { ReactNode } from 'react';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { useProject } from './project-context';
import { PROJECT_TEXT_FIELDS } from './project-text-fields';

/** For the roles that cannot open Project settings. */
export function ProjectDetailsSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { project } = useProject();
  return (
    <Sheet title={project.name} message={project.description} onClose={onClose}>
      <RowGroup>
        <ListRow label={PROJECT_TEXT_FIELDS.address.label} value={project.address || 'None'} />
        <ListRow label={PROJECT_TEXT_FIELDS.client_name.label} value={project.client_name || 'None'} />
      </RowGroup>
    </Sheet>
  );
}
