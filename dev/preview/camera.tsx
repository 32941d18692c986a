import { AppError } from '@site-inspection/domain/errors';
import { embedMetadata } from '@site-inspection/mobile/src/exif/embed-metadata';
import type { CameraService, ViewfinderProps } from '@site-inspection/mobile/src/services/camera';
import { type ReactNode, useImperativeHandle } from 'react';
import { useStore } from 'zustand';
import { createFakePermission } from '../stand-ins/fake-device';
import { cameraFeed, device } from './device';
import { previewFileService } from './files';
import { writeImage } from './images';

const PICTURE_SIZE = { width: 1200, height: 1600 };
const MAX_ZOOM_FACTOR = 8;

export const previewCameraService: CameraService = { ...createFakePermission(device, 'cameraPermission'), Viewfinder };

function Viewfinder({ ref, zoom, onError }: ViewfinderProps): ReactNode {
  const zoomFactor = MAX_ZOOM_FACTOR ** zoom;
  const [imageUrl = '', ...laterUrls] = useStore(cameraFeed).imageUrls;
  useImperativeHandle(ref, () => ({
    async takePicture(metadata) {
      if (device.getState().freeByteCount === 0) throw new AppError('storage_full', 'freeByteCount is 0');
      const source = await createImageBitmap(await (await fetch(imageUrl)).blob());
      const image = await writeImage(source, { ...PICTURE_SIZE, quality: 0.9, zoomFactor });
      await embedMetadata(previewFileService, image.uri, metadata);
      cameraFeed.setState({ imageUrls: [...laterUrls, imageUrl] });
      return image;
    },
  }));
  return (
    <img
      src={imageUrl}
      alt=""
      crossOrigin="anonymous"
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover', scale: zoomFactor }}
    />
  );
}
