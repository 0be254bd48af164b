import type { Context } from '../../context.js';
import type { GameRow } from '../../db/schema.js';
import { getPlayersPerSide, listQueuedGames, type Board } from '../board/board.state.js';
import { createGameRow } from '../game/game.rules.js';
import type { ScheduledGame } from './league.schema.js';
import { listLeaguePlayerIds } from './leagueRoster.js';

/** Schedules the rounds from `firstRound` through `lastRound`. */
export async function scheduleIndividualLeague(
  context: Context,
  board: Board,
  {
    firstRound,
    lastRound,
    previousGames,
  }: { firstRound: number; lastRound: number; previousGames: GameRow[] },
): Promise<ScheduledGame[]> {
  const playerIds = listLeaguePlayerIds(board);
  if (firstRound > lastRound || playerIds.length < 2 * getPlayersPerSide(board)) return [];
  const rounds = await context.workerPool.run('generateIndividualSchedule', {
    playersPerSide: getPlayersPerSide(board),
    courtCount: board.session.courts.length,
    playerIds,
    roundCount: lastRound - firstRound + 1,
    previousGames,
  });
  return rounds.flatMap((lineUps, index) =>
    lineUps.map((lineUp) => ({
      ...lineUp,
      round: firstRound + index,
      teamIndexA: null,
      teamIndexB: null,
    })),
  );
}

/** Schedules the games that each pair of teams still owes after `previousGames`. */
export async function scheduleTeamLeague(
  context: Context,
  board: Board,
  teams: string[][],
  previousGames: GameRow[],
): Promise<ScheduledGame[]> {
  const getTeamIndex = (teamId: string | null) => board.teams.findIndex(({ id }) => id === teamId);
  const fixtures = await context.workerPool.run('generateTeamFixtures', {
    playersPerSide: getPlayersPerSide(board),
    gamesPerFixture: board.session.gamesPerFixture ?? undefined,
    teams,
    previousGames: previousGames.map(({ sideA, sideB, teamA, teamB }) => ({
      sideA,
      sideB,
      teamIndexA: getTeamIndex(teamA),
      teamIndexB: getTeamIndex(teamB),
    })),
  });
  return fixtures.flatMap(({ games, ...fixture }) =>
    games.map((lineUp) => ({ ...fixture, ...lineUp })),
  );
}

export function queueScheduledGames(board: Board, scheduledGames: ScheduledGame[]): void {
  const getTeamId = (teamIndex: number | null) =>
    teamIndex === null ? null : (board.teams[teamIndex]?.id ?? null);
  const lastPosition = listQueuedGames(board).at(-1)?.queuePosition ?? 0;
  scheduledGames.forEach(({ round, teamIndexA, teamIndexB, sideA, sideB }, index) => {
    const game = createGameRow(board, {
      sideA,
      sideB,
      teamA: getTeamId(teamIndexA),
      teamB: getTeamId(teamIndexB),
      fixtureRound: round,
      queuePosition: lastPosition + index + 1,
    });
    board.games[game.id] = game;
  });
}
