import type { ComponentType, Ref } from 'react';
import type { CaptureMetadata } from '../exif/capture-metadata';
import type { DevicePermission } from './device';
import type { ImageFile } from './images';

export const FLASH_MODES = ['off', 'auto', 'on'] as const;

export type FlashMode = (typeof FLASH_MODES)[number];

export interface CameraHandle {
  /**
   * Waits until the camera has started, then writes a JPEG with `metadata` in its EXIF data to the cache
   * directory. The returned size is the upright one. Calls must not overlap.
   */
  takePicture: (metadata: CaptureMetadata) => Promise<ImageFile>;
}

export interface ViewfinderProps {
  ref: Ref<CameraHandle>;
  flash: FlashMode;
  /** From 0, which is no zoom, to 1. The magnification of any other value depends on the phone. */
  zoom: number;
  /** The camera could not start, for example because another app holds it. */
  onError: () => void;
}

export interface CameraService extends DevicePermission {
  /** Fills its parent, which must be 3:4, because iOS crops each photo to it. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
