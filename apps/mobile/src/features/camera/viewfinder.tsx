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
import type { Capture } from './use-capture';
import { ZoomButton } from './zoom-button';

const ASPECT_RATIO = 3 / 4;
/** A pinch of this scale covers the whole zoom range. */
const FULL_RANGE_PINCH_SCALE = 8;

interface ViewfinderProps {
  capture: Capture;
  topControls: ReactNode;
  /** Beside the zoom button, within reach of the thumb. */
  bottomControl?: ReactNode;
  /** `children` hide the live picture, so there is no zoom button. */
  isCovered?: boolean;
  /** Laid over exactly the camera's picture. */
  children?: ReactNode;
}

/** The live picture with zoom and the capture's notices. It shrinks when its parent column is too short. */
export function Viewfinder({
  capture,
  topControls,
  bottomControl,
  isCovered = false,
  children,
}: ViewfinderProps): ReactNode {
  const styles = useStyles();
  const { camera } = useServices();
  const { width } = useWindowDimensions();
  const [flash] = usePreference(FLASH_PREFERENCE);
  const [zoom, setZoom] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);
  const { attachCamera, isActive } = capture;
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => {
      const zoomChange = Math.log(scaleChange) / Math.log(FULL_RANGE_PINCH_SCALE);
      setZoom((previousZoom) => clampNumber(previousZoom + zoomChange, 0, 1));
    });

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
      {capture.location.headingSensor}
      <GestureDetector gesture={pinchGesture}>
        <View style={styles.picture}>
          {isActive && (
            <camera.Viewfinder ref={attachCamera} flash={flash} zoom={zoom} onError={() => setHasFailed(true)} />
          )}
          {children}
        </View>
      </GestureDetector>
      <View style={styles.overlay}>
        {topControls}
        <CaptureNotices capture={capture} />
        <View style={styles.bottomRow}>
          {!isCovered && <ZoomButton zoom={zoom} onChange={setZoom} />}
          {bottomControl}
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
  bottomRow: { flexDirection: 'row', justifyContent: 'center', gap: 12, marginTop: 'auto', pointerEvents: 'box-none' },
}));
