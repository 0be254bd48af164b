import { router } from 'expo-router';

import { i18n } from '@/locales';
import type { Game } from '@/store/board/boardReducer';
import { findGameOnCourt, listFreeCourts } from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import { assignCourt } from '@/store/board/boardWrites';
import { confirmAction, showActionSheet, type MenuAction } from '@/store/overlays';

import { getOfflineReason, listGenderModeActions, runBoardRequest } from './menuActions';

const { t } = i18n;

/** The version at the time of the request: points may be scored while a menu is open. */
function getCurrentVersion(sessionId: string, game: Game): number {
  return (getBoard(sessionId)?.games[game.id] ?? game).version;
}

function showMoveGameMenu(sessionId: string, game: Game, freeCourts: number[]) {
  showActionSheet({
    title: t('board.courtMenu.move'),
    actions: freeCourts.map((court) => ({
      label: t('board.court', { court }),
      icon: 'arrow-right',
      onPress: () =>
        runBoardRequest((api) =>
          api.PUT('/sessions/{sessionId}/games/{gameId}/court', {
            params: { path: { sessionId, gameId: game.id } },
            body: { court, version: getCurrentVersion(sessionId, game) },
          }),
        ),
    })),
  });
}

async function cancelGame(sessionId: string, game: Game) {
  const isConfirmed =
    game.status === 'queued' ||
    (await confirmAction({
      title: t('board.cancelGame.title'),
      message: t(
        game.fixtureRound === null ? 'board.cancelGame.message' : 'board.cancelGame.leagueMessage',
      ),
      confirmLabel: t('board.courtMenu.cancel'),
      cancelLabel: t('board.cancelGame.keep'),
      isDestructive: true,
    }));
  if (!isConfirmed) return;
  await runBoardRequest((api) =>
    api.POST('/sessions/{sessionId}/games/{gameId}/cancel', {
      params: { path: { sessionId, gameId: game.id } },
      body: { version: getCurrentVersion(sessionId, game) },
    }),
  );
}

function listGameActions(sessionId: string, game: Game, freeCourts: number[]): MenuAction[] {
  const offlineReason = getOfflineReason(sessionId);
  return [
    {
      label: t('board.courtMenu.move'),
      icon: 'swap-horizontal',
      disabledReason:
        offlineReason ?? (freeCourts.length === 0 ? t('board.courtMenu.noFreeCourt') : null),
      onPress: () => showMoveGameMenu(sessionId, game, freeCourts),
    },
    {
      label: t(game.status === 'queued' ? 'board.courtMenu.clear' : 'board.courtMenu.cancel'),
      icon: 'close-circle-outline',
      isDestructive: true,
      disabledReason: offlineReason,
      onPress: () => cancelGame(sessionId, game),
    },
  ];
}

export function showCourtMenu(sessionId: string, court: number) {
  const board = getBoard(sessionId);
  if (!board) return;
  const game = findGameOnCourt(board, court);
  const isOnCourt = game?.status === 'onCourt';

  showActionSheet({
    title: t('board.court', { court }),
    subtitle: isOnCourt ? t('board.courtMenu.substituteHint') : undefined,
    actions: [
      isOnCourt && {
        label: t('board.courtMenu.score'),
        icon: 'scoreboard-outline',
        onPress: () => router.push(`/session/${sessionId}/score/${game.id}`),
      },
      ...(isOnCourt
        ? []
        : listGenderModeActions(board, (genderMode) =>
            assignCourt(sessionId, { mode: 'auto', court, genderMode }),
          )),
      ...(game ? listGameActions(sessionId, game, listFreeCourts(board)) : []),
      !game && {
        label: t('board.courtMenu.close'),
        icon: 'minus-circle-outline',
        disabledReason:
          getOfflineReason(sessionId) ??
          (board.session.courts.length === 1 ? t('board.courtMenu.lastCourt') : null),
        onPress: () =>
          runBoardRequest((api) =>
            api.DELETE('/sessions/{sessionId}/courts/{court}', {
              params: { path: { sessionId, court } },
            }),
          ),
      },
    ],
  });
}
