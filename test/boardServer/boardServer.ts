import { act } from '@testing-library/react-native';
import { createServer } from 'node:http';
import { setImmediate as waitForEventLoop } from 'node:timers/promises';
import { Server, type Socket } from 'socket.io';

import type { Schemas } from '@/services/api/types';
import type { SocketOperations } from '@/services/socket';
import { formatScore } from '@/utils/scoring';
import { buildSnapshot, type SnapshotOptions } from '@test/buildBoard';

import { createBoardModel, type OperationName } from './boardModel';
import { RefusalError } from './boardRules';
import { listenOnLoopback, startNetworkProxy } from './networkProxy';

// Engine.IO takes its heartbeat timers from this module, which Jest's fake timers do not replace.
jest.mock('timers', () => ({
  ...jest.requireActual('timers'),
  setTimeout: (callback: () => void, delayMs: number) => setTimeout(callback, delayMs),
  clearTimeout: (timer: NodeJS.Timeout) => clearTimeout(timer),
}));

const OPERATION_NAMES = ['join', 'leave', 'sync', 'assign', 'move', 'score', 'finish'] as const;
const TIME_STEP_MS = 100;
const OFFLINE_DETECTION_MS = 2000;
const MAX_RECONNECTION_MS = 5000;
/** Loopback delivers in one turn of the event loop, so this many quiet turns mean an idle link. */
const IDLE_TURN_COUNT = 12;

type Request = SocketOperations[OperationName][0];

export type BoardServer = Awaited<ReturnType<typeof startBoardServer>>;

const closeFunctions: (() => Promise<void>)[] = [];

afterEach(async () => {
  await Promise.all(closeFunctions.splice(0).map((close) => close()));
});

/**
 * Serves one in-memory board over Socket.IO on loopback until the test ends. Turns on fake timers:
 * `advanceTime` moves the clock of the app and the server, and delivers their messages.
 */
export async function startBoardServer(snapshotOptions?: SnapshotOptions) {
  const httpServer = createServer();
  const io = new Server(httpServer, {
    transports: ['websocket'],
    serveClient: false,
    // The real server's values.
    pingInterval: 4000,
    pingTimeout: 5000,
  });
  const proxy = await startNetworkProxy(await listenOnLoopback(httpServer));
  jest.useFakeTimers();

  const requests: { name: OperationName; request: Request }[] = [];
  const faults = {
    dropsBroadcasts: false,
    dropsAcknowledgements: false,
    /** The code with which the handshake or an operation is refused. */
    refusals: {} as Partial<Record<OperationName | 'handshake', Schemas['ErrorCode']>>,
  };
  const model = createBoardModel(buildSnapshot(snapshotOptions), (event) => {
    if (!faults.dropsBroadcasts) io.to(event.sessionId).emit(event.type, event);
  });

  function answerRequest(socket: Socket, name: OperationName, request: Request) {
    const { sessionId } = request;
    try {
      const refusalCode = faults.refusals[name];
      if (refusalCode) throw new RefusalError(refusalCode);
      const data = model.handleRequest(name, request);
      if (name === 'join') void socket.join(sessionId);
      if (name === 'leave') void socket.leave(sessionId);
      return { data };
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      if (error.staleRow) socket.emit('reject', { sessionId, ...error.staleRow });
      return { error: { code: error.code, message: error.message } };
    }
  }

  io.use((_socket, next) =>
    next(faults.refusals.handshake && new Error(faults.refusals.handshake)),
  );
  io.on('connection', (socket) => {
    for (const name of OPERATION_NAMES) {
      socket.on(name, (request: Request, acknowledge: (answer: object) => void) => {
        requests.push({ name, request });
        const answer = answerRequest(socket, name, request);
        if (!faults.dropsAcknowledgements) acknowledge(answer);
      });
    }
  });

  async function deliverMessages() {
    for (let idleTurnCount = 0; idleTurnCount < IDLE_TURN_COUNT;) {
      const activityCount = proxy.getActivityCount();
      jest.advanceTimersByTime(0);
      await waitForEventLoop();
      idleTurnCount = activityCount === proxy.getActivityCount() ? idleTurnCount + 1 : 0;
    }
  }

  /** With no argument, only delivers the messages that are in transit and their answers. */
  async function advanceTime(durationMs = 0) {
    await act(deliverMessages);
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIME_STEP_MS) {
      await act(async () => {
        jest.advanceTimersByTime(Math.min(TIME_STEP_MS, durationMs - elapsedMs));
        await deliverMessages();
      });
    }
  }

  closeFunctions.push(async () => {
    proxy.close();
    io.disconnectSockets(true);
    httpServer.close();
    await waitForEventLoop();
  });

  return {
    /** The app's `apiUrl`. */
    url: proxy.url,
    model,
    faults,
    setLinkState: proxy.setLinkState,
    emit: (name: string, payload: object) => void io.emit(name, payload),
    /** As the real server does when a user's access changes. */
    disconnectSockets: () => io.disconnectSockets(),
    getScore: (gameId?: string) => formatScore(model.getGame(gameId)),
    getSocketCount: () => io.sockets.sockets.size,
    getRequests: (name: OperationName) =>
      requests.flatMap((entry) => (entry.name === name ? [entry.request] : [])),
    advanceTime,

    /** Cuts the link for long enough that the app shows it. */
    async goOffline() {
      proxy.setLinkState('down');
      await advanceTime(OFFLINE_DETECTION_MS);
    },

    /** Restores the link and waits out the app's longest reconnection delay, at most. */
    async goOnline() {
      proxy.setLinkState('up');
      for (let elapsedMs = 0; elapsedMs <= MAX_RECONNECTION_MS; elapsedMs += TIME_STEP_MS) {
        await advanceTime(TIME_STEP_MS);
        if (io.sockets.sockets.size > 0) return;
      }
      throw new Error(`The app did not reconnect within timeoutMs=${MAX_RECONNECTION_MS}`);
    },
  };
}
