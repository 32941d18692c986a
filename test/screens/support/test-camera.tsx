import { randomUUID } from 'node:crypto';
import { embedMetadata } from '@site-inspection/mobile/src/exif/embed-metadata';
import type { CameraService, ViewfinderProps } from '@site-inspection/mobile/src/services/camera';
import type { FileService } from '@site-inspection/mobile/src/services/files';
import { type ReactNode, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { createFakePermission, type FakeDevice } from '../../../dev/stand-ins/fake-device';
import { createJpeg } from '../../support/test-images';

/** Like the camera of iOS, it rejects a shot that overlaps another. The view `viewfinder` has its props. */
export function createTestCamera(device: FakeDevice, files: FileService): CameraService {
  function Viewfinder({ ref, ...props }: ViewfinderProps): ReactNode {
    const isBusy = useRef(false);
    useImperativeHandle(ref, () => ({
      async takePicture(metadata) {
        if (isBusy.current) throw new Error('takePicture was called during another capture');
        isBusy.current = true;
        try {
          const image = { uri: `${files.cacheDirectory}${randomUUID()}.jpg`, width: 600, height: 800 };
          await files.writeBytes(image.uri, await createJpeg(image));
          await embedMetadata(files, image.uri, metadata);
          return image;
        } finally {
          isBusy.current = false;
        }
      },
    }));
    return <View testID="viewfinder" {...props} />;
  }
  return { ...createFakePermission(device, 'cameraPermission'), Viewfinder };
}
