import { sql } from 'drizzle-orm';
import type { Context } from '../../context.js';
import { sessions, type GameRow } from '../../db/schema.js';
import { readConsistently, runTransaction } from '../../db/transaction.js';
import { readBoard } from '../board/board.repository.js';
import { deleteGame, listQueuedGames, listStartedGames, type Board } from '../board/board.state.js';
import { writeBoardAsSystem } from '../board/board.write.js';
import { visitSessions } from '../session/session.jobs.js';
import { listLeaguePlayerIds, listTeamRosters } from './leagueRoster.js';
import {
  queueScheduledGames,
  scheduleIndividualLeague,
  scheduleTeamLeague,
} from './schedule.service.js';

/** Started games always stay. An individual league also completes the rounds that have begun. */
function splitLeagueGames(board: Board) {
  const isLeagueGame = ({ fixtureRound }: GameRow) => fixtureRound !== null;
  const startedGames = listStartedGames(board).filter(isLeagueGame);
  const lastStartedRound = Math.max(
    0,
    ...startedGames.map(({ fixtureRound }) => fixtureRound ?? 0),
  );
  const isKept = ({ fixtureRound }: GameRow) =>
    board.session.format === 'individualLeague' && (fixtureRound ?? 0) <= lastStartedRound;
  const unplayedGames = listQueuedGames(board).filter(isLeagueGame);
  return {
    lastStartedRound,
    keptGames: [...startedGames, ...unplayedGames.filter(isKept)],
    replacedGames: unplayedGames.filter((game) => !isKept(game)),
  };
}

/** Equal for two boards exactly when a schedule generated for one also fits the other. */
function getScheduleKey(board: Board): string {
  const keptGameIds = splitLeagueGames(board).keptGames.map(({ id }) => id);
  const { format, gameType, leagueRoundCount } = board.session;
  return JSON.stringify([
    format,
    gameType,
    leagueRoundCount,
    listLeaguePlayerIds(board),
    listTeamRosters(board),
    keptGameIds.sort(),
  ]);
}

async function regenerateSchedule(context: Context, sessionId: string): Promise<void> {
  const staleBoard = await readConsistently(context.database, (database) =>
    readBoard(database, sessionId),
  );
  const { lastStartedRound, keptGames } = splitLeagueGames(staleBoard);
  const scheduledGames =
    staleBoard.session.format === 'teamLeague'
      ? await scheduleTeamLeague(context, staleBoard, listTeamRosters(staleBoard), keptGames)
      : await scheduleIndividualLeague(context, staleBoard, {
          firstRound: lastStartedRound + 1,
          lastRound: staleBoard.session.leagueRoundCount ?? 0,
          previousGames: keptGames,
        });

  await runTransaction(context.database, (transaction) =>
    writeBoardAsSystem(context, transaction, sessionId, (board) => {
      // If the league changed meanwhile, the flag stays set and the next run starts again.
      if (!board.session.isScheduleStale || getScheduleKey(board) !== getScheduleKey(staleBoard))
        return;
      for (const { id } of splitLeagueGames(board).replacedGames) deleteGame(board, id);
      queueScheduledGames(board, scheduledGames);
      board.session.isScheduleStale = false;
    }),
  );
}

/** Regenerates unplayed games after a dropout or late arrival, without holding the board's lock. */
export function regenerateStaleSchedules(context: Context): Promise<void> {
  return visitSessions(context, sql`${sessions.isScheduleStale}`, (sessionId) =>
    regenerateSchedule(context, sessionId),
  );
}
