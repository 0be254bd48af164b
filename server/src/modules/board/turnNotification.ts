import type { Context } from '../../context.js';
import { sendPush } from '../announcement/push.service.js';
import type { BoardDiff } from './board.diff.js';
import type { Board } from './board.state.js';

/** Calls each player to their court, once per game. */
export function notifyTurns(context: Context, board: Board, diff: BoardDiff): void {
  const joinNames = (userIds: string[]) =>
    userIds.map((userId) => board.players[userId]?.displayName).join(' and ');

  for (const { previous, next: game } of diff.games) {
    const userIds = game.notifiedUserIds.filter(
      (userId) => !previous?.notifiedUserIds.includes(userId),
    );
    if (userIds.length === 0 || game.court === null) continue;
    context.realtime.notifyTurn(userIds, {
      sessionId: game.sessionId,
      gameId: game.id,
      court: game.court,
    });
    sendPush(context, {
      userIds,
      setting: 'isTurnPushEnabled',
      title: `Go to court ${game.court}`,
      body: `${joinNames(game.sideA)} against ${joinNames(game.sideB)}`,
    });
  }
}
