import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { Button } from '../../ui/button';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { IssuePickerSheet } from '../issues/issue-picker-sheet';
import { NewIssueSheet } from '../issues/new-issue-sheet';
import { useWorkspace } from '../workspaces/workspace-context';
import { linkPhotos } from './photo-commands';
import { getPhotoPosition } from './photo-text';

interface LinkIssueSheetProps {
  photos: readonly Photo[];
  onLinked?: () => void;
  onClose: () => void;
}

/** Links `photos` to an existing issue or to a new one. */
export function LinkIssueSheet({ photos, onLinked, onClose }: LinkIssueSheetProps): ReactNode {
  const { client } = useWorkspace();
  const [isCreating, setIsCreating] = useState(false);
  const linking = useAction(async (issue: Issue) => {
    await linkPhotos(client, photos, issue.id);
    finishLinking(`Linked to issue #${issue.number}`);
  });

  function finishLinking(message: string): void {
    onClose();
    showToast(message);
    onLinked?.();
  }

  const footer = (
    <>
      <Button label="New issue" icon={Plus} onPress={() => setIsCreating(true)} />
      {isCreating && (
        <NewIssueSheet
          position={photos.map(getPhotoPosition).find((position) => position !== null) ?? null}
          photos={photos}
          onCreated={() => finishLinking('Issue saved')}
          onClose={() => setIsCreating(false)}
        />
      )}
    </>
  );
  return <IssuePickerSheet title="Link to an issue" footer={footer} onSelect={linking.run} onClose={onClose} />;
}
