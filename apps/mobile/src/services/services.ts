import type { ComponentType } from 'react';
import type { CameraService } from './camera';
import type { CoreServices } from './core-services';
import type { DatePickerProps, DeviceLocale, HapticEffect, WakeLockService } from './device';
import type { DocumentService } from './documents';
import type { LocationService } from './location';
import type { MapViewProps } from './map';
import type { PhotoLibraryService } from './photo-library';
import type { PrintService } from './print';
import type { PurchaseService } from './purchases';
import type { ShareService } from './share';

/** Everything that the device provides. An entry point hands in real or stand-in implementations. */
export interface Services extends CoreServices {
  camera: CameraService;
  photoLibrary: PhotoLibraryService;
  location: LocationService;
  print: PrintService;
  purchases: PurchaseService;
  documents: DocumentService;
  share: ShareService;
  wakeLock: WakeLockService;
  locale: DeviceLocale;
  /** The operator's own pages. */
  legalUrls: { terms?: string; privacyPolicy?: string };
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  playHaptic: (effect: HapticEffect) => void;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Must be called while the entry module loads. The system runs `runSync` at most every 15 minutes. */
  registerBackgroundSync: (runSync: () => Promise<void>) => Promise<void>;
}
