import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { z } from 'zod';
import type { CaptureMetadata } from '../exif/capture-metadata';
import { formatExifDateTime, formatUtcOffset } from '../exif/exif-time';
import { getUprightSize } from '../exif/read-metadata';
import type { CameraService, ViewfinderProps } from '../services/camera';
import { convertPermission } from './device';

/** The file is compressed again, so this only has to add no visible loss. The default of 1 doubles its size. */
const CAPTURE_QUALITY = 0.95;
/** An iPhone's maximum is a digital zoom of up to about 190 times, most of which shows no detail. */
const IOS_MAX_ZOOM_EXPONENT = 0.43;
const ANDROID_ZOOM_RANGE = 8;

const orientationSchema = z.object({ Orientation: z.number() }).catch({ Orientation: 1 });

export const nativeCameraService: CameraService = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
};

function Viewfinder({ ref, flash, zoom, onError }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  const [startup] = useState(createDeferred);
  useImperativeHandle(ref, () => ({
    async takePicture(metadata) {
      await startup.promise;
      if (!cameraRef.current) throw new Error('CameraView is not mounted');
      const picture = await cameraRef.current.takePictureAsync({
        quality: CAPTURE_QUALITY,
        exif: true,
        additionalExif: buildAdditionalExif(metadata),
      });
      // Android reports the sensor's size, and iOS the upright one.
      const orientation = Platform.OS === 'android' ? orientationSchema.parse(picture.exif).Orientation : 1;
      return { uri: picture.uri, ...getUprightSize(picture, orientation) };
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      flash={flash}
      zoom={convertZoom(zoom)}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => startup.resolve()}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve = (): void => undefined;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}

/**
 * The magnification is `maximum ** value` on iOS and `maximum * value` on Android, and the library does not report
 * the lens's maximum. On both, equal steps of `zoom` multiply the magnification equally.
 */
function convertZoom(zoom: number): number {
  if (Platform.OS === 'ios') return zoom * IOS_MAX_ZOOM_EXPONENT;
  return zoom === 0 ? 0 : ANDROID_ZOOM_RANGE ** (zoom - 1);
}

/** Both platforms derive the hemisphere tags from signed coordinates. Android rejects a null value. */
function buildAdditionalExif({ time, position }: CaptureMetadata): Record<string, unknown> {
  // Android drops the offset tag, so the GPS stamp is what keeps the UTC time there.
  const [utcDate, utcTime] = formatExifDateTime({ ...time, utc_offset_minutes: 0 }).split(' ');
  return {
    DateTimeOriginal: formatExifDateTime(time),
    OffsetTimeOriginal: formatUtcOffset(time.utc_offset_minutes),
    ...(position.lat !== null && {
      GPSLatitude: position.lat,
      GPSLongitude: position.lng,
      GPSDateStamp: utcDate,
      GPSTimeStamp: utcTime,
    }),
    ...(position.accuracy_m !== null && { GPSHPositioningError: position.accuracy_m }),
    ...(position.heading !== null && { GPSImgDirection: position.heading, GPSImgDirectionRef: 'T' }),
  };
}
