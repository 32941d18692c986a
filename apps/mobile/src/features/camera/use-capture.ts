import { SECOND_MS } from '@site-inspection/domain/clock';
import { getUtcOffsetMinutes } from '@site-inspection/domain/dates';
import type { Photo } from '@site-inspection/domain/records/photo';
import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import pLimit from 'p-limit';
import { useCallback, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import type { CaptureMetadata } from '../../exif/capture-metadata';
import type { CameraHandle } from '../../services/camera';
import { useServices } from '../../services/context';
import type { ImageFile } from '../../services/images';
import type { RecordChange } from '../../sync/record-change';
import { classifyFailure } from '../../sync/workspace-state';
import { useProject } from '../projects/project-context';
import { useKeepAwake } from '../shell/use-keep-awake';
import { useWorkspace } from '../workspaces/workspace-context';
import { getCapturePosition } from './capture-position';
import { type CaptureLocation, useCaptureLocation } from './use-capture-location';

const CAPTURE_TIMEOUT_MS = 20 * SECOND_MS;

interface ShotOptions extends Pick<Photo, 'phase_id' | 'location_label'> {
  /** Its changes are saved in the same batch as the photo. */
  buildRelatedChanges?: (photoId: string) => RecordChange[];
}

export interface Capture {
  /** Resolves to the new photo's id once it is stored, or to null after a failure, which Viewfinder shows. */
  takePhoto: (options: ShotOptions) => Promise<string | null>;
  /** Shots that are neither stored nor failed yet. */
  pendingCount: number;
  /** Failed shots since the user last dismissed their notice. */
  failedCount: number;
  dismissFailures: () => void;
  /** Whether the camera must run: its screen is in front, or a shot is pending. */
  isActive: boolean;
  location: CaptureLocation;
  attachCamera: (camera: CameraHandle | null) => void;
}

/** Takes and saves photos. Shots queue for the camera, and closing the screen waits for them. */
export function useCapture(): Capture {
  const { clock, createUuid, playHaptic } = useServices();
  const { client } = useWorkspace();
  const { project } = useProject();
  const navigation = useNavigation();
  const cameraRef = useRef<CameraHandle>(null);
  const pendingShots = useRef(new Set<Promise<string | null>>());
  const [runExclusive] = useState(() => pLimit(1));
  const [pendingCount, setPendingCount] = useState(0);
  const [failedCount, setFailedCount] = useState(0);
  const isActive = useIsFocused() || pendingCount > 0;
  const location = useCaptureLocation(isActive);
  const isClosePending = useRef(false);
  useKeepAwake(isActive);

  usePreventRemove(pendingCount > 0, ({ data }) => {
    if (isClosePending.current) return;
    isClosePending.current = true;
    void Promise.all(pendingShots.current).then((photoIds) => {
      isClosePending.current = false;
      // The screen stays for the notice of a failed shot, and for a shot that was taken meanwhile.
      if (!photoIds.includes(null) && pendingShots.current.size === 0) navigation.dispatch(data.action);
    });
  });

  async function saveShot({ buildRelatedChanges, ...fields }: ShotOptions): Promise<string | null> {
    const id = createUuid();
    const now = clock.getTime();
    const time = { taken_at: now, utc_offset_minutes: getUtcOffsetMinutes(now) };
    const position = getCapturePosition(location.readings.getState(), now);
    try {
      const { uri, width, height } = await runExclusive(() => takePicture(cameraRef.current, { time, position }));
      await client.saveMedia({
        table: 'photos',
        operation: 'create',
        id,
        sourceUri: uri,
        fields: { project_id: project.id, ...fields, ...time, ...position, width, height },
        relatedChanges: buildRelatedChanges?.(id),
      });
      AccessibilityInfo.announceForAccessibility('Photo saved');
      return id;
    } catch (error) {
      classifyFailure(client, error);
      playHaptic('error');
      AccessibilityInfo.announceForAccessibility('Photo not saved');
      setFailedCount((count) => count + 1);
      return null;
    }
  }

  function takePhoto(options: ShotOptions): Promise<string | null> {
    playHaptic('impact');
    const shots = pendingShots.current;
    const shot = saveShot(options).finally(() => {
      shots.delete(shot);
      setPendingCount(shots.size);
    });
    setPendingCount(shots.add(shot).size);
    return shot;
  }

  const attachCamera = useCallback((camera: CameraHandle | null) => {
    cameraRef.current = camera;
  }, []);
  return {
    takePhoto,
    pendingCount,
    failedCount,
    dismissFailures: () => setFailedCount(0),
    isActive,
    location,
    attachCamera,
  };
}

function takePicture(camera: CameraHandle | null, metadata: CaptureMetadata): Promise<ImageFile> {
  if (!camera) throw new Error('Viewfinder is not mounted');
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`takePicture exceeded CAPTURE_TIMEOUT_MS ${CAPTURE_TIMEOUT_MS}`)),
      CAPTURE_TIMEOUT_MS,
    );
    void camera
      .takePicture(metadata)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}
