import type { Socket, SocketListeners } from '../services/network';

export function openWebSocket(url: string, { onOpen, onMessage, onClose }: SocketListeners): Socket {
  const socket = new WebSocket(url);
  socket.onopen = onOpen;
  socket.onmessage = (event) => onMessage(String(event.data));
  socket.onclose = (event) => onClose(event.code);
  return socket;
}
