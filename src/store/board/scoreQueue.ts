import * as v from 'valibot';

import { getWinningSide, isSameScore, type Score, type Side } from '@/utils/scoring';

import type { Game } from './boardReducer';

const scoreSchema = v.object({ scoreA: v.number(), scoreB: v.number() });

export const scoreEntrySchema = v.object({
  id: v.string(),
  type: v.picklist(['score', 'finish']),
  sessionId: v.string(),
  gameId: v.string(),
  previousScore: scoreSchema,
  nextScore: scoreSchema,
  /** The game version of the latest attempt that may have reached the server. */
  sentVersion: v.nullable(v.number()),
});

/** One tap that the server has not acknowledged. Scores are absolute. */
export type ScoreEntry = v.InferOutput<typeof scoreEntrySchema>;

export function listGameEntries(queue: ScoreEntry[], gameId: string): ScoreEntry[] {
  return queue.filter((entry) => entry.gameId === gameId);
}

export function removeEntries(queue: ScoreEntry[], entries: ScoreEntry[]): ScoreEntry[] {
  return queue.filter(({ id }) => !entries.some((entry) => entry.id === id));
}

/** A tap that returns to the `previousScore` of an unsent entry cancels it and the later ones. */
function enqueueEntry(queue: ScoreEntry[], entry: ScoreEntry): ScoreEntry[] {
  const entries = listGameEntries(queue, entry.gameId);
  const undoneIndex = entries.findIndex(
    ({ sentVersion, previousScore }) =>
      sentVersion === null && isSameScore(previousScore, entry.nextScore),
  );
  return entry.type === 'score' && undoneIndex !== -1
    ? removeEntries(queue, entries.slice(undoneIndex))
    : [...queue, entry];
}

export interface DisplayedScore extends Score {
  servingSide: Side | null;
  /** The game is over on this phone, and the server has yet to confirm it. */
  isEndPending: boolean;
}

function getRallyWinner({ previousScore, nextScore }: ScoreEntry): Side | null {
  if (nextScore.scoreA > previousScore.scoreA) return 'A';
  return nextScore.scoreB > previousScore.scoreB ? 'B' : null;
}

/** The confirmed score, or that of the game's newest queued entry. */
export function getDisplayedScore(game: Game, lastEntry: ScoreEntry | undefined): DisplayedScore {
  if (!lastEntry || game.status !== 'onCourt') {
    return {
      scoreA: game.scoreA,
      scoreB: game.scoreB,
      servingSide: game.servingSide,
      isEndPending: false,
    };
  }
  return {
    ...lastEntry.nextScore,
    servingSide: getRallyWinner(lastEntry),
    isEndPending:
      lastEntry.type === 'finish' || getWinningSide({ ...game, ...lastEntry.nextScore }) !== null,
  };
}

export interface ScoreTap extends Pick<ScoreEntry, 'id' | 'type' | 'sessionId'> {
  game: Game;
  /** Receives the displayed score, so that taps between two renders all count. */
  getNextScore: (score: Score) => Score;
}

/** Ignores a tap on a game that is over, and one that would make a score negative. */
export function enqueueTap(
  queue: ScoreEntry[],
  { game, getNextScore, ...tap }: ScoreTap,
): ScoreEntry[] {
  const lastEntry = listGameEntries(queue, game.id).at(-1);
  const { scoreA, scoreB, isEndPending } = getDisplayedScore(game, lastEntry);
  const previousScore = { scoreA, scoreB };
  const nextScore = getNextScore(previousScore);
  const isOver = isEndPending || game.status !== 'onCourt';
  if (isOver || Math.min(nextScore.scoreA, nextScore.scoreB) < 0) return queue;
  return enqueueEntry(queue, {
    ...tap,
    gameId: game.id,
    previousScore,
    nextScore,
    sentVersion: null,
  });
}

export type ScoreStep =
  | { type: 'send'; version: number }
  /** The board already shows the result of these entries. */
  | { type: 'drop'; entries: ScoreEntry[] }
  | { type: 'ask'; boardScore: Score; phoneScore: Score }
  /** The game ended, with another score or without a result. */
  | { type: 'discard' };

/** Decides what to do next with one game's entries, given the game as the server confirmed it. */
export function planScoreStep(
  entries: [ScoreEntry, ...ScoreEntry[]],
  game: Game | undefined,
): ScoreStep {
  const [firstEntry] = entries;
  const phoneScore = (entries.at(-1) ?? firstEntry).nextScore;
  if (game?.status !== 'onCourt') {
    const isSameResult = game?.status === 'finished' && isSameScore(game, phoneScore);
    return isSameResult ? { type: 'drop', entries } : { type: 'discard' };
  }

  // An earlier attempt may have been applied, and then undone by someone else.
  const mayBeUndone = firstEntry.sentVersion !== null && game.version > firstEntry.sentVersion;
  if (isSameScore(game, firstEntry.previousScore) && !mayBeUndone)
    return { type: 'send', version: game.version };

  const appliedIndex = entries.findIndex(
    ({ type, nextScore }) => type === 'score' && isSameScore(game, nextScore),
  );
  return appliedIndex === -1
    ? { type: 'ask', boardScore: { scoreA: game.scoreA, scoreB: game.scoreB }, phoneScore }
    : { type: 'drop', entries: entries.slice(0, appliedIndex + 1) };
}

export interface ScoreConflict {
  sessionId: string;
  gameId: string;
  boardScore: Score;
  phoneScore: Score;
}

/** Keeping the phone's score replaces the game's entries with one that starts from the board's. */
export function resolveConflict(
  queue: ScoreEntry[],
  conflict: ScoreConflict,
  keptScore: 'board' | 'phone',
): ScoreEntry[] {
  const entries = listGameEntries(queue, conflict.gameId);
  const lastEntry = entries.at(-1);
  const otherEntries = removeEntries(queue, entries);
  if (keptScore === 'board' || !lastEntry) return otherEntries;
  return [...otherEntries, { ...lastEntry, previousScore: conflict.boardScore, sentVersion: null }];
}
