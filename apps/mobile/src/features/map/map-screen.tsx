import type { Coordinates } from '@site-inspection/domain/fields';
import type { ProjectContent } from '@site-inspection/domain/project-content';
import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Download from 'lucide-react-native/icons/download';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import { type ReactNode, useCallback, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { goBack } from '../../ui/go-back';
import { IconButton } from '../../ui/icon-button';
import { Screen } from '../../ui/screen';
import { useBackButton } from '../../ui/use-back-button';
import { NewIssueSheet } from '../issues/new-issue-sheet';
import { buildMeasurementShape } from '../measurements/measurement-layout';
import { useProject } from '../projects/project-context';
import { useProjectContent } from '../projects/use-project-content';
import { usePermission } from '../workspaces/workspace-context';
import { Crosshair } from './crosshair';
import { useFocusRequest } from './focus-request';
import { IssueCard } from './issue-card';
import { MapBottomBar } from './map-bottom-bar';
import { MapFilterButton } from './map-filter-button';
import { MapFilterSheet } from './map-filter-sheet';
import { MapAttribution, MapScale } from './map-scale';
import { MapSkeleton } from './map-skeleton';
import { MapTargetSheet } from './map-target-sheet';
import { MapHint, MapTopBar } from './map-top-bar';
import { fitSiteViewport, getOpeningViewport, listPositions } from './site-viewport';
import { TilePackNotice } from './tile-pack-notice';
import { TilePackSheet } from './tile-pack-sheet';
import { useMapCamera } from './use-map-camera';
import { useMapFilter } from './use-map-filter';
import { useMapLayers } from './use-map-layers';
import { type MapTarget, useMapMarkers } from './use-map-markers';
import { useOwnPosition } from './use-own-position';

/** While a pin is being placed, photo icons and measurement labels would hide the ground under the crosshair. */
const ONLY_ISSUES = { photos: [], measurements: [] };

export function MapScreen(): ReactNode {
  const content = useProjectContent();
  return <Screen isEdgeToEdge>{content ? <SiteMap content={content} /> : <MapSkeleton />}</Screen>;
}

function SiteMap({ content }: { content: ProjectContent }): ReactNode {
  const { MapView, playHaptic } = useServices();
  const { project, projectPath } = useProject();
  const canEdit = usePermission('edit_content');
  const size = useWindowDimensions();
  const camera = useMapCamera(() => getOpeningViewport(project, content, size));
  const getLayers = useMapLayers();
  const { attribution, ...layers } = getLayers(camera.viewport.center);
  const ownPosition = useOwnPosition(camera);
  const { filter, setFilter, shownContent } = useMapFilter(content);
  const [target, setTarget] = useState<MapTarget | null>(null);
  const [openSheet, setOpenSheet] = useState<'filter' | 'pack' | null>(null);
  const [isPlacing, setIsPlacing] = useState(false);
  const [newPosition, setNewPosition] = useState<Coordinates | null>(null);
  const selectedIssue = target?.type === 'issue' ? content.issues.find(({ id }) => id === target.issueId) : undefined;
  const selectIssue = (issueId: string): void => setTarget({ type: 'issue', issueId });

  const openTarget = useCallback(
    (pressedTarget: MapTarget) => {
      playHaptic('selection');
      const [photo, otherPhoto] = pressedTarget.type === 'photos' ? pressedTarget.photos : [];
      if (photo && !otherPhoto) router.push(`${projectPath}/photo/${photo.id}`);
      else setTarget(pressedTarget);
    },
    [playHaptic, projectPath],
  );
  const markers = useMapMarkers(isPlacing ? { ...shownContent, ...ONLY_ISSUES } : shownContent, {
    camera,
    selectedIssue,
    onPress: openTarget,
  });
  const shapes = useMemo(() => shownContent.measurements.map(buildMeasurementShape), [shownContent.measurements]);

  function showRecord(record: Issue | Photo | Measurement): void {
    setOpenSheet(null);
    setFilter({
      ...filter,
      hasPhotos: filter.hasPhotos || 'caption' in record,
      hasMeasurements: filter.hasMeasurements || 'points' in record,
    });
    setTarget('risk' in record ? { type: 'issue', issueId: record.id } : null);
    camera.showViewport(fitSiteViewport(project, listPositions(record), size));
  }
  useFocusRequest(content, showRecord);
  useBackButton(isPlacing, () => setIsPlacing(false));
  useBackButton(selectedIssue !== undefined && !isPlacing, () => setTarget(null));

  function startIssue(position: Coordinates): void {
    playHaptic('impact');
    setIsPlacing(false);
    setTarget(null);
    setNewPosition(position);
  }

  function openMeasure(): void {
    const { lat, lng } = camera.getCenter();
    router.push({ pathname: `${projectPath}/measure`, params: { lat, lng, zoom: camera.viewport.zoom } });
  }

  const buttons = isPlacing ? (
    <>
      <Button label="Cancel" variant="surface" shape="floating" onPress={() => setIsPlacing(false)} />
      <Button label="Place pin" icon={MapPin} shape="floating" onPress={() => startIssue(camera.getCenter())} />
    </>
  ) : (
    <>
      <Button label="Measure" icon={Ruler} variant="surface" shape="floating" onPress={openMeasure} />
      <Button label="Issue" icon={Plus} shape="floating" onPress={() => setIsPlacing(true)} />
    </>
  );
  const issueCount = shownContent.issues.length;
  const emptyHint = issueCount === 0 && !selectedIssue && <MapHint text={getEmptyHint(content, canEdit)} />;
  const notice = isPlacing ? (
    <MapHint text="Drag the map to aim the crosshair" />
  ) : (
    <TilePackNotice issues={content.issues} fallback={emptyHint} onPress={() => setOpenSheet('pack')} />
  );
  return (
    <>
      <MapView
        {...camera.mapProps}
        {...layers}
        markers={[...ownPosition.markers, ...markers]}
        shapes={shapes}
        onPress={() => setTarget(null)}
        onLongPress={canEdit ? startIssue : undefined}
      />
      <MapAttribution text={attribution} />
      {isPlacing && canEdit && <Crosshair />}
      <MapTopBar notice={notice} hasSyncBanner>
        <IconButton variant="surface" icon={ChevronLeft} label="Back" onPress={goBack} />
        <MapFilterButton filter={filter} issueCount={issueCount} onPress={() => setOpenSheet('filter')} />
        <IconButton variant="surface" icon={Download} label="Offline map" onPress={() => setOpenSheet('pack')} />
        {ownPosition.button}
      </MapTopBar>
      <MapBottomBar scale={<MapScale viewport={camera.viewport} />} buttons={canEdit && buttons}>
        {selectedIssue && !isPlacing && <IssueCard issue={selectedIssue} content={content} />}
      </MapBottomBar>
      {target && (
        <MapTargetSheet target={target} onSelectIssue={({ id }) => selectIssue(id)} onClose={() => setTarget(null)} />
      )}
      {newPosition && (
        <NewIssueSheet position={newPosition} onCreated={selectIssue} onClose={() => setNewPosition(null)} />
      )}
      {openSheet === 'pack' && <TilePackSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'filter' && (
        <MapFilterSheet
          filter={filter}
          issueCount={issueCount}
          onChange={setFilter}
          onShowMeasurement={showRecord}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </>
  );
}

function getEmptyHint({ issues }: ProjectContent, canEdit: boolean): string {
  if (issues.length > 0) return 'No issues match the filter';
  return canEdit ? 'Press and hold the map to pin an issue' : 'No issues are pinned yet';
}
