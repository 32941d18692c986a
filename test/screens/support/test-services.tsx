import type { DatePickerProps } from '@site-inspection/mobile/src/services/device';
import type { Services } from '@site-inspection/mobile/src/services/services';
import type { AxiosStatic } from 'axios';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import { createFakeDevice, createFakeLocationService, type FakeDevice } from '../../../dev/stand-ins/fake-device';
import { createFakePurchaseService } from '../../../dev/stand-ins/fake-purchase-service';
import { createNodeCoreServices, type NodeCoreServices } from '../../../dev/stand-ins/node-core-services';
import { createServerPrintService } from '../../../dev/stand-ins/server-print';
import { server } from './server';
import { createTestCamera } from './test-camera';
import { createTestDocuments } from './test-documents';
import { TestMapView } from './test-map';

// The React Native export conditions select axios's browser build, which has no transport in Jest.
const axios = jest.requireActual<AxiosStatic>('axios/dist/node/axios.cjs');

export type TestServices = NodeCoreServices & Services & { device: FakeDevice };

/** A phone whose files, SQLite and network are real. Services with no observable effect are `jest.fn`s. */
export function createTestServices(rootDirectory: string): TestServices {
  const core = createNodeCoreServices(rootDirectory, server.url, axios.create({ adapter: 'http' }));
  const device = createFakeDevice();
  core.files.getFreeByteCount = () => Promise.resolve(device.getState().freeByteCount);
  return {
    ...core,
    device,
    camera: createTestCamera(device, core.files),
    photoLibrary: { pickPhotos: jest.fn(() => Promise.resolve([])) },
    location: createFakeLocationService(device, core.clock),
    print: createServerPrintService(
      axios.create({ adapter: 'http', baseURL: server.url }),
      core.files,
      core.createUuid,
    ),
    purchases: createFakePurchaseService(device, core.clock),
    documents: createTestDocuments(),
    share: {
      shareFiles: createAsyncSpy(),
      saveFile: createAsyncSpy(),
      shareUrl: createAsyncSpy(),
      copyText: createAsyncSpy(),
    },
    wakeLock: { acquireLock: createAsyncSpy(), releaseLock: createAsyncSpy() },
    locale: { regionCode: 'GB', usesFeet: false },
    legalUrls: { terms: 'https://example.com/terms', privacyPolicy: 'https://example.com/privacy' },
    MapView: TestMapView,
    DatePicker,
    playHaptic: jest.fn(),
    openSettings: createAsyncSpy(),
    registerBackgroundSync: createAsyncSpy(),
  };
}

function createAsyncSpy(): () => Promise<void> {
  return jest.fn(() => Promise.resolve());
}

function DatePicker({ value, onConfirm }: DatePickerProps): ReactNode {
  return <TextInput aria-label="Date" value={value} onChangeText={onConfirm} />;
}
