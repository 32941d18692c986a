import type { Server as HttpServer } from 'node:http';
import { SOCKET_PATH } from '@site-inspection/domain/api/sync';
import { MAX_SOCKET_MESSAGE_BYTES } from '@site-inspection/domain/limits';
import { WebSocketServer } from 'ws';
import type { ServerContext } from '../../context';
import { listenForNotifications } from './notifications';
import { relayCommit } from './relay-commit';
import { acceptSocket, type Subscription } from './subscription';

interface Realtime {
  attachSockets: (httpServer: HttpServer) => void;
  closeSockets: () => Promise<void>;
}

/** Relays each commit, from any server instance, to the sockets that subscribe to its workspace. */
export async function startRealtime(context: ServerContext): Promise<Realtime> {
  const subscriptions = new Set<Subscription>();
  const socketServer = new WebSocketServer({ noServer: true, path: SOCKET_PATH, maxPayload: MAX_SOCKET_MESSAGE_BYTES });

  const stopNotifications = await listenForNotifications(context, {
    onCommit(commit) {
      const recipients = [...subscriptions].filter(({ workspaceId }) => workspaceId === commit.workspace_id);
      void relayCommit(context, commit, recipients);
    },
    onAccessChange(userId) {
      for (const subscription of subscriptions) {
        if (subscription.userId === userId) subscription.refreshAccess();
      }
    },
    onReconnect() {
      for (const subscription of subscriptions) subscription.refreshAccess();
    },
  });

  return {
    attachSockets(httpServer) {
      httpServer.on('upgrade', (request, connection, head) => {
        socketServer.handleUpgrade(request, connection, head, (socket) => acceptSocket(context, socket, subscriptions));
      });
    },
    async closeSockets() {
      socketServer.close();
      for (const socket of socketServer.clients) socket.terminate();
      await stopNotifications();
    },
  };
}
