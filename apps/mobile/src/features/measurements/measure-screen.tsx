import { RADII } from '@site-inspection/design/tokens';
import { latitudeSchema, longitudeSchema } from '@site-inspection/domain/fields';
import { MEASUREMENT_KIND_LABELS } from '@site-inspection/domain/labels';
import { MIN_POINT_COUNTS } from '@site-inspection/domain/measurement-geometry';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { MeasurementKind } from '@site-inspection/domain/records/measurement';
import { MAX_MAP_ZOOM } from '@site-inspection/domain/tile-math';
import { useLocalSearchParams } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { z } from 'zod';
import { useServices } from '../../services/context';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { showToast } from '../../ui/toast';
import { useUnsavedInputGuard } from '../../ui/unsaved-input-guard';
import { Crosshair } from '../map/crosshair';
import { buildIssueMarker } from '../map/issue-marker';
import { MapAttribution, MapScale } from '../map/map-scale';
import { MapSkeleton } from '../map/map-skeleton';
import { MapHint, MapTopBar } from '../map/map-top-bar';
import { fitSiteViewport, getOpeningViewport } from '../map/site-viewport';
import { useMapCamera } from '../map/use-map-camera';
import { useMapLayers } from '../map/use-map-layers';
import { useOwnPosition } from '../map/use-own-position';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { PermissionGate } from '../workspaces/permission-gate';
import { MeasurePanel } from './measure-panel';
import { MeasurementListSheet } from './measurement-list-sheet';
import { SaveMeasurementSheet } from './save-measurement-sheet';
import { type DrawingEditor, useDrawing } from './use-drawing';

const KIND_OPTIONS = (['distance', 'area'] as const).map((value) => ({ value, label: MEASUREMENT_KIND_LABELS[value] }));

/** The Map tab passes its viewport, so that measuring starts where the user was looking. */
const viewportParamsSchema = z
  .object({
    lat: z.coerce.number().pipe(latitudeSchema),
    lng: z.coerce.number().pipe(longitudeSchema),
    zoom: z.coerce.number().min(0),
  })
  .transform(({ zoom, ...center }) => ({ center, zoom: Math.min(zoom, MAX_MAP_ZOOM) }));

export function MeasureScreen(): ReactNode {
  const content = useProjectContent();
  return (
    <PermissionGate permission="edit_content">
      <Screen isEdgeToEdge>{content ? <MeasureTool content={content} /> : <MapSkeleton />}</Screen>
    </PermissionGate>
  );
}

function MeasureTool({ content }: { content: ProjectContent }): ReactNode {
  const { MapView } = useServices();
  const { project } = useProject();
  const params = useLocalSearchParams<{ issueId?: string }>();
  const issue = content.issues.find(({ id }) => id === params.issueId);
  const size = useWindowDimensions();
  const camera = useMapCamera(() => {
    if (issue) return fitSiteViewport(project, [issue], size);
    return viewportParamsSchema.safeParse(params).data ?? getOpeningViewport(project, content, size);
  });
  const getLayers = useMapLayers();
  const { attribution, ...layers } = getLayers(camera.viewport.center);
  const ownPosition = useOwnPosition(camera);
  const [kind, setKind] = useState<MeasurementKind>('distance');
  const editor = useDrawing(kind, camera);
  const [openSheet, setOpenSheet] = useState<'save' | 'list' | null>(null);
  const { discardSheet, allowLeaving } = useUnsavedInputGuard(editor.points.length > 1);

  function finishMeasuring(): void {
    allowLeaving();
    setOpenSheet(null);
    goBack();
    showToast('Measurement saved.');
  }

  // A marker takes the tap that lands on it, so these add their own position.
  const referenceMarkers = [...ownPosition.markers, ...(issue ? [buildIssueMarker(issue)] : [])].map((marker) => ({
    ...marker,
    onPress: () => editor.pressMap(marker.position),
  }));
  const hint = getHint(kind, editor);
  return (
    <>
      <View style={styles.map}>
        <MapView
          {...camera.mapProps}
          {...layers}
          shapes={editor.shapes}
          markers={[...referenceMarkers, ...editor.markers]}
          onPress={editor.pressMap}
        />
        {editor.selection && <Crosshair />}
        <View style={styles.scale}>
          <MapScale viewport={camera.viewport} />
          <MapAttribution text={attribution} />
        </View>
      </View>
      <MapTopBar notice={hint ? <MapHint text={hint} /> : null}>
        <IconButton variant="surface" icon={X} label="Close" onPress={goBack} />
        <View style={styles.kinds}>
          <SegmentedControl options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </View>
        {ownPosition.button}
      </MapTopBar>
      <MeasurePanel
        kind={kind}
        editor={editor}
        onSave={() => setOpenSheet('save')}
        onOpenList={() => setOpenSheet('list')}
      />
      {openSheet === 'save' && (
        <SaveMeasurementSheet
          kind={kind}
          points={editor.points}
          initialIssueId={issue?.id ?? null}
          content={content}
          onSaved={finishMeasuring}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'list' && <MeasurementListSheet onClose={() => setOpenSheet(null)} />}
      {discardSheet}
    </>
  );
}

function getHint(kind: MeasurementKind, { points, selection }: DrawingEditor): string | null {
  if (selection) return 'Drag the map to aim the crosshair';
  if (points.length === 0) return kind === 'area' ? 'Tap the first corner of the area' : 'Tap where the line starts';
  if (points.length < MIN_POINT_COUNTS[kind]) return kind === 'area' ? 'Tap the next corner' : 'Tap the next point';
  return points.length === MIN_POINT_COUNTS[kind] ? 'To adjust a point, tap it, or hold and drag' : null;
}

const styles = StyleSheet.create({
  // The map continues behind the panel's rounded corners.
  map: { flex: 1, marginBottom: -RADII.sheet },
  kinds: { flex: 1, maxWidth: 200 },
  scale: { position: 'absolute', left: 0, right: 0, bottom: RADII.sheet, padding: 12, pointerEvents: 'none' },
});
