import logger from '@nozbe/watermelondb/utils/common/logger';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@site-inspection/domain/clock';
import { createApp } from '@site-inspection/mobile/src/create-app';
import axios from 'axios';
import type { ComponentType } from 'react';
import { LogBox } from 'react-native';
import { createAxiosTransferService } from '../stand-ins/axios-transfers';
import { createFakeLocationService } from '../stand-ins/fake-device';
import { createFakePurchaseService } from '../stand-ins/fake-purchase-service';
import { createServerPrintService } from '../stand-ins/server-print';
import { previewCameraService } from './camera';
import { PreviewDatabaseAdapter } from './database-adapter';
import { PreviewDatePicker } from './date-picker';
import { API_URL, device, network } from './device';
import { previewDocumentService } from './documents';
import { previewFileService } from './files';
import { previewImageService } from './images';
import { PreviewMapView } from './map';
import { previewPhotoLibraryService } from './photo-library';
import { previewShareService } from './share';

export function createPreviewApp(): ComponentType {
  logger.silence();
  // LokiJS logs this while it creates a database, and then succeeds.
  LogBox.ignoreLogs(['Deleting database failed']);
  // After a tap on the markup canvas, the browser's emulated click would close the sheet that the tap opened.
  document.addEventListener('touchend', (event) => {
    if (event.cancelable && event.target instanceof HTMLCanvasElement) event.preventDefault();
  });
  const createUuid = (): string => crypto.randomUUID();
  return createApp({
    clock: systemClock,
    createUuid,
    createDatabaseAdapter: (options) =>
      new PreviewDatabaseAdapter({ ...options, useWebWorker: false, useIncrementalIndexedDB: true }),
    secureStorage: AsyncStorage,
    storage: AsyncStorage,
    network,
    files: previewFileService,
    transfers: createAxiosTransferService(network.http, previewFileService),
    images: previewImageService,
    monitoring: { reportError: console.warn, setWorkspaceId: () => undefined },
    camera: previewCameraService,
    photoLibrary: previewPhotoLibraryService,
    location: createFakeLocationService(device, systemClock),
    print: createServerPrintService(axios.create({ baseURL: API_URL }), previewFileService, createUuid),
    purchases: createFakePurchaseService(device, systemClock),
    documents: previewDocumentService,
    share: previewShareService,
    wakeLock: { acquireLock: () => Promise.resolve(), releaseLock: () => Promise.resolve() },
    locale: { regionCode: null, usesFeet: false },
    legalUrls: { terms: 'https://example.com/terms', privacyPolicy: 'https://example.com/privacy' },
    MapView: PreviewMapView,
    DatePicker: PreviewDatePicker,
    playHaptic: () => undefined,
    openSettings: grantPermissions,
    registerBackgroundSync: () => Promise.resolve(),
  });
}

/** Acts as a visit to the system settings: grants both permissions, then returns to the foreground. */
function grantPermissions(): Promise<void> {
  device.setState({ cameraPermission: 'granted', locationPermission: 'granted' });
  document.dispatchEvent(new Event('visibilitychange'));
  return Promise.resolve();
}
