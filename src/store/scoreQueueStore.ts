import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';
import { create } from 'zustand';

import { i18n } from '@/locales';

import type { Game } from './board/boardReducer';
import {
  enqueueTap,
  listGameEntries,
  removeEntries,
  resolveConflict,
  scoreEntrySchema,
  type ScoreConflict,
  type ScoreEntry,
  type ScoreTap,
} from './board/scoreQueue';
import { createAccountStore } from './createAccountStore';
import { showToast } from './overlays';

export const scoreQueueStore = createAccountStore<ScoreEntry[]>({
  name: 'scores',
  kind: 'queue',
  version: 1,
  schema: v.array(scoreEntrySchema),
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

export function queueScore(
  sessionId: string,
  game: Game,
  type: ScoreEntry['type'],
  getNextScore: ScoreTap['getNextScore'],
) {
  updateQueue((queue) =>
    enqueueTap(queue, { id: randomUUID(), type, sessionId, game, getNextScore }),
  );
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
