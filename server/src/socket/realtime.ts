import type { Server as HttpServer } from 'node:http';
import { createAdapter } from '@socket.io/redis-streams-adapter';
import type { Redis } from 'ioredis';
import { Server, type DefaultEventsMap, type Socket } from 'socket.io';
import { MAX_SOCKET_MESSAGE_BYTES } from '../limits.js';
import type { BoardEvent } from '../modules/board/board.schema.js';
import { STREAM_BLOCK_MS } from '../redis.js';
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

const SESSION_ROOM_PREFIX = 'session:';

export const getSessionRoom = (sessionId: string) => SESSION_ROOM_PREFIX + sessionId;
export const getUserRoom = (userId: string) => `user:${userId}`;
export const getTokenRoom = (tokenHash: string) => `token:${tokenHash}`;

/** The sessions whose boards `socket` has joined. */
export function listSessionIds(socket: ClientSocket): string[] {
  return [...socket.rooms]
    .filter((room) => room.startsWith(SESSION_ROOM_PREFIX))
    .map((room) => room.slice(SESSION_ROOM_PREFIX.length));
}

export function createSocketServer(httpServer: HttpServer, redis?: Redis): SocketServer {
  return new Server(httpServer, {
    ...(redis && {
      adapter: createAdapter(redis, { onlyPlaintext: true, blockTimeInMs: STREAM_BLOCK_MS }),
    }),
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_SOCKET_MESSAGE_BYTES,
    // A client that hears no ping for the sum of these, 9 s, reports the link as dead.
    pingInterval: 4_000,
    pingTimeout: 5_000,
  });
}

export function createRealtime(server: SocketServer, redis?: Redis) {
  // The adapter delivers to this process's own sockets only after Redis has answered.
  const selectRooms = (rooms: string | string[]) =>
    redis && redis.status !== 'ready' ? server.local.to(rooms) : server.to(rooms);
  // An empty room list addresses every socket, hence the guard.
  const selectUsers = (userIds: string[]) =>
    userIds.length > 0 ? selectRooms(userIds.map(getUserRoom)) : undefined;

  return {
    broadcast(event: BoardEvent): void {
      selectRooms(getSessionRoom(event.sessionId)).emit(event.type, event);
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
      selectRooms(getTokenRoom(tokenHash)).disconnectSockets();
    },
    listLocalSockets: (): ClientSocket[] => [...server.sockets.sockets.values()],
  };
}
