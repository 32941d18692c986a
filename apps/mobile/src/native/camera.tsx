import { Camera, CameraView } from 'expo-camera';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import type { CameraService, ViewfinderProps } from '../services/camera';
import { convertPermission } from './device';

export const nativeCameraService: CameraService = {
  getPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  Viewfinder,
};

function Viewfinder({ ref, flash, zoom, onReady }: ViewfinderProps): ReactNode {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePicture(additionalExif) {
      if (!cameraRef.current) throw new Error('CameraView is not mounted');
      return cameraRef.current.takePictureAsync({ exif: true, additionalExif });
    },
  }));
  return (
    <CameraView
      ref={cameraRef}
      flash={flash}
      zoom={zoom}
      ratio="4:3"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      style={StyleSheet.absoluteFill}
    />
  );
}
