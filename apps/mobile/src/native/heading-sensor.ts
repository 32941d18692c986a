import { convertToRadians } from '@site-inspection/domain/geodesy';
import { watchHeadingAsync } from 'expo-location';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { IOSReferenceFrame, SensorType, useAnimatedSensor } from 'react-native-reanimated';
import type { HeadingSensorProps } from '../services/location';
import { computeCameraHeading } from './camera-heading';

const SAMPLE_INTERVAL_MS = 200;
const SENSOR_CONFIG = {
  interval: SAMPLE_INTERVAL_MS / 2,
  iosReferenceFrame: IOSReferenceFrame.XMagneticNorthZVertical,
};
/** At a yaw of 0, the top edge points west on iOS and north on Android. */
const IOS_YAW_OFFSET = Math.PI / 2;
/** Any other negative value is valid: Android adds a western declination without wrapping the sum. */
const UNKNOWN_TRUE_HEADING = -1;

/**
 * expo-location reports the direction of the phone's top edge, which is 90 degrees from the camera's in landscape,
 * and on Android reverses when the camera tilts up. So it supplies only the magnetic declination.
 */
export function HeadingSensor({ onChange, onError }: HeadingSensorProps): null {
  const { sensor } = useAnimatedSensor(SensorType.ROTATION, SENSOR_CONFIG);

  useEffect(() => {
    let declination: number | null = null;
    const subscription = watchHeadingAsync(({ trueHeading, magHeading }) => {
      if (trueHeading !== UNKNOWN_TRUE_HEADING) declination = convertToRadians(trueHeading - magHeading);
    }).catch(onError);

    function reportHeading(): void {
      const { yaw, pitch, roll } = sensor.get();
      const hasReading = yaw !== 0 || pitch !== 0 || roll !== 0;
      if (!hasReading || declination === null) return;
      const magneticYaw = Platform.OS === 'ios' ? yaw + IOS_YAW_OFFSET : yaw;
      onChange(computeCameraHeading({ yaw: magneticYaw - declination, pitch, roll }));
    }

    const timer = setInterval(reportHeading, SAMPLE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void subscription.then((watcher) => watcher?.remove());
    };
  }, [sensor, onChange, onError]);

  return null;
}
