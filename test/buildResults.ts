import type { GameResult, RankingRow, Schemas, Season } from '@/services/api/types';

import { buildGame } from './buildBoard';
import { buildPlayer } from './buildUser';

export function buildRankingRow(name: string, overrides: Partial<RankingRow> = {}): RankingRow {
  return {
    player: buildPlayer(name),
    rank: 1,
    gameCount: 3,
    wins: 2,
    losses: 1,
    pointDifference: 9,
    rating: 1511.6,
    ratingChange: 11.6,
    ...overrides,
  };
}

export function buildSeason(overrides: Partial<Season> = {}): Season {
  return {
    id: 'season-2',
    number: 2,
    name: 'Winter',
    startedAt: '2026-12-01T12:00:00.000Z',
    endedAt: null,
    ...overrides,
  };
}

/** Elena and Omar have just beaten Priya and Wei 21–17 on court 1. */
export function buildResult(overrides: Partial<GameResult> = {}): GameResult {
  return {
    ...buildGame(),
    scoreA: 21,
    scoreB: 17,
    status: 'finished',
    finishedAt: new Date().toISOString(),
    version: 7,
    ratingDeltaA: 12,
    ...overrides,
  };
}

/** An unplayed game of round 1. */
export function buildLeagueGame(overrides: Partial<Schemas['Game']> = {}): Schemas['Game'] {
  return buildResult({
    court: null,
    scoreA: 0,
    scoreB: 0,
    status: 'queued',
    startedAt: null,
    finishedAt: null,
    fixtureRound: 1,
    ...overrides,
  });
}
