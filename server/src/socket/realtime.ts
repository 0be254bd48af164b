import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import type { Redis } from 'ioredis';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { MAX_SOCKET_MESSAGE_BYTES } from '../limits.js';
import type { BoardEvent } from '../modules/board/board.schema.js';
import type { AnnouncementEvent, RejectEvent, TurnEvent } from './socket.schema.js';

export type ClientEventName = 'join' | 'leave' | 'sync' | 'assign' | 'move' | 'score' | 'finish';
type ClientEvents = Record<ClientEventName, (request: unknown, acknowledge: unknown) => void>;

interface ServerEvents extends Record<BoardEvent['type'], (event: BoardEvent) => void> {
  reject: (event: RejectEvent) => void;
  turn: (event: TurnEvent) => void;
  announcement: (event: AnnouncementEvent) => void;
}

interface SocketData {
  userId: string;
  tokenHash: string;
}

export type SocketServer = Server<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type ClientSocket = Socket<ClientEvents, ServerEvents, DefaultEventsMap, SocketData>;
export type Realtime = ReturnType<typeof createRealtime>;

export const getSessionRoom = (sessionId: string) => `session:${sessionId}`;
export const getUserRoom = (userId: string) => `user:${userId}`;
export const getTokenRoom = (tokenHash: string) => `token:${tokenHash}`;

export function createSocketServer(httpServer: HttpServer, redis?: Redis): SocketServer {
  return new Server(httpServer, {
    ...(redis && { adapter: createAdapter(redis, { onlyPlaintext: true }) }),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    // A client that hears no ping for the sum of these, 9 s, reports the link as dead.
    pingInterval: 4_000,
    pingTimeout: 5_000,
  });
}

export function createRealtime(server: SocketServer) {
  // An empty room list addresses every socket, hence the guard.
  const selectUsers = (userIds: string[]) =>
    userIds.length > 0 ? server.to(userIds.map(getUserRoom)) : undefined;

  return {
    broadcast(event: BoardEvent): void {
      server.to(getSessionRoom(event.sessionId)).emit(event.type, event);
    },
    notifyTurn(userIds: string[], event: TurnEvent): void {
      selectUsers(userIds)?.emit('turn', event);
    },
    notifyAnnouncement(userIds: string[], event: AnnouncementEvent): void {
      selectUsers(userIds)?.emit('announcement', event);
    },
    /** After a change of access. The app reconnects, and each `join` is authorised again. */
    disconnectUsers(userIds: string[]): void {
      selectUsers(userIds)?.disconnectSockets();
    },
    disconnectToken(tokenHash: string): void {
      server.to(getTokenRoom(tokenHash)).disconnectSockets();
    },
  };
}
