import Camera from 'lucide-react-native/icons/camera';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { usePermission } from '../workspaces/workspace-context';

export function GalleryEmptyState({
  onOpenCamera,
  onImport,
}: {
  onOpenCamera: () => void;
  onImport: () => void;
}): ReactNode {
  if (!usePermission('edit_content')) {
    return <EmptyState icon={Camera} title="No photos yet" message="Photos appear here as your team takes them." />;
  }
  return (
    <EmptyState icon={Camera} title="No photos yet" message="Each photo keeps its time and place, even with no signal.">
      <Button label="Take the first photo" icon={Camera} onPress={onOpenCamera} />
      <Button label="Import from library" variant="plain" onPress={onImport} />
    </EmptyState>
  );
}
