import { formatCount } from '@site-inspection/domain/format-text';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Sheet } from '../../ui/sheet';
import { IssuePickerSheet } from '../issues/issue-picker-sheet';
import { MeasurementSheet } from '../measurements/measurement-sheet';
import { PhotoGrid } from '../photos/photo-grid';
import { useProject } from '../projects/project-context';
import type { MapTarget } from './use-map-markers';

interface MapTargetSheetProps {
  target: MapTarget;
  onSelectIssue: (issue: Issue) => void;
  onClose: () => void;
}

/** Shows what a pressed cluster or measurement holds. */
export function MapTargetSheet({ target, onSelectIssue, onClose }: MapTargetSheetProps): ReactNode {
  const { projectPath } = useProject();

  function openPhoto(photo: Photo): void {
    onClose();
    router.push(`${projectPath}/photo/${photo.id}`);
  }

  switch (target.type) {
    case 'issue':
      return null;
    case 'issues':
      return (
        <IssuePickerSheet
          title={`${formatCount(target.issues.length, 'issue')} here`}
          issues={target.issues}
          onSelect={onSelectIssue}
          onClose={onClose}
        />
      );
    case 'measurement':
      return <MeasurementSheet measurementId={target.measurementId} onClose={onClose} />;
    case 'photos':
      return (
        <Sheet title={`${formatCount(target.photos.length, 'photo')} here`} hasList onClose={onClose}>
          <PhotoGrid
            photos={target.photos}
            selectedIds={null}
            onOpen={openPhoto}
            onToggle={([photo]) => photo && openPhoto(photo)}
          />
        </Sheet>
      );
  }
}
