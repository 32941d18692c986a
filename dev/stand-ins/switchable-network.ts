import type { ConnectionType, NetworkService } from '@site-inspection/mobile/src/services/network';
import { createStore } from 'zustand/vanilla';

const ABNORMAL_CLOSE_CODE = 1006;

export interface SwitchableNetwork extends NetworkService {
  /** `none` is airplane mode: requests fail and sockets close. */
  setConnectionType: (connectionType: ConnectionType) => void;
}

export function createSwitchableNetwork({
  apiUrl,
  http,
  openSocket,
}: Omit<NetworkService, 'watchConnection'>): SwitchableNetwork {
  const connection = createStore<ConnectionType>(() => 'wifi');

  function assertOnline<Value>(value: Value): Value {
    if (connection.getState() === 'none') throw new Error('connectionType is none');
    return value;
  }
  http.interceptors.request.use(assertOnline);
  http.interceptors.response.use(assertOnline);

  return {
    apiUrl,
    http,
    setConnectionType: (connectionType) => connection.setState(connectionType),
    watchConnection(listener) {
      listener(connection.getState());
      return connection.subscribe((connectionType) => listener(connectionType));
    },
    openSocket(url, listeners) {
      if (connection.getState() === 'none') {
        const timer = setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE), 0);
        return { send: assertOnline, close: () => clearTimeout(timer) };
      }
      const unsubscribe = connection.subscribe((connectionType) => connectionType === 'none' && socket.close());
      const socket = openSocket(url, {
        ...listeners,
        onClose(closeCode) {
          unsubscribe();
          listeners.onClose(closeCode);
        },
      });
      return socket;
    },
  };
}
