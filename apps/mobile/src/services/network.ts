import type { AxiosInstance } from 'axios';

export type ConnectionType = 'none' | 'cellular' | 'wifi';

export interface SocketListeners {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once, also when the connection could not be opened. */
  onClose: (closeCode: number) => void;
}

export interface Socket {
  send: (text: string) => void;
  close: () => void;
}

export interface NetworkService {
  /** The server's origin, without a trailing slash. */
  apiUrl: string;
  http: AxiosInstance;
  openSocket: (url: string, listeners: SocketListeners) => Socket;
  /** Calls `listener` with the current type, then on each change. Returns the unsubscribe function. */
  watchConnection: (listener: (connectionType: ConnectionType) => void) => () => void;
}
