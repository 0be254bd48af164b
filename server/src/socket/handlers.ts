import proxyAddr from '@fastify/proxy-addr';
import { z } from 'zod';
import type { Context } from '../context.js';
import { ApiError } from '../errors.js';
import { assertBelowLimit } from '../limits.js';
import { authenticateToken, hashToken } from '../modules/auth/token.service.js';
import {
  assignRequestSchema,
  moveRequestSchema,
  scoreRequestSchema,
  sessionRequestSchema,
  type AssignRequest,
  type MoveRequest,
  type ScoreRequest,
} from '../modules/board/board.requests.js';
import { applyAssign, applyMove, getSnapshot } from '../modules/board/board.service.js';
import { applyScore } from '../modules/game/game.service.js';
import { requireSessionRole } from '../modules/session/session.access.js';
import {
  getSessionRoom,
  getTokenRoom,
  getUserRoom,
  listSessionIds,
  type ClientSocket,
  type SocketServer,
} from './realtime.js';
import { convertSocketError, createRequestListener } from './requestHandler.js';
import type { SyncResult, WriteResult } from './socket.schema.js';

type SessionRequest = z.infer<typeof sessionRequestSchema>;

async function authenticateSocket(
  context: Context,
  socket: ClientSocket,
  trustedProxies: string[],
): Promise<void> {
  const token = z.string().catch('').parse(socket.handshake.auth.token);
  socket.data.userId = await authenticateToken(
    context,
    token,
    proxyAddr(socket.request, trustedProxies),
  );
  socket.data.tokenHash = hashToken(token);
}

/** Joins the room before it reads the snapshot, so that no later event is missed. */
async function handleJoin(context: Context, socket: ClientSocket, { sessionId }: SessionRequest) {
  const { userId } = socket.data;
  const room = getSessionRoom(sessionId);
  await requireSessionRole(context.database, sessionId, userId, 'member');
  if (!socket.connected) throw new ApiError('UNAUTHENTICATED', 'socket is disconnected');
  if (!socket.rooms.has(room))
    assertBelowLimit('BOARD_LIMIT_REACHED', listSessionIds(socket).length);
  await socket.join(room);
  try {
    return await getSnapshot(context, userId, sessionId);
  } catch (error) {
    await socket.leave(room);
    throw error;
  }
}

async function handleLeave(_context: Context, socket: ClientSocket, { sessionId }: SessionRequest) {
  await socket.leave(getSessionRoom(sessionId));
  return {};
}

async function handleSync(
  { database }: Context,
  { data: { userId } }: ClientSocket,
  { sessionId }: SessionRequest,
): Promise<SyncResult> {
  const { sequenceNumber } = await requireSessionRole(database, sessionId, userId, 'member');
  return { sequenceNumber };
}

async function handleAssign(
  context: Context,
  socket: ClientSocket,
  request: AssignRequest,
): Promise<WriteResult> {
  const { event, result } = await applyAssign(context, socket.data.userId, request);
  return { event, report: result };
}

async function handleMove(
  context: Context,
  socket: ClientSocket,
  request: MoveRequest,
): Promise<WriteResult> {
  const { event } = await applyMove(context, socket.data.userId, request);
  return { event };
}

function createScoreHandler(type: 'score' | 'finish') {
  return async (
    context: Context,
    socket: ClientSocket,
    request: ScoreRequest,
  ): Promise<WriteResult> => {
    const { event } = await applyScore(context, socket.data.userId, type, request);
    return { event };
  };
}

export function registerSocketHandlers(
  server: SocketServer,
  context: Context,
  trustedProxies: string[],
): void {
  server.use((socket, next) => {
    authenticateSocket(context, socket, trustedProxies).then(
      () => next(),
      (error: unknown) => {
        // The client receives `data` in its connect_error event.
        const apiError = convertSocketError(context, error);
        next(Object.assign(new Error(apiError.code), { data: apiError.toJSON() }));
      },
    );
  });

  const listeners = [
    ['join', createRequestListener(context, sessionRequestSchema, handleJoin)],
    ['leave', createRequestListener(context, sessionRequestSchema, handleLeave)],
    ['sync', createRequestListener(context, sessionRequestSchema, handleSync)],
    ['assign', createRequestListener(context, assignRequestSchema, handleAssign)],
    ['move', createRequestListener(context, moveRequestSchema, handleMove)],
    ['score', createRequestListener(context, scoreRequestSchema, createScoreHandler('score'))],
    ['finish', createRequestListener(context, scoreRequestSchema, createScoreHandler('finish'))],
  ] as const;

  server.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getTokenRoom(socket.data.tokenHash)]);
    for (const [eventName, listener] of listeners) socket.on(eventName, listener);
  });
}
