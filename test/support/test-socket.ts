import { once } from 'node:events';
import { SOCKET_PATH, type VersionMessage, versionMessageSchema } from '@site-inspection/domain/api/sync';
import { WebSocket } from 'ws';
import type { TestMember } from './test-users';

export interface TestSocket {
  socket: WebSocket;
  messages: VersionMessage[];
  receivedVersions: number[];
  closeCode: Promise<number>;
}

export async function subscribeSocket(server: { url: string }, member: TestMember): Promise<TestSocket> {
  const socket = new WebSocket(server.url + SOCKET_PATH);
  const messages: VersionMessage[] = [];
  const receivedVersions: number[] = [];
  socket.on('message', (data: Buffer) => {
    const message = versionMessageSchema.parse(JSON.parse(data.toString()));
    messages.push(message);
    receivedVersions.push(message.sync_version);
  });
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  socket.send(JSON.stringify({ access_token: member.session.access_token, workspace_id: member.workspaceId }));
  return { socket, messages, receivedVersions, closeCode };
}
