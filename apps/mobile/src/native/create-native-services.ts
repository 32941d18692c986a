import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@site-inspection/domain/clock';
import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Linking } from 'react-native';
import { createPurchaseService } from '../api/purchase-service';
import type { Services } from '../services/services';
import { registerBackgroundSync } from './background-sync';
import { nativeCameraService } from './camera';
import { createSqliteAdapter } from './database-adapter';
import { NativeDatePicker } from './date-picker';
import { getDeviceLocale, playHaptic } from './device';
import { nativeDocumentService } from './documents';
import { createNativeFileService } from './files';
import { createNativeImageService } from './images';
import { nativeLocationService } from './location';
import { NativeMapView } from './map';
import { createSentryMonitoring } from './monitoring';
import { createNativeNetworkService } from './network';
import { nativePhotoLibraryService } from './photo-library';
import { nativePrintService } from './print';
import { nativeSecureStorage } from './secure-storage';
import { createNativeShareService } from './share';
import { nativeStoreClient } from './store-client';
import { createNativeTransferService } from './transfers';

export function createNativeServices(apiUrl = process.env.EXPO_PUBLIC_API_URL): Services {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
  const files = createNativeFileService();
  const network = createNativeNetworkService(apiUrl);
  const monitoring = createSentryMonitoring(process.env.EXPO_PUBLIC_SENTRY_DSN);
  return {
    clock: systemClock,
    createUuid: randomUUID,
    createDatabaseAdapter: createSqliteAdapter,
    secureStorage: nativeSecureStorage,
    storage: AsyncStorage,
    network,
    files,
    transfers: createNativeTransferService(network.http),
    images: createNativeImageService(files),
    monitoring,
    camera: nativeCameraService,
    photoLibrary: nativePhotoLibraryService,
    location: nativeLocationService,
    print: nativePrintService,
    purchases: createPurchaseService(nativeStoreClient),
    documents: nativeDocumentService,
    share: createNativeShareService(files),
    wakeLock: { acquireLock: activateKeepAwakeAsync, releaseLock: deactivateKeepAwake },
    locale: getDeviceLocale(),
    legalUrls: { terms: process.env.EXPO_PUBLIC_TERMS_URL, privacyPolicy: process.env.EXPO_PUBLIC_PRIVACY_URL },
    MapView: NativeMapView,
    DatePicker: NativeDatePicker,
    playHaptic: (effect) => void playHaptic(effect).catch(monitoring.reportError),
    openSettings: () => Linking.openSettings(),
    registerBackgroundSync,
  };
}
