import type { Issue } from '@site-inspection/domain/records/issue';
import type { Measurement } from '@site-inspection/domain/records/measurement';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapMarker } from '../../services/map';
import { isMeasurementLegible } from '../measurements/measurement-layout';
import { buildMeasurementMarker } from '../measurements/measurement-markers';
import { useUnits } from '../measurements/use-units';
import { buildIssueClusterMarker, buildPhotoMarker } from './cluster-markers';
import { type Cluster, createClusterIndex, findExpansionZoom } from './clusters';
import { buildIssueMarker } from './issue-marker';
import { type MapCamera, PIN_ZOOM } from './use-map-camera';

/** Not every background can be zoomed further, so a cluster that splits only above this opens as a list. */
const MAX_EXPANSION_ZOOM = 20;
/** Photos far outnumber pins, and must not crowd them out. */
const PHOTO_CLUSTER_RADIUS_PX = 72;

export interface MapContent {
  issues: readonly Issue[];
  photos: readonly Photo[];
  measurements: readonly Measurement[];
}

/** What a pressed marker stands for. */
export type MapTarget =
  | { type: 'issue'; issueId: string }
  | { type: 'issues'; issues: readonly Issue[] }
  | { type: 'photos'; photos: readonly Photo[] }
  | { type: 'measurement'; measurementId: string };

interface MarkerOptions {
  camera: MapCamera;
  /** It is never clustered, and shows even if `issues` lacks it. */
  selectedIssue: Issue | undefined;
  /** Must keep its identity, or every marker renders again. */
  onPress: (target: MapTarget) => void;
}

/** Returns the markers in and around the viewport. */
export function useMapMarkers(
  { issues, photos, measurements }: MapContent,
  { camera: { viewport, showViewport }, selectedIssue, onPress }: MarkerOptions,
): MapMarker[] {
  const size = useWindowDimensions();
  const [units] = useUnits();
  const selectedId = selectedIssue?.id;
  const listIssueClusters = useMemo(
    () => createClusterIndex(issues.filter(({ id }) => id !== selectedId)),
    [issues, selectedId],
  );
  const listPhotoClusters = useMemo(() => createClusterIndex(photos, PHOTO_CLUSTER_RADIUS_PX), [photos]);

  return useMemo(() => {
    function expandCluster(cluster: Cluster<Issue>): void {
      const expansionZoom = findExpansionZoom(cluster, viewport.zoom);
      if (expansionZoom <= MAX_EXPANSION_ZOOM && viewport.zoom < PIN_ZOOM)
        showViewport({ center: cluster.position, zoom: expansionZoom });
      else onPress({ type: 'issues', issues: cluster.items });
    }

    const issueMarkers = listIssueClusters(viewport, size).map((cluster) => {
      const [issue, otherIssue] = cluster.items;
      if (!issue || otherIssue) return { ...buildIssueClusterMarker(cluster), onPress: () => expandCluster(cluster) };
      return { ...buildIssueMarker(issue), onPress: () => onPress({ type: 'issue', issueId: issue.id }) };
    });
    const photoMarkers = listPhotoClusters(viewport, size).map((cluster) => ({
      ...buildPhotoMarker(cluster),
      onPress: () => onPress({ type: 'photos', photos: cluster.items }),
    }));
    const measurementMarkers = measurements
      .filter((measurement) => isMeasurementLegible(measurement, viewport, size))
      .map((measurement) => ({
        ...buildMeasurementMarker(measurement, units),
        onPress: () => onPress({ type: 'measurement', measurementId: measurement.id }),
      }));
    const selectedMarkers = selectedIssue
      ? [
          {
            ...buildIssueMarker(selectedIssue, true),
            onPress: () => onPress({ type: 'issue', issueId: selectedIssue.id }),
          },
        ]
      : [];
    return [...photoMarkers, ...measurementMarkers, ...issueMarkers, ...selectedMarkers];
  }, [listIssueClusters, listPhotoClusters, measurements, selectedIssue, viewport, size, units, showViewport, onPress]);
}
