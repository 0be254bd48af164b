import { io, type Socket } from 'socket.io-client';

import { ApiError, toServerFailure } from './api/errors';
import type { Schemas } from './api/types';

export type BoardEvent = Schemas['BoardEvent'];

export const BOARD_EVENT_TYPES: BoardEvent['type'][] = [
  'assign',
  'move',
  'score',
  'finish',
  'update',
];

/** The request and the acknowledged result of each client event. */
export interface SocketOperations {
  join: [Schemas['SessionRequest'], Schemas['BoardSnapshot']];
  leave: [Schemas['SessionRequest'], Schemas['Empty']];
  sync: [Schemas['SessionRequest'], Schemas['SyncResult']];
  assign: [Schemas['AssignRequest'], Schemas['WriteResult']];
  move: [Schemas['MoveRequest'], Schemas['WriteResult']];
  score: [Schemas['ScoreRequest'], Schemas['WriteResult']];
  finish: [Schemas['ScoreRequest'], Schemas['WriteResult']];
}

/** Rejects with an `ApiError`. */
export type SendRequest = <Name extends keyof SocketOperations>(
  name: Name,
  request: SocketOperations[Name][0],
) => Promise<SocketOperations[Name][1]>;

type Acknowledgement<Data> = { data: Data } | { error: Schemas['ApiError'] };

const WRITE_TIMEOUT_MS = 4000;
/** A snapshot can be large, and a weak signal slow. */
const JOIN_TIMEOUT_MS = 15_000;
/** The failures that a later attempt can overcome; every other code is a refusal. */
const RETRYABLE_STATUS_BY_CODE: Partial<Record<Schemas['ErrorCode'], number>> = {
  INTERNAL_ERROR: 500,
  RATE_LIMITED: 429,
};

export function createSocket(apiUrl: string, token: string): Socket {
  const { origin, pathname } = new URL(apiUrl);
  return io(origin, {
    path: `${pathname.replace(/\/$/, '')}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    timeout: 8000,
    reconnectionDelay: 300,
    reconnectionDelayMax: 3000,
  });
}

export function createRequestSender(socket: Socket, onTimeout: () => void): SendRequest {
  return async (name, request) => {
    // Socket.IO would buffer the event and deliver it before the next `join`.
    if (!socket.connected) throw new ApiError({ kind: 'network' });
    const connectionId = socket.id;
    const acknowledgement: Acknowledgement<SocketOperations[typeof name][1]> = await socket
      .timeout(name === 'join' ? JOIN_TIMEOUT_MS : WRITE_TIMEOUT_MS)
      .emitWithAck(name, request)
      .catch(() => {
        const isTimeout = socket.connected && socket.id === connectionId;
        if (isTimeout) onTimeout();
        throw new ApiError({ kind: isTimeout ? 'timeout' : 'network' });
      });
    if ('data' in acknowledgement) return acknowledgement.data;
    const { error } = acknowledgement;
    throw new ApiError(toServerFailure(RETRYABLE_STATUS_BY_CODE[error.code] ?? 400, error));
  };
}
