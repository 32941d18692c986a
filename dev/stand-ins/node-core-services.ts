import { randomUUID } from 'node:crypto';
import path from 'node:path';
import adapterModule from '@nozbe/watermelondb/adapters/sqlite';
import loggerModule from '@nozbe/watermelondb/utils/common/logger';
import { systemClock } from '@site-inspection/domain/clock';
import type { CoreServices } from '@site-inspection/mobile/src/services/core-services';
import type { Socket, SocketListeners } from '@site-inspection/mobile/src/services/network';
import type { AxiosInstance } from 'axios';
import { WebSocket } from 'ws';
import { createAxiosTransferService } from './axios-transfers';
import { createMemoryStorage } from './memory-storage';
import { createNodeFileService } from './node-files';
import { createNodeImageService } from './node-images';
import { createSwitchableNetwork, type SwitchableNetwork } from './switchable-network';

/** Node's own ES module loader imports a CommonJS module's whole `exports` as the default. */
function getDefaultExport<Value extends object>(importedValue: Value): Value {
  return 'default' in importedValue ? (importedValue.default as Value) : importedValue;
}

const SQLiteAdapter = getDefaultExport(adapterModule);
getDefaultExport(loggerModule).silence();

export interface NodeCoreServices extends CoreServices {
  network: SwitchableNetwork;
  /** What the app sent to `monitoring.reportError`. */
  reportedErrors: unknown[];
}

/** One phone in Node.js: real SQLite files and real media files in `rootDirectory`. */
export function createNodeCoreServices(rootDirectory: string, apiUrl: string, http: AxiosInstance): NodeCoreServices {
  const files = createNodeFileService(rootDirectory);
  const reportedErrors: unknown[] = [];
  return {
    clock: systemClock,
    createUuid: randomUUID,
    createDatabaseAdapter: (options) =>
      new SQLiteAdapter({ ...options, dbName: path.join(rootDirectory, options.dbName) }),
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    network: createSwitchableNetwork({ apiUrl, http, openSocket }),
    files,
    transfers: createAxiosTransferService(http, files),
    images: createNodeImageService(files),
    monitoring: { reportError: (error) => void reportedErrors.push(error), setWorkspaceId: () => undefined },
    reportedErrors,
  };
}

function openSocket(url: string, { onOpen, onMessage, onClose }: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket
    .on('open', onOpen)
    .on('close', onClose)
    .on('message', (data: Buffer) => onMessage(data.toString()));
  // A `close` event follows every error, but ws throws an error that has no listener.
  socket.on('error', () => undefined);
  return { send: (text) => socket.send(text), close: () => socket.terminate() };
}
