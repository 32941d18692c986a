import { SCREEN_MARGIN } from '@site-inspection/design/tokens';
import type { ErrorCode } from '@site-inspection/domain/errors';
import { formatCount } from '@site-inspection/domain/format-text';
import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/context';
import { classifyFailure } from '../../sync/workspace-state';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useAction } from '../../ui/use-action';
import { getPhaseName } from '../projects/phase-sheet';
import { useProject } from '../projects/project-context';
import { useFieldDefaults } from '../projects/use-field-defaults';
import { useKeepAwake } from '../shell/use-keep-awake';
import { useWorkspace } from '../workspaces/workspace-context';
import { type GalleryFilter, NO_PHASE_ID } from './gallery-filter';
import { importPhoto } from './import-photo';

interface PhotoImport {
  startImport: () => void;
  /** Render this in the screen. */
  progressCard: ReactNode;
}

/** Imports into the phase that the gallery is filtered to, or else into the phase last used. */
export function usePhotoImport(filter: GalleryFilter): PhotoImport {
  const { photoLibrary, files } = useServices();
  const { client } = useWorkspace();
  const { project, phases } = useProject();
  const [defaults] = useFieldDefaults();
  const phaseId = filter.phaseId === NO_PHASE_ID ? null : (filter.phaseId ?? defaults.phase_id);
  const [progress, setProgress] = useState<{ index: number; fileCount: number } | null>(null);
  const isStopped = useRef(false);
  useKeepAwake(progress !== null);

  const importing = useAction(async () => {
    const uris = await photoLibrary.pickPhotos({ allowsMultiple: true, keepsPosition: true });
    if (uris.length === 0) return;
    isStopped.current = false;
    let importedCount = 0;
    const errorCodes: ErrorCode[] = [];
    for (const [index, uri] of uris.entries()) {
      if (isStopped.current) break;
      setProgress({ index, fileCount: uris.length });
      try {
        await importPhoto(client, uri, { project_id: project.id, phase_id: phaseId });
        importedCount += 1;
      } catch (error) {
        errorCodes.push(classifyFailure(client, error));
      }
    }
    setProgress(null);
    showToast(describeImport(importedCount, getPhaseName(phases, phaseId), errorCodes));
    await Promise.all(uris.map(files.deleteFile));
  });

  const progressCard = progress && (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text weight={600} isTabular style={styles.count}>
          Importing {progress.index + 1} of {progress.fileCount}
        </Text>
        <TextButton label="Stop" onPress={() => (isStopped.current = true)} />
      </View>
      <ProgressBar label="Importing photos" fraction={progress.index / progress.fileCount} />
    </Card>
  );
  return { startImport: importing.run, progressCard };
}

function describeImport(importedCount: number, phaseName: string, errorCodes: readonly ErrorCode[]): string {
  const result =
    importedCount > 0 ? `Imported ${formatCount(importedCount, 'photo')} into ${phaseName}` : 'Nothing was imported';
  if (errorCodes.length === 0) return result;
  const advice = errorCodes.every((code) => code === 'file_type_unsupported')
    ? 'couldn’t be read. Use JPEG, HEIC, PNG or WebP.'
    : 'couldn’t be saved. Check your phone’s storage and try again.';
  return `${result}. ${formatCount(errorCodes.length, 'file')} ${advice}`;
}

const styles = StyleSheet.create({
  card: { marginHorizontal: SCREEN_MARGIN, marginBottom: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  count: { flex: 1 },
});
