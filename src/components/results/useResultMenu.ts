import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useServerNow } from '@/hooks/useBoard';
import { useClubAction } from '@/hooks/useClubMutation';
import { useUserId } from '@/hooks/useMe';
import { i18n } from '@/locales';
import type { GameResult, SessionDetail } from '@/services/api/types';
import { getPlayerIds, listFreeCourts } from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import { confirmAction, showActionSheet } from '@/store/overlays';
import { isLeaderRole } from '@/utils/roles';

import { describeResult } from './describeResults';
import type { Roster } from './roster';

const REOPEN_WINDOW_MS = 5 * 60_000;
const CLOCK_INTERVAL_MS = 10_000;

/** Null when the board allows the reopen or has not loaded. The server validates it again. */
function getReopenDisabledReason(
  sessionId: string,
  game: GameResult,
  court: number,
): string | null {
  const board = getBoard(sessionId);
  if (!board) return null;
  if (!listFreeCourts(board).includes(court)) return i18n.t('results.reopen.courtBusy', { court });
  const states = getPlayerIds(game).map((userId) => board.attendances[userId]?.state);
  return states.includes('playing') || states.includes('left')
    ? i18n.t('results.reopen.playerBusy')
    : null;
}

/** What the user may do with a result: reopen it, correct its score, or void it. */
export function useResultMenu(
  session: SessionDetail,
  roster: Roster,
  onCorrect: (game: GameResult) => void,
) {
  const { t } = useTranslation();
  const userId = useUserId();
  const now = useServerNow(session.id, CLOCK_INTERVAL_MS);
  const { runAction } = useClubAction();
  const isLeader = isLeaderRole(session.role);
  const isLive = session.status === 'live';

  const getRequestOptions = ({ id: gameId, version }: GameResult) => ({
    params: { path: { sessionId: session.id, gameId } },
    body: { version },
  });

  function canReopen(game: GameResult): boolean {
    const isRecent =
      game.finishedAt !== null && now - Date.parse(game.finishedAt) < REOPEN_WINDOW_MS;
    const isPermitted = isLeader || getPlayerIds(game).some((id) => id === userId);
    return isLive && game.court !== null && isRecent && isPermitted;
  }

  function reopenGame(game: GameResult, court: number) {
    return runAction({
      request: (api) =>
        api.POST('/sessions/{sessionId}/games/{gameId}/reopen', getRequestOptions(game)),
      successMessage: t('results.reopen.done', { court }),
      onSuccess: () => router.dismissTo(`/session/${session.id}/board`),
    });
  }

  async function voidGame(game: GameResult) {
    const isConfirmed = await confirmAction({
      title: t('results.void.title'),
      message: t('results.void.message', { game: describeResult(roster, game) }),
      confirmLabel: t('results.void.label'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction({
      request: (api) =>
        api.POST('/sessions/{sessionId}/games/{gameId}/void', getRequestOptions(game)),
      successMessage: t('results.void.done'),
    });
  }

  function showMenu(game: GameResult) {
    const { court } = game;
    showActionSheet({
      title: t('results.menuTitle'),
      subtitle: describeResult(roster, game),
      actions: [
        court !== null &&
          canReopen(game) && {
            icon: 'undo',
            label: t('results.reopen.label'),
            description: t('results.reopen.description', { court }),
            disabledReason: getReopenDisabledReason(session.id, game, court),
            onPress: () => reopenGame(game, court),
          },
        isLeader &&
          isLive && {
            icon: 'pencil-outline',
            label: t('results.correct.label'),
            onPress: () => onCorrect(game),
          },
        isLeader && {
          icon: 'cancel',
          label: t('results.void.label'),
          description: t('results.void.description'),
          isDestructive: true,
          onPress: () => voidGame(game),
        },
      ],
    });
  }

  return {
    showMenu,
    hasMenu: (game: GameResult) => game.status === 'finished' && (isLeader || canReopen(game)),
  };
}
