import { OVERLAY_COLORS, RADII, SCREEN_MARGIN } from '@site-inspection/design/tokens';
import { formatCaptureTime, getUtcOffsetMinutes } from '@site-inspection/domain/dates';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Photo } from '@site-inspection/domain/records/photo';
import Camera from 'lucide-react-native/icons/camera';
import Import from 'lucide-react-native/icons/import';
import Navigation from 'lucide-react-native/icons/navigation-2';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../ui/banner';
import { RowGroup } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Tag } from '../../ui/tag';
import { Text } from '../../ui/text';
import { DarkScheme } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import { showOnMap } from '../map/focus-request';
import { MiniMap } from '../map/mini-map';
import { LocationLabelSheet } from '../projects/location-label-sheet';
import { getPhaseName, PhaseSheet } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { openSyncStatus } from '../sync-status/sync-banner';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { CaptionSheet } from './caption-sheet';
import { LinkedIssues } from './linked-issues';
import { updatePhotos } from './photo-commands';
import { formatHeading, formatPosition, formatZonedTime, getPhotoPosition } from './photo-text';
import { useUploadBadge } from './use-upload-badge';

/** Everything below the picture on Photo detail. */
export function PhotoProperties({ photo, issues }: { photo: Photo; issues?: readonly Issue[] }): ReactNode {
  const { client, getMemberName } = useWorkspace();
  const { phases, projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const uploadBadge = useUploadBadge(photo.id);
  const [openSheet, setOpenSheet] = useState<'caption' | 'phase' | 'location' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const phaseUpdate = useAction((phase_id: string | null) => updatePhotos(client, [photo], { phase_id }));
  const position = getPhotoPosition(photo);
  const isInPhoneZone = photo.utc_offset_minutes === getUtcOffsetMinutes(photo.taken_at);

  return (
    <View style={styles.content}>
      {(canEdit || photo.caption !== '') && (
        <Touchable disabled={!canEdit} hitSlop={13} onPress={() => setOpenSheet('caption')} style={styles.row}>
          <Text variant="headline" color={photo.caption ? 'text' : 'accent'} style={styles.flexible}>
            {photo.caption || 'Add a caption'}
          </Text>
          {canEdit && <Icon icon={Pencil} size={18} color="accent" />}
        </Touchable>
      )}
      {photo.imported && (
        <View style={styles.row}>
          <Tag label="Imported" icon={Import} />
        </View>
      )}
      {uploadBadge && (
        <Banner
          icon={uploadBadge.icon}
          tone={uploadBadge.tone}
          title={uploadBadge.label}
          detail="saved on this phone"
          onPress={openSyncStatus}
        />
      )}
      <RowGroup>
        <ListRow label="Taken" value={isInPhoneZone ? formatCaptureTime(photo) : formatZonedTime(photo)} />
        <ListRow label="Position" value={formatPosition(photo)} />
        {photo.heading !== null && <ListRow label="Facing" value={formatHeading(photo.heading)} />}
        <ListRow label={photo.imported ? 'Imported by' : 'Taken by'} value={getMemberName(photo.author_id)} />
      </RowGroup>
      {position && (
        <MiniMap
          onPress={() => showOnMap(projectPath, photo.id)}
          position={position}
          marker={<PhotoMarker heading={photo.heading} />}
          markerLabel={photo.heading === null ? 'Photo' : `Photo facing ${formatHeading(photo.heading)}`}
        />
      )}
      <RowGroup>
        <ListRow
          label="Phase"
          value={getPhaseName(phases, photo.phase_id)}
          disabled={!canEdit}
          onPress={() => setOpenSheet('phase')}
        />
        <ListRow
          label="Location"
          value={photo.location_label ?? 'None'}
          disabled={!canEdit}
          onPress={() => setOpenSheet('location')}
        />
      </RowGroup>
      {issues && <LinkedIssues photo={photo} issues={issues} />}
      {openSheet === 'caption' && <CaptionSheet photo={photo} onClose={closeSheet} />}
      {openSheet === 'phase' && <PhaseSheet value={photo.phase_id} onSelect={phaseUpdate.run} onClose={closeSheet} />}
      {openSheet === 'location' && (
        <LocationLabelSheet
          value={photo.location_label}
          onSubmit={(location_label) => updatePhotos(client, [photo], { location_label })}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

function PhotoMarker({ heading }: { heading: number | null }): ReactNode {
  return (
    <View style={[styles.marker, { transform: [{ rotate: `${heading ?? 0}deg` }] }]}>
      <DarkScheme>
        <Icon icon={heading === null ? Camera : Navigation} size={16} />
      </DarkScheme>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, padding: SCREEN_MARGIN },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  flexible: { flex: 1 },
  marker: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: OVERLAY_COLORS.text,
    borderRadius: RADII.pill,
    backgroundColor: OVERLAY_COLORS.label,
  },
});
