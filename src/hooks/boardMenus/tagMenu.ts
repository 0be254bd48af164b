import { router } from 'expo-router';

import { i18n } from '@/locales';
import { isLeader } from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import { movePlayer } from '@/store/board/boardWrites';
import { buildMoveRequest } from '@/store/board/moves';
import { showActionSheet } from '@/store/overlays';
import { getPlayerName } from '@/utils/players';

import { getOfflineReason } from './menuActions';

const STATE_ICONS = {
  waiting: 'account-clock-outline',
  resting: 'coffee-outline',
  left: 'exit-run',
} as const;

export function showTagMenu(sessionId: string, userId: string) {
  const { t } = i18n;
  const board = getBoard(sessionId);
  const player = board?.players[userId];
  const attendance = board?.attendances[userId];
  if (!board || !player || !attendance) return;

  const stateActions = (['waiting', 'resting', 'left'] as const)
    .filter((state) => state !== attendance.state)
    .map((state) => ({
      label: t(`board.tagMenu.${state}`),
      icon: STATE_ICONS[state],
      disabledReason:
        getOfflineReason(sessionId) ??
        (buildMoveRequest(board, userId, { type: state }) ? null : t('board.tagMenu.inGame')),
      onPress: () => movePlayer(sessionId, userId, { type: state }),
    }));

  showActionSheet({
    title: getPlayerName(player),
    subtitle: t('board.gamesPlayed', { count: attendance.gamesPlayed }),
    actions: [
      ...stateActions,
      isLeader(board) && {
        label: t('board.tagMenu.request'),
        icon: 'link-variant',
        onPress: () => router.push(`/session/${sessionId}/requests?userId=${userId}`),
      },
    ],
  });
}
