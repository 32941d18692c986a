import { type Coordinates, createRequiredTextSchema } from '@site-inspection/domain/fields';
import { MAX_DESCRIPTION_LENGTH } from '@site-inspection/domain/limits';
import { type Issue, issueSchema } from '@site-inspection/domain/records/issue';
import type { UpdateFields } from '@site-inspection/domain/tables';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../services/context';
import { ConfirmSheet } from '../../ui/confirm-sheet';
import { goBack } from '../../ui/go-back';
import { OptionSheet } from '../../ui/option-sheet';
import { TextSheet } from '../../ui/text-sheet';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { buildIssueMarker } from '../map/issue-marker';
import { ProjectPositionSheet } from '../map/position-sheet';
import { PIN_ZOOM } from '../map/use-map-camera';
import { useWorkspace } from '../workspaces/workspace-context';
import { deleteIssue, updateIssue } from './issue-commands';
import { RISK_OPTIONS } from './issue-field-sheets';
import { formatIssueName } from './issue-text';

const commentBodySchema = createRequiredTextSchema(MAX_DESCRIPTION_LENGTH, 'Enter a comment.');

export type IssueSheetName = 'title' | 'description' | 'risk' | 'pin' | 'comment' | 'delete';

export function IssueEditSheet({
  name,
  issue,
  onClose,
}: {
  name: IssueSheetName;
  issue: Issue;
  onClose: () => void;
}): ReactNode {
  const { createUuid } = useServices();
  const { client } = useWorkspace();
  // Edits are compared with what the user saw, so saving unchanged text does not undo a teammate's edit.
  const [initialIssue] = useState(issue);
  const saveFields = (fields: UpdateFields<'issues'>): Promise<void> => updateIssue(client, initialIssue, fields);
  const update = useAction(saveFields);

  async function addComment(body: string): Promise<void> {
    const fields = { project_id: issue.project_id, issue_id: issue.id, body };
    await client.writeChanges([{ table: 'comments', operation: 'create', id: createUuid(), fields }]);
    showToast('Comment added to the history');
  }

  async function confirmDeletion(): Promise<void> {
    await deleteIssue(client, issue);
    goBack();
    showToast(`Issue #${issue.number} deleted`);
  }

  function movePin({ lat, lng }: Coordinates): void {
    update.run({ lat, lng });
    onClose();
  }

  switch (name) {
    case 'title':
      return (
        <TextSheet
          title="Edit issue"
          label="Title"
          initialValue={initialIssue.title}
          schema={issueSchema.shape.title}
          onSubmit={(title) => saveFields({ title })}
          onClose={onClose}
        />
      );
    case 'description':
      return (
        <TextSheet
          title="Edit issue"
          label="Description"
          multiline
          initialValue={initialIssue.description}
          schema={issueSchema.shape.description}
          onSubmit={(description) => saveFields({ description })}
          onClose={onClose}
        />
      );
    case 'risk':
      return (
        <OptionSheet
          title="Risk"
          options={RISK_OPTIONS}
          value={initialIssue.risk}
          onSelect={(risk) => update.run({ risk })}
          onClose={onClose}
        />
      );
    case 'comment':
      return (
        <TextSheet
          title={`Comment on #${issue.number}`}
          label="Comment"
          multiline
          schema={commentBodySchema}
          submitLabel="Post comment"
          onSubmit={addComment}
          onClose={onClose}
        />
      );
    case 'pin': {
      const marker = buildIssueMarker(initialIssue, true);
      return (
        <ProjectPositionSheet
          title={`Move pin #${issue.number}`}
          confirmLabel="Move pin here"
          initialViewport={{ center: marker.position, zoom: PIN_ZOOM }}
          draggableMarker={marker}
          onConfirm={movePin}
          onClose={onClose}
        />
      );
    }
    case 'delete':
      return (
        <ConfirmSheet
          title={`Delete ${formatIssueName(issue)}?`}
          message="The issue and its history are removed for everyone. Its photos and measurements stay in the project."
          confirmLabel="Delete for everyone"
          onConfirm={confirmDeletion}
          onClose={onClose}
        />
      );
  }
}
