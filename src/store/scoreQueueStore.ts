import { randomUUID } from 'expo-crypto';
import { z } from 'zod';
import { create } from 'zustand';

import { i18n } from '@/locales';
import type { Score } from '@/utils/scoring';

import type { Game } from './board/boardReducer';
import {
  enqueueEntry,
  getDisplayedScore,
  listGameEntries,
  removeEntries,
  resolveConflict,
  scoreEntrySchema,
  type ScoreConflict,
  type ScoreEntry,
} from './board/scoreQueue';
import { createAccountStore } from './createAccountStore';
import { showToast } from './overlays';

export const scoreQueueStore = createAccountStore<ScoreEntry[]>({
  name: 'scores',
  kind: 'queue',
  version: 1,
  schema: z.array(scoreEntrySchema),
  initialValue: [],
});

export const useScoreConflict = create<{ conflict: ScoreConflict | null }>(() => ({
  conflict: null,
}));

function updateQueue(getNextValue: (queue: ScoreEntry[]) => ScoreEntry[]) {
  scoreQueueStore
    .update(getNextValue)
    .catch(() => showToast(i18n.t('score.storageFailed'), { tone: 'error' }));
}

/** `getNextScore` receives the displayed score, so that taps between two renders all count. */
export function queueScore(
  sessionId: string,
  game: Game,
  type: ScoreEntry['type'],
  getNextScore: (score: Score) => Score,
) {
  updateQueue((queue) => {
    const { scoreA, scoreB, isEndPending } = getDisplayedScore(
      game,
      listGameEntries(queue, game.id).at(-1),
    );
    const previousScore = { scoreA, scoreB };
    const nextScore = getNextScore(previousScore);
    if (
      isEndPending ||
      game.status !== 'onCourt' ||
      Math.min(nextScore.scoreA, nextScore.scoreB) < 0
    )
      return queue;
    return enqueueEntry(queue, {
      id: randomUUID(),
      type,
      sessionId,
      gameId: game.id,
      previousScore,
      nextScore,
      sentVersion: null,
    });
  });
}

/** Takes back a winning point or a finish that has not left the phone. */
export function undoUnsentEntry(gameId: string) {
  updateQueue((queue) =>
    removeEntries(
      queue,
      listGameEntries(queue, gameId)
        .slice(-1)
        .filter(({ sentVersion }) => sentVersion === null),
    ),
  );
}

export function resolveScoreConflict(conflict: ScoreConflict, keptScore: 'board' | 'phone') {
  updateQueue((queue) => resolveConflict(queue, conflict, keptScore));
}
