import { useAuthStore } from '@/store/auth';
import { getBoard, getBoardStatus, useBoardStore, watchBoard } from '@/store/board/boardStore';
import { startRealtime } from '@/store/board/realtime';
import { getDisplayedScore } from '@/store/board/scoreQueue';
import { queueScore, scoreQueueStore } from '@/store/scoreQueueStore';
import { addPoints, formatScore, type Side } from '@/utils/scoring';
import { startBoardServer, type BoardServer } from '@test/boardServer/boardServer';
import { buildGame, SESSION_ID, type SnapshotOptions } from '@test/buildBoard';
import { buildUser } from '@test/buildUser';
import { setUpApp } from '@test/renderRoute';

let stopWatching: (() => void) | undefined;
let stopRealtime: (() => void) | undefined;

export function closeBoard() {
  stopWatching?.();
  stopWatching = undefined;
}

/** As the signed-in layout does when it unmounts. */
export function stopApp() {
  stopRealtime?.();
  stopRealtime = undefined;
  closeBoard();
}

/** Loses the app's memory and keeps its storage. */
export function killApp() {
  useAuthStore.setState({ account: null });
  stopApp();
}

afterEach(stopApp);

/** Signs `user` in and opens the socket, without rendering. */
export async function launchApp(
  server: BoardServer,
  { user = buildUser(), isBoardOpen = true } = {},
) {
  await setUpApp({ user, apiUrl: server.url });
  stopRealtime = startRealtime(server.url, { token: 'test-token', userId: user.id });
  if (isBoardOpen) stopWatching = watchBoard(SESSION_ID);
  await server.advanceTime();
}

/** A server with `game-1` on court, and the app connected to its board. */
export async function startRealtimeApp(board: SnapshotOptions = { games: [buildGame()] }) {
  const server = await startBoardServer(board);
  await launchApp(server);
  return server;
}

export const getStatus = () => getBoardStatus(useBoardStore.getState(), SESSION_ID);

function getGame() {
  const game = getBoard(SESSION_ID)?.games['game-1'];
  if (!game) throw new Error('gameId=game-1 is not in the board store');
  return game;
}

export function getPhoneScore(): string {
  return formatScore(getDisplayedScore(getGame(), scoreQueueStore.getValue().at(-1)));
}

export function tapPoint(side: Side, pointCount: 1 | -1 = 1) {
  queueScore(SESSION_ID, getGame(), 'score', (score) => addPoints(score, side, pointCount));
}
