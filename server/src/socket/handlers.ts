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
import { convertSocketError, registerRequestHandler } from './requestHandler.js';
import type { SyncResult, WriteResult } from './socket.schema.js';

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
async function joinBoard(context: Context, socket: ClientSocket, sessionId: string) {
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

function registerBoardHandlers(context: Context, socket: ClientSocket): void {
  const { userId } = socket.data;

  registerRequestHandler(context, socket, 'join', sessionRequestSchema, ({ sessionId }) =>
    joinBoard(context, socket, sessionId),
  );

  registerRequestHandler(context, socket, 'leave', sessionRequestSchema, async ({ sessionId }) => {
    await socket.leave(getSessionRoom(sessionId));
    return {};
  });

  registerRequestHandler(
    context,
    socket,
    'sync',
    sessionRequestSchema,
    async ({ sessionId }): Promise<SyncResult> => {
      const { sequenceNumber } = await requireSessionRole(
        context.database,
        sessionId,
        userId,
        'member',
      );
      return { sequenceNumber };
    },
  );

  registerRequestHandler(
    context,
    socket,
    'assign',
    assignRequestSchema,
    async (request): Promise<WriteResult> => {
      const { event, result } = await applyAssign(context, userId, request);
      return { event, report: result };
    },
  );

  registerRequestHandler(
    context,
    socket,
    'move',
    moveRequestSchema,
    async (request): Promise<WriteResult> => {
      const { event } = await applyMove(context, userId, request);
      return { event };
    },
  );

  for (const type of ['score', 'finish'] as const) {
    registerRequestHandler(
      context,
      socket,
      type,
      scoreRequestSchema,
      async (request): Promise<WriteResult> => {
        const { event } = await applyScore(context, userId, type, request);
        return { event };
      },
    );
  }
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

  server.on('connection', (socket) => {
    void socket.join([getUserRoom(socket.data.userId), getTokenRoom(socket.data.tokenHash)]);
    registerBoardHandlers(context, socket);
  });
}
