import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useServices } from '../../services/context';
import { useAction } from '../../ui/use-action';
import { linkPhotos } from '../photos/photo-commands';
import { useWorkspace } from '../workspaces/workspace-context';
import { OverlayChip } from './overlay-chip';

interface IssueLinkChipProps {
  issue: Issue;
  /** The last shot, if it is linked to no issue. */
  unlinkedPhoto?: Photo;
  isSaving: boolean;
  /** Whether each new shot is linked to `issue`. */
  isLinking: boolean;
  onLinkingChange: (isLinking: boolean) => void;
}

/** Links the last shot to `issue`, or else switches linking on or off for the next shots. */
export function IssueLinkChip({
  issue,
  unlinkedPhoto,
  isSaving,
  isLinking,
  onLinkingChange,
}: IssueLinkChipProps): ReactNode {
  const { playHaptic } = useServices();
  const { client } = useWorkspace();
  const linking = useAction(async (photo: Photo) => {
    await linkPhotos(client, [photo], issue.id);
    playHaptic('success');
  });

  if (isLinking) {
    return (
      <OverlayChip
        icon={Flag}
        trailingIcon={X}
        label={`Adding to #${issue.number}`}
        isOn
        onPress={() => onLinkingChange(false)}
      />
    );
  }
  if (unlinkedPhoto) {
    return (
      <OverlayChip
        icon={Plus}
        label={`Add last photo to #${issue.number}`}
        isDisabled={isSaving}
        onPress={() => linking.run(unlinkedPhoto)}
      />
    );
  }
  return (
    <OverlayChip
      icon={Flag}
      label={`Add next photos to #${issue.number}`}
      isOn={false}
      isDisabled={isSaving}
      onPress={() => onLinkingChange(true)}
    />
  );
}
