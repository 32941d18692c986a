import NetInfo, { type NetInfoState, NetInfoStateType } from '@react-native-community/netinfo';
import axios from 'axios';
import type { ConnectionType, NetworkService } from '../services/network';
import { openWebSocket } from './web-socket';

export function createNativeNetworkService(apiUrl: string): NetworkService {
  // By default NetInfo polls a third-party URL. Only the app's own requests decide whether the server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    apiUrl: apiUrl.replace(/\/+$/, ''),
    http: axios.create(),
    openSocket: openWebSocket,
    watchConnection: (listener) => NetInfo.addEventListener((state) => listener(getConnectionType(state))),
  };
}

function getConnectionType({ type }: NetInfoState): ConnectionType {
  if (type === NetInfoStateType.none) return 'none';
  return type === NetInfoStateType.wifi || type === NetInfoStateType.ethernet ? 'wifi' : 'cellular';
}
