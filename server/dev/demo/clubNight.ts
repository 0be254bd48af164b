import { addMinutes } from 'date-fns';
import type { Context } from '../../src/context.js';
import type { GameRow } from '../../src/db/schema.js';
import { applyAssign, readBoardAsUser } from '../../src/modules/board/board.service.js';
import {
  listActiveGames,
  listFreeCourts,
  type Board,
} from '../../src/modules/board/board.state.js';
import { computeQueue } from '../../src/modules/board/queue.js';
import { applyScore } from '../../src/modules/game/game.service.js';
import { getWinningSide } from '../../src/modules/game/scoring.js';
import { getGradeValue } from '../../src/modules/rotation/gradeValue.js';

/** A context whose clock the seed moves, so that past sessions run through the real services. */
export interface DemoContext extends Context {
  setTime(time: Date): void;
}

const RALLY_ADVANTAGE_PER_GRADE = 0.025;
const RALLIES_PER_MINUTE = 3;

function simulateRallies(board: Board, game: GameRow, maxRallyCount: number) {
  const sumGrades = (userIds: string[]) =>
    userIds.reduce((sum, id) => sum + getGradeValue(board.players[id]?.grade ?? 'C'), 0);
  const probabilityA =
    0.5 + RALLY_ADVANTAGE_PER_GRADE * (sumGrades(game.sideA) - sumGrades(game.sideB));
  const score = { scoreA: 0, scoreB: 0 };
  while (score.scoreA + score.scoreB < maxRallyCount && !getWinningSide({ ...game, ...score })) {
    score[Math.random() < probabilityA ? 'scoreA' : 'scoreB'] += 1;
  }
  return score;
}

async function fillFreeCourts(
  context: DemoContext,
  leaderId: string,
  sessionId: string,
  isLeague: boolean,
) {
  const getBoard = () => readBoardAsUser(context, leaderId, sessionId, 'coleader');
  for (const court of listFreeCourts(await getBoard())) {
    const queue = computeQueue(await getBoard(), context.clock.now());
    if (isLeague ? queue.nextQueuedGameId === null : queue.waitingUserIds.length < 4) break;
    await applyAssign(context, leaderId, {
      sessionId,
      gameId: null,
      version: 0,
      payload: { mode: 'auto', court },
    });
  }
  return getBoard();
}

/** Plays games of 11 to 14 minutes until `until`. The last game to end leaves its court free. */
export async function playClubNight(
  context: DemoContext,
  leaderId: string,
  sessionId: string,
  until: Date,
): Promise<void> {
  const getEndTime = (game: GameRow) => addMinutes(game.startedAt ?? until, 10 + (game.court ?? 0));
  const submitScore = (board: Board, game: GameRow, maxRallyCount: number) =>
    applyScore(context, leaderId, 'score', {
      sessionId,
      gameId: game.id,
      version: game.version,
      payload: simulateRallies(board, game, maxRallyCount),
    });

  let board = await readBoardAsUser(context, leaderId, sessionId, 'coleader');
  const isLeague = board.session.format !== 'single';
  board = await fillFreeCourts(context, leaderId, sessionId, isLeague);
  for (;;) {
    const [game, ...otherGames] = listActiveGames(board).sort(
      (a, b) => +getEndTime(a) - +getEndTime(b),
    );
    if (!game) return;
    const isLastGame = getEndTime(game) >= until;
    context.setTime(isLastGame ? until : getEndTime(game));
    await submitScore(board, game, Infinity);
    if (isLastGame) {
      for (const otherGame of otherGames) {
        const elapsedMinutes = (+until - Number(otherGame.startedAt)) / 60_000;
        await submitScore(board, otherGame, Math.min(30, elapsedMinutes * RALLIES_PER_MINUTE));
      }
      return;
    }
    board = await fillFreeCourts(context, leaderId, sessionId, isLeague);
  }
}
