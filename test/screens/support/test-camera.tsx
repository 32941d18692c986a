import { randomUUID } from 'node:crypto';
import type { CameraService, ViewfinderProps } from '@site-inspection/mobile/src/services/camera';
import type { FileService } from '@site-inspection/mobile/src/services/files';
import { type ReactNode, useEffect, useImperativeHandle } from 'react';
import { createFakePermission, type FakeDevice } from '../../../dev/stand-ins/fake-device';
import { createJpeg } from '../../support/test-images';

export function createTestCamera(device: FakeDevice, files: FileService): CameraService {
  function Viewfinder({ ref, onReady }: ViewfinderProps): ReactNode {
    useEffect(() => onReady(), [onReady]);
    useImperativeHandle(ref, () => ({
      async takePicture() {
        const image = { uri: `${files.cacheDirectory}${randomUUID()}.jpg`, width: 600, height: 800 };
        await files.writeBytes(image.uri, await createJpeg(image));
        return image;
      },
    }));
    return null;
  }
  return { ...createFakePermission(device, 'cameraPermission'), Viewfinder };
}
