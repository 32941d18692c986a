import { RADII } from '@site-inspection/design/tokens';
import { type LinkedPhoto, pairComparisonPhotos } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { IssuePhoto } from '@site-inspection/domain/records/issue-photo';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Camera from 'lucide-react-native/icons/camera';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Unlink from 'lucide-react-native/icons/unlink';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecordChange } from '../../sync/record-change';
import { ActionSheet, type SheetAction } from '../../ui/action-sheet';
import { TextButton } from '../../ui/button';
import { RowGroup } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { OverlayTag } from '../../ui/tag';
import { Touchable } from '../../ui/touchable';
import { useAction } from '../../ui/use-action';
import { PhotoImage } from '../photos/photo-image';
import { PhotoPickerSheet } from '../photos/photo-picker-sheet';
import { useProject } from '../projects/project-context';
import { usePermission, useWorkspace } from '../workspaces/workspace-context';
import { ComparisonSlider } from './comparison-slider';
import { listLinkChanges } from './photo-links';

const STAGE_LABELS = { before: 'Before', after: 'After' };

interface IssuePhotosProps {
  issue: Issue;
  linkedPhotos: readonly LinkedPhoto[];
  projectPhotos: readonly Photo[];
}

/** The issue's linked photos, and a comparison for each pair of "before" and "after". */
export function IssuePhotos({ issue, linkedPhotos, projectPhotos }: IssuePhotosProps): ReactNode {
  const { client } = useWorkspace();
  const { projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const [isPicking, setIsPicking] = useState(false);
  const [openLink, setOpenLink] = useState<IssuePhoto | null>(null);
  const write = useAction(client.writeChanges);
  const { pairs } = pairComparisonPhotos(linkedPhotos);

  function openPhoto({ photo_id }: IssuePhoto): void {
    router.navigate(`${projectPath}/photo/${photo_id}?issueId=${issue.id}`);
  }

  function listActions(link: IssuePhoto): (SheetAction | false)[] {
    const { id, comparison_stage: stage } = link;
    const setStage = (comparison_stage: IssuePhoto['comparison_stage']): void =>
      write.run([{ table: 'issue_photos', operation: 'update', id, fields: { comparison_stage } }]);
    return [
      { label: 'Open photo', icon: Maximize2, onPress: () => openPhoto(link) },
      stage !== 'before' && { label: 'Use as “Before”', icon: ArrowLeftToLine, onPress: () => setStage('before') },
      stage !== 'after' && { label: 'Use as “After”', icon: ArrowRightToLine, onPress: () => setStage('after') },
      stage !== null && { label: 'Leave out of the comparison', icon: CircleMinus, onPress: () => setStage(null) },
      {
        label: 'Unlink from this issue',
        description: 'The photo stays in the gallery',
        icon: Unlink,
        isDestructive: true,
        onPress: () => write.run([{ table: 'issue_photos', operation: 'delete', id }]),
      },
    ];
  }

  function renderThumbnail({ link, photo }: LinkedPhoto, index: number): ReactNode {
    const stageLabel = link.comparison_stage && STAGE_LABELS[link.comparison_stage];
    const label = [`Linked photo ${index + 1}`, stageLabel].filter(Boolean).join(', ');
    return (
      <Touchable
        key={photo.id}
        aria-label={label}
        onPress={() => (canEdit ? setOpenLink(link) : openPhoto(link))}
        style={styles.cell}
      >
        <PhotoImage photo={photo} style={styles.thumbnail} />
        <View style={styles.stage}>{stageLabel ? <OverlayTag label={stageLabel} /> : null}</View>
      </Touchable>
    );
  }

  if (!canEdit && linkedPhotos.length === 0) return null;
  const canCompare = canEdit && linkedPhotos.length > 1 && pairs.length === 0;
  return (
    <>
      <Section
        title="Photos"
        action={canEdit && <TextButton label="Link photos" onPress={() => setIsPicking(true)} />}
        footnote={canCompare ? 'Tap photos to use them as “Before” and “After”, and compare them here.' : undefined}
      >
        {linkedPhotos.length > 0 ? (
          <View style={styles.grid}>{linkedPhotos.map(renderThumbnail)}</View>
        ) : (
          <RowGroup>
            <ListRow
              icon={Camera}
              label="Take the first photo"
              onPress={() => router.navigate(`${projectPath}/camera?issueId=${issue.id}`)}
            />
          </RowGroup>
        )}
      </Section>
      {pairs.length > 0 && (
        <Section title="Before and after">
          {pairs.map((pair) => (
            <ComparisonSlider key={pair.after.id} {...pair} />
          ))}
        </Section>
      )}
      {openLink && (
        <ActionSheet title="Linked photo" actions={listActions(openLink)} onClose={() => setOpenLink(null)} />
      )}
      {isPicking && (
        <LinkPhotosSheet
          issue={issue}
          linkedPhotos={linkedPhotos}
          projectPhotos={projectPhotos}
          onDone={write.run}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}

function LinkPhotosSheet({
  issue,
  linkedPhotos,
  projectPhotos,
  onDone,
  onClose,
}: IssuePhotosProps & { onDone: (changes: RecordChange[]) => void; onClose: () => void }): ReactNode {
  // A photo that a teammate links while the sheet is open is not part of this edit.
  const [initialIds] = useState(() => linkedPhotos.map(({ photo }) => photo.id));
  return (
    <PhotoPickerSheet
      title={`Photos of #${issue.number}`}
      photos={projectPhotos}
      initialIds={initialIds}
      onDone={(ids) => onDone(listLinkChanges(issue, initialIds, ids))}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '25%', padding: 3 },
  thumbnail: { aspectRatio: 1, borderRadius: RADII.field },
  stage: { position: 'absolute', left: 7, bottom: 7 },
});
