import type { GameResult, RankingRow, Schemas, Season } from '@/services/api/types';

import { buildPlayer } from './buildUser';

export const getUserIds = (...names: string[]) => names.map((name) => buildPlayer(name).id);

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
    id: 'game-1',
    court: 1,
    sideA: getUserIds('Elena', 'Omar'),
    sideB: getUserIds('Priya', 'Wei'),
    teamA: null,
    teamB: null,
    scoreA: 21,
    scoreB: 17,
    servingSide: null,
    targetPoints: 21,
    maxPoints: 30,
    status: 'finished',
    startedAt: new Date().toISOString(),
    finishedAt: new Date().toISOString(),
    fixtureRound: null,
    queuePosition: null,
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
