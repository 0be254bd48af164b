import { and, asc, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { freeze } from 'immer';
import type { Queryable } from '../../db/database.js';
import { definePreparedStatement } from '../../db/preparedStatement.js';
import { attendances, games, pairingConstraints, sessions, teams, users } from '../../db/schema.js';
import { requireFound } from '../../errors.js';
import { playerColumns } from '../player/player.queries.js';
import { findScoreOnlyGame, type BoardDiff } from './board.diff.js';
import type { Board } from './board.state.js';

// PostgreSQL accepts 65,535 parameters per statement.
const GAME_INSERT_BATCH_SIZE = 1_000;

const getStatements = definePreparedStatement((database) => {
  const sessionId = sql.placeholder('sessionId');
  const bind = (name: string) => sql`${sql.placeholder(name)}`;
  return {
    incrementSequenceNumber: database
      .update(sessions)
      .set({ sequenceNumber: sql`${sessions.sequenceNumber} + 1` })
      .where(eq(sessions.id, sessionId))
      .returning({ sequenceNumber: sessions.sequenceNumber })
      .prepare('increment_sequence_number'),
    updateScore: database
      .update(games)
      .set({
        scoreA: bind('scoreA'),
        scoreB: bind('scoreB'),
        servingSide: bind('servingSide'),
        version: bind('version'),
      })
      .where(eq(games.id, sql.placeholder('id')))
      .prepare('update_score'),
    selectSession: database
      .select()
      .from(sessions)
      .where(eq(sessions.id, sessionId))
      .prepare('select_board_session'),
    selectAttendees: database
      .select({ attendance: getTableColumns(attendances), player: playerColumns })
      .from(attendances)
      .innerJoin(users, eq(users.id, attendances.userId))
      .where(eq(attendances.sessionId, sessionId))
      .prepare('select_board_attendees'),
    selectGames: database
      .select()
      .from(games)
      .where(eq(games.sessionId, sessionId))
      .prepare('select_board_games'),
    selectTeams: database
      .select()
      .from(teams)
      .where(eq(teams.sessionId, sessionId))
      .orderBy(asc(teams.name))
      .prepare('select_board_teams'),
    selectConstraints: database
      .select()
      .from(pairingConstraints)
      .where(eq(pairingConstraints.sessionId, sessionId))
      .orderBy(asc(pairingConstraints.id))
      .prepare('select_board_constraints'),
  };
});

/** Takes the session's row lock, which is held until the transaction ends. */
export async function incrementSequenceNumber(
  database: Queryable,
  sessionId: string,
): Promise<number> {
  const [row] = await getStatements(database).incrementSequenceNumber.execute({ sessionId });
  return requireFound(row, `sessionId=${sessionId}`).sequenceNumber;
}

/** Call it under the session's row lock or in `readConsistently`. */
export async function readBoard(database: Queryable, sessionId: string): Promise<Board> {
  const statements = getStatements(database);
  const [sessionRow] = await statements.selectSession.execute({ sessionId });
  const { sequenceNumber, ...session } = requireFound(sessionRow, `sessionId=${sessionId}`);
  const attendees = await statements.selectAttendees.execute({ sessionId });
  const gameRows = await statements.selectGames.execute({ sessionId });
  const board = {
    sequenceNumber,
    session,
    players: Object.fromEntries(attendees.map(({ player }) => [player.id, player])),
    attendances: Object.fromEntries(
      attendees.map(({ attendance }) => [attendance.userId, attendance]),
    ),
    games: Object.fromEntries(gameRows.map((game) => [game.id, game])),
    teams: await statements.selectTeams.execute({ sessionId }),
    pairingConstraints: await statements.selectConstraints.execute({ sessionId }),
  };
  return freeze(board, true);
}

async function saveAttendances(
  database: Queryable,
  sessionId: string,
  diff: BoardDiff,
): Promise<void> {
  if (diff.deletedUserIds.length > 0) {
    await database
      .delete(attendances)
      .where(
        and(eq(attendances.sessionId, sessionId), inArray(attendances.userId, diff.deletedUserIds)),
      );
  }
  if (diff.attendances.length === 0) return;
  await database
    .insert(attendances)
    .values(diff.attendances)
    .onConflictDoUpdate({
      target: [attendances.sessionId, attendances.userId],
      set: {
        checkedIn: sql`excluded.checked_in`,
        state: sql`excluded.state`,
        gamesPlayed: sql`excluded.games_played`,
        gameCountOffset: sql`excluded.game_count_offset`,
        waitingSince: sql`excluded.waiting_since`,
        version: sql`excluded.version`,
      },
    });
}

async function saveGames(database: Queryable, diff: BoardDiff): Promise<void> {
  if (diff.deletedGameIds.length > 0) {
    await database.delete(games).where(inArray(games.id, diff.deletedGameIds));
  }
  for (const { previous, next } of diff.games) {
    if (previous) await database.update(games).set(next).where(eq(games.id, next.id));
  }
  const newGames = diff.games.filter(({ previous }) => !previous).map(({ next }) => next);
  for (let index = 0; index < newGames.length; index += GAME_INSERT_BATCH_SIZE) {
    await database.insert(games).values(newGames.slice(index, index + GAME_INSERT_BATCH_SIZE));
  }
}

export async function saveBoardDiff(
  database: Queryable,
  board: Board,
  diff: BoardDiff,
): Promise<void> {
  const scoredGame = findScoreOnlyGame(diff);
  if (scoredGame) {
    await getStatements(database).updateScore.execute(scoredGame);
    return;
  }

  const sessionId = board.session.id;
  if (diff.isSessionChanged)
    await database.update(sessions).set(board.session).where(eq(sessions.id, sessionId));
  await saveAttendances(database, sessionId, diff);
  await saveGames(database, diff);
  if (diff.areTeamsChanged) {
    await database.delete(teams).where(eq(teams.sessionId, sessionId));
    if (board.teams.length > 0) await database.insert(teams).values(board.teams);
  }
  if (diff.areConstraintsChanged) {
    await database.delete(pairingConstraints).where(eq(pairingConstraints.sessionId, sessionId));
    if (board.pairingConstraints.length > 0)
      await database.insert(pairingConstraints).values(board.pairingConstraints);
  }
}
