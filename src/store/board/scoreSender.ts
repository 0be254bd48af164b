import { getErrorCode, isRefusal } from '@/services/api/errors';
import type { SendRequest } from '@/services/socket';
import type { Score } from '@/utils/scoring';

import type { Game } from './boardReducer';
import type { BoardSync } from './boardSync';
import {
  listGameEntries,
  planScoreStep,
  removeEntries,
  type ScoreConflict,
  type ScoreEntry,
  type ScoreStep,
} from './scoreQueue';

export interface ScoreQueueStorage {
  getValue(): ScoreEntry[];
  /** Changes the value at once, and resolves when it is on disk. */
  update(getNextValue: (queue: ScoreEntry[]) => ScoreEntry[]): Promise<void>;
}

/** Points that will never be applied: the game has ended, or the server refused with `error`. */
export interface DiscardedScore {
  phoneScore: Score;
  game: Game | undefined;
  error?: unknown;
}

interface ScoreSenderOptions {
  queue: ScoreQueueStorage;
  sync: BoardSync;
  sendRequest: SendRequest;
  onConflict: (conflict: ScoreConflict | null) => void;
  onDiscard: (discardedScore: DiscardedScore) => void;
}

/** Sends the queued entries one at a time, in order, for each board that is current. */
export function createScoreSender({
  queue,
  sync,
  sendRequest,
  onConflict,
  onDiscard,
}: ScoreSenderOptions) {
  let isFlushing = false;
  let isFlushRequested = false;

  const findGame = ({ sessionId, gameId }: ScoreEntry) => sync.getBoard(sessionId)?.games[gameId];

  /** A failed disk write leaves the queue in memory, from where it is still sent. */
  const updateQueue: ScoreQueueStorage['update'] = (getNextValue) =>
    queue.update(getNextValue).catch(() => undefined);

  function setSentVersion({ id }: ScoreEntry, sentVersion: number | null) {
    return updateQueue((entries) =>
      entries.map((entry) => (entry.id === id ? { ...entry, sentVersion } : entry)),
    );
  }

  /** The board is saved first: after a restart, the next tap starts from the saved score. */
  async function removeApplied(sessionId: string, entries: ScoreEntry[]) {
    await Promise.all([
      sync.saveBoard(sessionId),
      updateQueue((current) => removeEntries(current, entries)),
    ]);
  }

  async function discardGame(entry: ScoreEntry, error?: unknown) {
    const entries = listGameEntries(queue.getValue(), entry.gameId);
    const lastEntry = entries.at(-1);
    if (!lastEntry) return;
    onDiscard({ phoneScore: lastEntry.nextScore, game: findGame(entry), error });
    await updateQueue((current) => removeEntries(current, entries));
  }

  async function sendEntry(entry: ScoreEntry, version: number) {
    const { type, sessionId, gameId, nextScore } = entry;
    await setSentVersion(entry, version);
    try {
      const { event } = await sendRequest(type, { sessionId, gameId, version, payload: nextScore });
      sync.handleEvent(event);
      // After a gap the board can skip this event. The entry then stays until the snapshot shows
      // its score, or the next tap would start from the previous one.
      const isShown = (findGame(entry)?.version ?? 0) >= event.version;
      if (isShown) await removeApplied(sessionId, [entry]);
    } catch (error) {
      if (getErrorCode(error) === 'STALE_VERSION') {
        // This attempt was certainly not applied; only an earlier one may have been.
        await Promise.all([setSentVersion(entry, entry.sentVersion), sync.loadSnapshot(sessionId)]);
      } else if (isRefusal(error)) {
        await discardGame(entry, error);
      } else {
        sync.retryLater(sessionId);
      }
    }
  }

  /** The oldest entry of each game whose board is current, with its next step. */
  function listSteps(): { entry: ScoreEntry; step: ScoreStep }[] {
    return queue.getValue().flatMap((entry) => {
      const [firstEntry, ...laterEntries] = listGameEntries(queue.getValue(), entry.gameId);
      if (entry !== firstEntry || !sync.isCurrent(entry.sessionId)) return [];
      return [{ entry, step: planScoreStep([entry, ...laterEntries], findGame(entry)) }];
    });
  }

  /** Returns false when nothing can be done until a board, the queue or the connection changes. */
  async function runNextStep(): Promise<boolean> {
    const steps = listSteps();
    const conflicts = steps.flatMap(({ entry: { sessionId, gameId }, step }) =>
      step.type === 'ask'
        ? [{ sessionId, gameId, boardScore: step.boardScore, phoneScore: step.phoneScore }]
        : [],
    );
    onConflict(conflicts[0] ?? null);

    const { entry, step } = steps.find((candidate) => candidate.step.type !== 'ask') ?? {};
    if (!entry || !step) return false;
    if (step.type === 'send') await sendEntry(entry, step.version);
    if (step.type === 'drop') await removeApplied(entry.sessionId, step.entries);
    if (step.type === 'discard') await discardGame(entry);
    return true;
  }

  return {
    async flush() {
      isFlushRequested = true;
      if (isFlushing) return;
      isFlushing = true;
      try {
        while (isFlushRequested) {
          isFlushRequested = false;
          if (await runNextStep()) isFlushRequested = true;
        }
      } finally {
        isFlushing = false;
      }
    },

    async discardSession(sessionId: string, error: unknown) {
      for (const entry of queue.getValue()) {
        if (entry.sessionId === sessionId) await discardGame(entry, error);
      }
    },
  };
}
