import type { CameraService, ViewfinderProps } from '@site-inspection/mobile/src/services/camera';
import { type ReactNode, useImperativeHandle } from 'react';
import { useStore } from 'zustand';
import { createFakePermission } from '../stand-ins/fake-device';
import { cameraFeed, device } from './device';
import { writeCacheFile } from './files';

export const previewCameraService: CameraService = { ...createFakePermission(device, 'cameraPermission'), Viewfinder };

function Viewfinder({ ref, zoom, onReady }: ViewfinderProps): ReactNode {
  const [imageUrl = '', ...laterUrls] = useStore(cameraFeed).imageUrls;
  useImperativeHandle(ref, () => ({
    async takePicture() {
      const blob = await (await fetch(imageUrl)).blob();
      const { width, height } = await createImageBitmap(blob);
      cameraFeed.setState({ imageUrls: [...laterUrls, imageUrl] });
      return { uri: await writeCacheFile(blob, 'jpg'), width, height };
    },
  }));
  return (
    <img
      src={imageUrl}
      alt=""
      crossOrigin="anonymous"
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', scale: 1 + 4 * zoom }}
    />
  );
}
