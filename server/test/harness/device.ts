import { io, type Socket } from 'socket.io-client';
import type { BoardEvent, BoardSnapshot } from '../../src/modules/board/board.schema.js';
import type { ClientEventName } from '../../src/socket/realtime.js';
import type { SyncResult, WriteResult } from '../../src/socket/socket.schema.js';
import type { Member } from './seedClubs.js';

interface Results extends Record<'assign' | 'move' | 'score' | 'finish', WriteResult> {
  join: BoardSnapshot;
  sync: SyncResult;
  leave: object;
}

type Acknowledgement<Data> = { data: Data } | { error: { code: string; message: string } };

const ACKNOWLEDGEMENT_TIMEOUT_MS = 20_000;
const BOARD_EVENT_NAMES: BoardEvent['type'][] = ['assign', 'move', 'score', 'finish', 'update'];

/** Resolves with `data`, or rejects with an error whose message starts with the error code. */
export async function sendRequest<Name extends ClientEventName>(
  socket: Socket,
  eventName: Name,
  request: object,
): Promise<Results[Name]> {
  const response = (await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck(eventName, request)) as Acknowledgement<Results[Name]>;
  if ('error' in response) throw new Error(`${response.error.code}: ${response.error.message}`);
  return response.data;
}

export async function connectSocket(serverUrl: string, { token }: Member): Promise<Socket> {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}

export function listenToBoard(socket: Socket, listener: (event: BoardEvent) => void): void {
  for (const eventName of BOARD_EVENT_NAMES) socket.on(eventName, listener);
}

export function sendHttpRequest(
  serverUrl: string,
  member: Member | null,
  { method = 'GET', path, body }: { method?: string; path: string; body?: object },
): Promise<Response> {
  return fetch(serverUrl + path, {
    method,
    headers: {
      ...(member && { authorization: `Bearer ${member.token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
}
