import type { Socket } from 'socket.io-client';
import type { BoardSnapshot } from '../../src/modules/board/board.schema.js';
import { sendRequest } from './device.js';

export type Scorer = ReturnType<typeof createScorer>;

export function getGameOnCourt({ games }: BoardSnapshot, court: number) {
  const game = games.find((row) => row.court === court && row.status === 'onCourt');
  if (!game) throw new Error(`no game has status=onCourt and court=${court}`);
  return game;
}

/** The score that a scorer writes to reach `version`. Consecutive ones differ, and none wins. */
export function getScoreAtVersion(version: number) {
  return { scoreA: version % 20, scoreB: 10 };
}

/** Scores one game without end. `game.version` is that of the last acknowledged write. */
export function createScorer(
  defaultSocket: Socket,
  sessionId: string,
  { id, version }: { id: string; version: number },
) {
  const game = { id, version };
  return {
    game,
    async scorePoint(socket = defaultSocket) {
      const { event } = await sendRequest(socket, 'score', {
        sessionId,
        gameId: game.id,
        version: game.version,
        payload: getScoreAtVersion(game.version + 1),
      });
      game.version = event.version;
      return event;
    },
  };
}
