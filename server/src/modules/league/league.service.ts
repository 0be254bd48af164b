import { randomUUID } from 'node:crypto';
import { differenceInMinutes, max } from 'date-fns';
import { inArray } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { users } from '../../db/schema.js';
import { ApiError } from '../../errors.js';
import { readBoardAsUser } from '../board/board.service.js';
import {
  assertAnnounced,
  deleteGame,
  getPlayersPerSide,
  listQueuedGames,
  listStartedGames,
  type Board,
} from '../board/board.state.js';
import { writeBoardAsLeader } from '../board/board.write.js';
import { DEFAULT_GAME_MINUTES } from '../board/queue.js';
import { getGradeValue } from '../rotation/gradeValue.js';
import { assertFormatUnlocked } from '../session/session.rules.js';
import { draftTeams } from './draftTeams.js';
import {
  MAX_ROUND_COUNT,
  type LeaguePreview,
  type LeaguePreviewRequest,
  type LeagueRequest,
} from './league.schema.js';
import { isLeagueConfirmed, listLeaguePlayerIds } from './leagueRoster.js';
import {
  queueScheduledGames,
  scheduleIndividualLeague,
  scheduleTeamLeague,
} from './schedule.service.js';

function assertLeagueCanStart(board: Board, format: LeagueRequest['format']): void {
  assertAnnounced(board);
  if (isLeagueConfirmed(board))
    throw new ApiError('LEAGUE_ALREADY_CONFIRMED', `sessionId=${board.session.id} has a league`);
  if (format !== board.session.format) assertFormatUnlocked(board);
  const playerCount = listLeaguePlayerIds(board).length;
  const minPlayerCount = 2 * getPlayersPerSide(board);
  if (playerCount < minPlayerCount) {
    throw new ApiError(
      'NOT_ENOUGH_PLAYERS',
      `playerCount=${playerCount} is below minPlayerCount=${minPlayerCount}`,
    );
  }
}

function assertSamePlayers(board: Board, userIds: string[]): void {
  if (userIds.toSorted().join() !== listLeaguePlayerIds(board).join()) {
    throw new ApiError(
      'LEAGUE_PLAYERS_CHANGED',
      'the league must list each current attendee exactly once',
    );
  }
}

function assertValidTeams(board: Board, teams: string[][]): void {
  assertSamePlayers(board, teams.flat());
  const sizes = teams.map((team) => team.length);
  const playersPerSide = getPlayersPerSide(board);
  if (Math.min(...sizes) < playersPerSide || Math.max(...sizes) - Math.min(...sizes) > 1) {
    throw new ApiError(
      'TEAMS_INVALID',
      `teamSizes=${sizes.join()} must each reach playersPerSide=${playersPerSide} and differ by at most 1`,
    );
  }
}

async function draftAttendees(
  { database }: Context,
  board: Board,
  teamCount: number,
): Promise<string[][]> {
  const rows = await database
    .select()
    .from(users)
    .where(inArray(users.id, listLeaguePlayerIds(board)))
    .orderBy(users.id);
  return draftTeams({
    players: rows.map(({ id, rating, grade }) => ({ id, rating, grade: grade ?? 'C' })),
    teamCount,
  });
}

/** As many rounds as fit the remaining time, but no more than one with each other player. */
function getDefaultRoundCount(board: Board, now: Date): number {
  const { startsAt, endsAt } = board.session;
  const fittingCount = Math.floor(
    differenceInMinutes(endsAt, max([startsAt, now])) / DEFAULT_GAME_MINUTES,
  );
  const playerCount = listLeaguePlayerIds(board).length;
  const playersPerSide = getPlayersPerSide(board);
  const gamesPerRound = Math.min(
    board.session.courts.length,
    Math.floor(playerCount / (2 * playersPerSide)),
  );
  const pairCount = (playerCount * (playerCount - 1)) / 2;
  const fullRoundCount = Math.floor(pairCount / (playersPerSide * gamesPerRound));
  return Math.max(1, Math.min(fittingCount, fullRoundCount, MAX_ROUND_COUNT));
}

async function scheduleLeague(
  context: Context,
  userId: string,
  board: Board,
  request: LeagueRequest,
) {
  await context.rateLimiters.leagueSchedule.consume(userId);
  if (request.format === 'teamLeague') assertValidTeams(board, request.teams);
  const games =
    request.format === 'teamLeague'
      ? await scheduleTeamLeague(context, board, request.teams, [])
      : await scheduleIndividualLeague(context, board, {
          firstRound: 1,
          lastRound: request.roundCount,
          previousGames: [],
        });
  return { games, roundCount: Math.max(...games.map(({ round }) => round)) };
}

export async function previewLeague(
  context: Context,
  userId: string,
  sessionId: string,
  request: LeaguePreviewRequest,
): Promise<LeaguePreview> {
  const board = await readBoardAsUser(context, userId, sessionId, 'coleader');
  assertLeagueCanStart(board, request.format);
  const league: LeagueRequest =
    request.format === 'teamLeague'
      ? {
          ...request,
          teams: request.teams ?? (await draftAttendees(context, board, request.teamCount)),
        }
      : {
          ...request,
          roundCount: request.roundCount ?? getDefaultRoundCount(board, context.clock.now()),
        };
  const { games, roundCount } = await scheduleLeague(context, userId, board, league);

  const playerIds = listLeaguePlayerIds(board);
  const sumGrades = (userIds: string[]) =>
    userIds.reduce((sum, id) => sum + getGradeValue(board.players[id]?.grade ?? 'C'), 0);
  const parallelGameCount = Math.min(
    board.session.courts.length,
    Math.floor(playerIds.length / (2 * getPlayersPerSide(board))),
  );
  return {
    players: Object.values(board.players).filter(({ id }) => playerIds.includes(id)),
    teams:
      league.format === 'teamLeague'
        ? league.teams.map((memberIds) => ({ memberIds, gradeTotal: sumGrades(memberIds) }))
        : [],
    games,
    roundCount,
    estimatedMinutes:
      Math.max(roundCount, Math.ceil(games.length / parallelGameCount)) * DEFAULT_GAME_MINUTES,
  };
}

/** Schedules without the session's lock, then stores the result if the players are unchanged. */
export async function confirmLeague(
  context: Context,
  userId: string,
  sessionId: string,
  request: LeagueRequest,
): Promise<void> {
  const scheduledBoard = await readBoardAsUser(context, userId, sessionId, 'coleader');
  assertLeagueCanStart(scheduledBoard, request.format);
  const { games, roundCount } = await scheduleLeague(context, userId, scheduledBoard, request);

  await writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertLeagueCanStart(board, request.format);
    assertSamePlayers(board, listLeaguePlayerIds(scheduledBoard));
    if (board.session.gameType !== scheduledBoard.session.gameType) {
      throw new ApiError(
        'LEAGUE_PLAYERS_CHANGED',
        'gameType changed while the league was scheduled',
      );
    }
    board.session.format = request.format;
    board.session.leagueRoundCount = roundCount;
    if (request.format === 'teamLeague') {
      const fixtureCount = (request.teams.length * (request.teams.length - 1)) / 2;
      board.session.gamesPerFixture = games.length / fixtureCount;
      board.teams = request.teams.map((memberIds, index) => ({
        id: randomUUID(),
        sessionId,
        name: `Team ${index + 1}`,
        memberIds,
      }));
    }
    queueScheduledGames(board, games);
  });
}

/** Discards a confirmed league before its first game. */
export function resetLeague(context: Context, userId: string, sessionId: string) {
  return writeBoardAsLeader(context, userId, sessionId, (board) => {
    assertAnnounced(board);
    if (listStartedGames(board).some(({ fixtureRound }) => fixtureRound !== null)) {
      throw new ApiError('LEAGUE_STARTED', 'a league game has started');
    }
    for (const game of listQueuedGames(board)) {
      if (game.fixtureRound !== null) deleteGame(board, game.id);
    }
    board.teams = [];
    board.session.leagueRoundCount = null;
    board.session.gamesPerFixture = null;
    board.session.isScheduleStale = false;
  });
}
