import { randomUUID } from 'node:crypto';

import { ApiError, toServerFailure } from '@/services/api/errors';
import type { BoardEvent, SendRequest } from '@/services/socket';
import type { Board } from '@/store/board/boardReducer';
import { createBoardStore } from '@/store/board/boardStore';
import { createBoardSync } from '@/store/board/boardSync';
import {
  enqueueTap,
  getDisplayedScore,
  resolveConflict,
  type ScoreConflict,
  type ScoreEntry,
} from '@/store/board/scoreQueue';
import { createScoreSender, type ScoreQueueStorage } from '@/store/board/scoreSender';
import { addPoints, type Score, type Side } from '@/utils/scoring';
import type { BoardModel } from '@test/boardServer/boardModel';
import { RefusalError } from '@test/boardServer/boardRules';
import { SESSION_ID } from '@test/buildBoard';

/** A request, acknowledgement or broadcast in transit. */
export interface Message {
  deliver: () => void;
  /** Ends the wait of the request that the message belongs to. */
  timeOut?: () => void;
}

interface Disk {
  entries: ScoreEntry[];
  board: Board | null;
}

/** What the device did, over all of its launches. */
interface DeviceHistory {
  conflictCount: number;
  discardCount: number;
  /** For each accepted write, the score that it replaced and the one that its entry expected. */
  writes: { replacedScore: Score; expectedScore: Score | undefined }[];
}

export type SimulatedDevice = ReturnType<typeof createSimulatedDevice>;

/** One run of the app's real queue, sender, sync and reducer, over a simulated link and disk. */
function launchApp(model: BoardModel, messages: Message[], disk: Disk, history: DeviceHistory) {
  /** In order. Those still here when the app is killed never reach the disk. */
  const diskWrites: (() => void)[] = [];
  const pendingRequests = new Set<(kind: 'network' | 'timeout') => void>();
  let entries = disk.entries;
  let conflict: ScoreConflict | null = null;

  const writeDisk = (change: Partial<Disk>) =>
    new Promise<void>((resolve) => {
      diskWrites.push(() => {
        Object.assign(disk, change);
        resolve();
      });
    });

  const sendRequest: SendRequest = (name, request) =>
    new Promise((resolve, reject) => {
      const expectedScore = entries[0]?.previousScore;
      let isAnswered = false;

      function failRequest(kind: 'network' | 'timeout') {
        pendingRequests.delete(failRequest);
        reject(new ApiError({ kind }));
      }
      const timeOut = () => failRequest('timeout');

      /** Only the first copy of a repeated request is acknowledged. */
      function queueAcknowledgement(deliver: () => void) {
        if (!isAnswered) messages.push({ deliver, timeOut });
        isAnswered = true;
      }

      function deliverRequest() {
        const { scoreA, scoreB } = model.getGame();
        try {
          const result = model.handleRequest(name, request);
          if (name === 'score')
            history.writes.push({ replacedScore: { scoreA, scoreB }, expectedScore });
          queueAcknowledgement(() => resolve(result));
        } catch (error) {
          if (!(error instanceof RefusalError)) throw error;
          messages.push({ deliver: () => void sync.loadSnapshot(SESSION_ID) });
          queueAcknowledgement(() => reject(new ApiError(toServerFailure(400, error))));
        }
      }

      pendingRequests.add(failRequest);
      messages.push({ deliver: deliverRequest, timeOut });
    });

  const queue: ScoreQueueStorage = {
    getValue: () => entries,
    update(getNextValue) {
      entries = getNextValue(entries);
      const writing = writeDisk({ entries });
      void sender.flush();
      return writing;
    },
  };
  const sync = createBoardSync({
    store: createBoardStore(),
    cache: {
      read: async () => disk.board,
      write: (board) => writeDisk({ board }),
      remove: () => writeDisk({ board: null }),
    },
    sendRequest,
    onUpdate: () => void sender.flush(),
    onRefusal: (sessionId, error) => void sender.discardSession(sessionId, error),
  });
  const sender = createScoreSender({
    queue,
    sync,
    sendRequest,
    onConflict(nextConflict) {
      if (nextConflict && !conflict) history.conflictCount += 1;
      conflict = nextConflict;
    },
    onDiscard: () => void (history.discardCount += 1),
  });
  sync.setSubscribedSessions([SESSION_ID]);

  return { sync, queue, diskWrites, pendingRequests, getConflict: () => conflict };
}

/** A phone that scores `game-1`. It puts its messages in `messages`, for the test to deliver. */
export function createSimulatedDevice(model: BoardModel, messages: Message[]) {
  const disk: Disk = { entries: [], board: null };
  const history: DeviceHistory = { conflictCount: 0, discardCount: 0, writes: [] };
  let app = launchApp(model, messages, disk, history);
  let isConnected = false;

  const getGame = () => app.sync.getBoard(SESSION_ID)?.games['game-1'];

  function flushDisk() {
    for (const write of app.diskWrites.splice(0)) write();
  }

  function setConnected(nextIsConnected: boolean) {
    if (isConnected === nextIsConnected) return;
    isConnected = nextIsConnected;
    if (!isConnected) app.sync.setConnected(false);
    for (const failRequest of app.pendingRequests) failRequest('network');
    if (isConnected) app.sync.setConnected(true);
  }

  return {
    history,
    getGame,
    flushDisk,
    setConnected,
    getEntries: () => app.queue.getValue(),
    getConflict: () => app.getConflict(),
    isCurrent: () => app.sync.isCurrent(SESSION_ID),
    completeDiskWrite: () => app.diskWrites.shift()?.(),
    hasDiskWrites: () => app.diskWrites.length > 0,
    checkSequenceNumber: () => app.sync.checkSequenceNumbers(),

    /** Undefined while the device has no board. */
    getDisplayedScore(): Score | undefined {
      const game = getGame();
      if (!game) return undefined;
      const { scoreA, scoreB } = getDisplayedScore(game, app.queue.getValue().at(-1));
      return { scoreA, scoreB };
    },

    /** A broadcast reaches only the run of the app that was connected when it was sent. */
    receiveBroadcast(event: BoardEvent) {
      const { sync } = app;
      if (isConnected) messages.push({ deliver: () => sync.handleEvent(event) });
    },

    /** The tap is on disk before anything else happens: a write takes less time than a kill. */
    tapPoint(side: Side, pointCount: number) {
      const game = getGame();
      if (!game) return;
      void app.queue.update((entries) =>
        enqueueTap(entries, {
          id: randomUUID(),
          type: 'score',
          sessionId: SESSION_ID,
          game,
          getNextScore: (score) => addPoints(score, side, pointCount),
        }),
      );
      flushDisk();
    },

    answerPrompt(keptScore: 'board' | 'phone') {
      const conflict = app.getConflict();
      if (conflict)
        void app.queue.update((entries) => resolveConflict(entries, conflict, keptScore));
    },

    /** Kills the app and launches it offline. Its requests in transit can still arrive. */
    restart() {
      app.sync.setSubscribedSessions([]);
      app = launchApp(model, messages, disk, history);
      isConnected = false;
    },
  };
}
