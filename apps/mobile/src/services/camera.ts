import type { ComponentType, Ref } from 'react';
import type { DevicePermission } from './device';
import type { ImageFile } from './images';

export interface CameraHandle {
  /** Writes a JPEG with `exif` to the cache directory. */
  takePicture: (exif: Record<string, string | number>) => Promise<ImageFile>;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  flash: 'off' | 'auto' | 'on';
  /** From 0 to 1. */
  zoom: number;
  onReady: () => void;
}

export interface CameraService extends DevicePermission {
  /** Fills its parent. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
