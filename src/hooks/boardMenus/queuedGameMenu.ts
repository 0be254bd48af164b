import { i18n } from '@/locales';
import type { Game } from '@/store/board/boardReducer';
import {
  listFreeCourts,
  listQueuedGames,
  listUnavailableUserIds,
} from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import { assignCourt } from '@/store/board/boardWrites';
import { confirmAction, showActionSheet, type MenuAction } from '@/store/overlays';

import { getOfflineReason, runBoardRequest } from './menuActions';

export function showQueuedGameMenu(sessionId: string, game: Game, index: number) {
  const { t } = i18n;
  const board = getBoard(sessionId);
  if (!board) return;
  const params = { path: { sessionId, gameId: game.id } };
  const disabledReason = getOfflineReason(sessionId);
  const [court] = listFreeCourts(board);
  const isPlayable =
    board.session.status === 'live' && listUnavailableUserIds(board, game).length === 0;

  const createReorderAction = (
    label: string,
    icon: MenuAction['icon'],
    nextIndex: number,
  ): MenuAction => ({
    label,
    icon,
    disabledReason,
    onPress: () =>
      runBoardRequest((api) =>
        api.PUT('/sessions/{sessionId}/queued-games/{gameId}/index', {
          params,
          body: { index: nextIndex },
        }),
      ),
  });

  async function removeGame() {
    const isConfirmed =
      game.fixtureRound === null ||
      (await confirmAction({
        title: t('board.upNext.removeTitle'),
        message: t('board.upNext.removeMessage'),
        confirmLabel: t('board.upNext.remove'),
        isDestructive: true,
      }));
    if (isConfirmed)
      await runBoardRequest((api) =>
        api.DELETE('/sessions/{sessionId}/queued-games/{gameId}', { params }),
      );
  }

  showActionSheet({
    title: t('board.upNext.game', { number: index + 1 }),
    actions: [
      isPlayable &&
        court !== undefined && {
          label: t('board.upNext.start', { court }),
          icon: 'play',
          disabledReason,
          onPress: () =>
            assignCourt(sessionId, { mode: 'queuedGame', court, queuedGameId: game.id }),
        },
      index > 1 && createReorderAction(t('board.upNext.moveFirst'), 'arrow-collapse-up', 0),
      index > 0 && createReorderAction(t('board.upNext.moveUp'), 'arrow-up', index - 1),
      index < listQueuedGames(board).length - 1 &&
        createReorderAction(t('board.upNext.moveDown'), 'arrow-down', index + 1),
      {
        label: t('board.upNext.remove'),
        icon: 'trash-can-outline',
        isDestructive: true,
        disabledReason,
        onPress: removeGame,
      },
    ],
  });
}
