import type { Clock } from '@site-inspection/domain/clock';
import type { DatabaseAdapterFactory } from '../database/local-database';
import type { FileService } from './files';
import type { ImageService } from './images';
import type { KeyValueStorage } from './key-value-storage';
import type { MonitoringService } from './monitoring';
import type { NetworkService } from './network';
import type { TransferService } from './transfers';

/** The services that sessions, the local database and sync need. None of them involves React. */
export interface CoreServices {
  clock: Clock;
  createUuid: () => string;
  createDatabaseAdapter: DatabaseAdapterFactory;
  /** For tokens: the keychain or the keystore. */
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage;
  network: NetworkService;
  files: FileService;
  transfers: TransferService;
  images: ImageService;
  monitoring: MonitoringService;
}
