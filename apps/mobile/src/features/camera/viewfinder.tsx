import CameraOff from 'lucide-react-native/icons/camera-off';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useServices } from '../../services/context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { createStyleHook } from '../../ui/theme';
import { usePreference } from '../auth/account-context';
import { clampNumber } from '../photos/clamp-number';
import { CaptureNotices } from './capture-notices';
import { FLASH_PREFERENCE } from './flash-preference';
import { OverlayChip } from './overlay-chip';
import type { Capture } from './use-capture';

const ASPECT_RATIO = 3 / 4;
const ZOOM_STEPS = [2, 4];
const MAX_ZOOM_FACTOR = 8;

interface ViewfinderProps {
  capture: Capture;
  /** Controls along the top edge. */
  controls?: ReactNode;
  /** Laid over exactly the camera's picture. */
  children?: ReactNode;
}

/** The live picture with zoom and the capture's notices. It shrinks when its parent column is too short. */
export function Viewfinder({ capture, controls, children }: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  const { width } = useWindowDimensions();
  const [flash] = usePreference(FLASH_PREFERENCE);
  const [zoomFactor, setZoomFactor] = useState(1);
  const [hasFailed, setHasFailed] = useState(false);
  const { attachCamera, isActive } = capture;
  const zoomLabel = `${Number(zoomFactor.toFixed(1))}×`;
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => setZoomFactor((factor) => clampNumber(factor * scaleChange, 1, MAX_ZOOM_FACTOR)));

  const areaStyle = [styles.area, { height: width / ASPECT_RATIO }];
  if (hasFailed) {
    return (
      <View style={areaStyle}>
        {capture.failedCount > 0 && <CaptureNotices capture={capture} />}
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title="The camera didn’t start"
          message="Another app may be using it."
        >
          <Button label="Try again" onPress={() => setHasFailed(false)} />
        </EmptyState>
      </View>
    );
  }
  return (
    <View style={areaStyle}>
      <GestureDetector gesture={pinchGesture}>
        <View style={styles.picture}>
          {isActive && (
            <camera.Viewfinder
              ref={attachCamera}
              flash={flash}
              zoomFactor={zoomFactor}
              onError={() => setHasFailed(true)}
            />
          )}
          {children}
        </View>
      </GestureDetector>
      <View style={styles.overlay}>
        {controls}
        <CaptureNotices capture={capture} />
        <View style={styles.zoom}>
          <OverlayChip
            label={zoomLabel}
            accessibilityLabel={`Zoom: ${zoomLabel}`}
            onPress={() => setZoomFactor(ZOOM_STEPS.find((step) => step > zoomFactor) ?? 1)}
          />
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  area: { flexShrink: 1 },
  picture: {
    flex: 1,
    alignSelf: 'center',
    aspectRatio: ASPECT_RATIO,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  overlay: { ...StyleSheet.absoluteFill, gap: 10, padding: 12, pointerEvents: 'box-none' },
  zoom: { alignSelf: 'center', marginTop: 'auto' },
}));
