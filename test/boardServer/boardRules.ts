import type { Schemas } from '@/services/api/types';
import { getWinningSide } from '@/utils/scoring';
import { buildGame } from '@test/buildBoard';

export type BoardState = Schemas['BoardSnapshot'];
type Game = Schemas['Game'];

export class RefusalError extends Error {
  constructor(
    readonly code: Schemas['ErrorCode'],
    /** Set for a stale version. */
    readonly staleRow?: Omit<Schemas['RejectEvent'], 'sessionId'>,
  ) {
    super(`Request refused with code=${code}`);
  }
}

function assertVersion(gameId: string | null, currentVersion: number, expectedVersion: number) {
  if (currentVersion !== expectedVersion)
    throw new RefusalError('STALE_VERSION', { gameId, currentVersion });
}

function assertGameVersion(game: Game | undefined, expectedVersion: number) {
  assertVersion(game?.id ?? null, game?.version ?? 0, expectedVersion);
}

const getPlayerIds = ({ sideA, sideB }: Game) => [...sideA, ...sideB];
const getSideSize = ({ session }: BoardState) => (session.gameType === 'doubles' ? 2 : 1);
const listActiveGames = ({ games }: BoardState) =>
  games.filter(({ court, status }) => court !== null && ['queued', 'onCourt'].includes(status));
const findCourtGame = (state: BoardState, court: number) =>
  listActiveGames(state).find((game) => game.court === court);

function getAttendance(state: BoardState, userId: string) {
  const attendance = state.attendances.find((row) => row.userId === userId);
  if (!attendance) throw new RefusalError('NOT_FOUND');
  return attendance;
}

function addGame(state: BoardState, court: number): Game {
  const id = `game-${state.sequenceNumber}-${court}`;
  const game = buildGame({ id, court, sideA: [], sideB: [], status: 'queued', version: 0 });
  state.games.push(game);
  return game;
}

/** A full court starts, a partial one waits, and an empty one is freed. */
function updateCourts(state: BoardState) {
  for (const game of listActiveGames(state)) {
    const userIds = getPlayerIds(game);
    const isFull = userIds.length === 2 * getSideSize(state);
    for (const userId of userIds) getAttendance(state, userId).state = 'playing';
    game.status = isFull ? 'onCourt' : 'queued';
    game.startedAt = isFull ? (game.startedAt ?? new Date().toISOString()) : null;
    if (userIds.length === 0) state.games.splice(state.games.indexOf(game), 1);
  }
}

/** Auto-fill takes the head of the queue: fair selection is the real server's subject. */
export function assignCourt(state: BoardState, { version, payload }: Schemas['AssignRequest']) {
  const courtGame = findCourtGame(state, payload.court);
  assertGameVersion(courtGame, version);
  if (payload.mode === 'queuedGame') {
    const queuedGame = state.games.find(({ id }) => id === payload.queuedGameId);
    if (!queuedGame) throw new RefusalError('NOT_FOUND');
    queuedGame.court = payload.court;
  } else {
    const game = courtGame ?? addGame(state, payload.court);
    const userIds =
      payload.mode === 'lineUp'
        ? [...payload.sideA, ...payload.sideB]
        : [...state.queue.waitingUserIds];
    for (const side of [game.sideA, game.sideB]) {
      side.push(...userIds.splice(0, getSideSize(state) - side.length));
      if (side.length < getSideSize(state)) throw new RefusalError('NOT_ENOUGH_PLAYERS');
    }
  }
  updateCourts(state);
}

export function movePlayer(state: BoardState, { version, payload }: Schemas['MoveRequest']) {
  const { userId, target } = payload;
  const attendance = getAttendance(state, userId);
  const sourceGame = listActiveGames(state).find((game) => getPlayerIds(game).includes(userId));
  const sourceSide = sourceGame?.[sourceGame.sideA.includes(userId) ? 'sideA' : 'sideB'];
  assertGameVersion(sourceGame, payload.sourceGameVersion);
  assertVersion(null, attendance.version, payload.attendanceVersion);

  if (target.type !== 'court') {
    sourceSide?.splice(sourceSide.indexOf(userId), 1);
    attendance.state = target.type;
    return updateCourts(state);
  }

  const courtGame = findCourtGame(state, target.court);
  assertGameVersion(courtGame, version);
  const targetSide = (courtGame ?? addGame(state, target.court))[`side${target.side}`];
  if (target.replacedUserId === null) {
    if (targetSide.length === getSideSize(state)) throw new RefusalError('SIDE_FULL');
    sourceSide?.splice(sourceSide.indexOf(userId), 1);
    targetSide.push(userId);
  } else {
    const targetIndex = targetSide.indexOf(target.replacedUserId);
    sourceSide?.splice(sourceSide.indexOf(userId), 1, target.replacedUserId);
    targetSide[targetIndex] = userId;
    getAttendance(state, target.replacedUserId).state = attendance.state;
  }
  updateCourts(state);
}

export function scoreGame(
  state: BoardState,
  type: 'score' | 'finish',
  { gameId, version, payload }: Schemas['ScoreRequest'],
) {
  const game = state.games.find(({ id }) => id === gameId);
  assertGameVersion(game, version);
  if (game?.status !== 'onCourt') throw new RefusalError('GAME_NOT_ON_COURT');
  const isRallyOfA = payload.scoreA === game.scoreA + 1;
  const isRallyOfB = payload.scoreB === game.scoreB + 1;
  game.servingSide = isRallyOfA ? 'A' : isRallyOfB ? 'B' : null;
  Object.assign(game, payload);
  if (type === 'score' && getWinningSide(game) === null) return;

  game.status = 'finished';
  game.finishedAt = new Date().toISOString();
  for (const userId of getPlayerIds(game)) {
    const attendance = getAttendance(state, userId);
    attendance.state = 'waiting';
    attendance.gamesPlayed += 1;
  }
}
