import type { Schemas } from '@/services/api/types';

import { buildPlayer } from './buildUser';

const PLAYED_AT = '2025-03-04T12:00:00.000Z';

/** One doubles game, won 21–15 with Priya against Daniel and Sofia. */
export function buildPlayedGame(
  overrides: Partial<Schemas['PlayedGame']> = {},
): Schemas['PlayedGame'] {
  return {
    id: 'game-1',
    sessionId: 'session-1',
    finishedAt: PLAYED_AT,
    partners: [buildPlayer('Priya')],
    opponents: [buildPlayer('Daniel'), buildPlayer('Sofia')],
    pointsFor: 21,
    pointsAgainst: 15,
    ratingChange: 12,
    ...overrides,
  };
}

/** The analysis of the game that `buildPlayedGame` returns. */
export function buildAnalysis(overrides: Partial<Schemas['Analysis']> = {}): Schemas['Analysis'] {
  const record = { gameCount: 1, wins: 1, losses: 0 };
  const { sessionId, partners, opponents } = buildPlayedGame();
  return {
    isLimited: false,
    totalGameCount: 1,
    ...record,
    winRate: 1,
    meanMargin: 6,
    timeline: [{ finishedAt: PLAYED_AT, winRate: 1, rating: 1512 }],
    sessions: [{ sessionId, playedAt: PLAYED_AT, ...record }],
    partners: partners.map((player) => ({ player, ...record })),
    opponents: opponents.map((player) => ({ player, ...record })),
    ...overrides,
  };
}
