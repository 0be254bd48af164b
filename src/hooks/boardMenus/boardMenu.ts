import { router } from 'expo-router';

import { i18n } from '@/locales';
import type { Schemas } from '@/services/api/types';
import type { Board } from '@/store/board/boardReducer';
import { isLeader, listActiveGames } from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import {
  showActionSheet,
  showDialog,
  showToast,
  type DialogChoice,
  type MenuAction,
} from '@/store/overlays';
import { joinDetails } from '@/utils/text';

import { getOfflineReason, runBoardRequest } from './menuActions';

const { t } = i18n;
const COURT_NUMBERS = Array.from({ length: 20 }, (_, index) => index + 1);

type BoardSettings = Partial<Pick<Schemas['Session'], 'selectionMode' | 'isAutoFillEnabled'>>;

export async function updateBoardSettings(
  sessionId: string,
  body: BoardSettings,
  successMessage: string,
) {
  const result = await runBoardRequest((api) =>
    api.PATCH('/sessions/{sessionId}/settings', { params: { path: { sessionId } }, body }),
  );
  if (result) showToast(successMessage);
}

async function closeSession(board: Board) {
  const sessionId = board.session.id;
  const gameCount = listActiveGames(getBoard(sessionId) ?? board).filter(
    ({ status }) => status === 'onCourt',
  ).length;
  const choices: DialogChoice<'finish' | 'void' | 'close'>[] =
    gameCount === 0
      ? [{ value: 'close', label: t('board.menu.close'), variant: 'danger' }]
      : [
          { value: 'finish', label: t('board.close.finish') },
          { value: 'void', label: t('board.close.void'), variant: 'dangerOutline' },
        ];
  const choice = await showDialog({
    title: t('board.close.title'),
    message:
      gameCount === 0
        ? t('board.close.message')
        : t('board.close.gamesMessage', { count: gameCount }),
    cancelLabel: t('board.close.keep'),
    choices,
  });
  if (!choice) return;
  const result = await runBoardRequest((api) =>
    api.POST('/sessions/{sessionId}/close', {
      params: { path: { sessionId } },
      body: { gamesOnCourt: choice === 'close' ? undefined : choice },
    }),
  );
  if (result) router.replace(`/session/${sessionId}/results`);
}

function listLeaderActions(board: Board): (MenuAction | false)[] {
  const { id: sessionId, selectionMode, isAutoFillEnabled, courts, status } = board.session;
  const disabledReason = getOfflineReason(sessionId);
  const isMixing = selectionMode === 'minimizeRepeats';
  const court = COURT_NUMBERS.find((number) => !courts.includes(number));
  return [
    {
      label: t('board.menu.mix'),
      description: joinDetails(
        t(isMixing ? 'board.menu.on' : 'board.menu.off'),
        t('board.menu.mixHint'),
      ),
      icon: 'shuffle-variant',
      isSelected: isMixing,
      disabledReason,
      onPress: () =>
        updateBoardSettings(
          sessionId,
          { selectionMode: isMixing ? 'fewestGamesFirst' : 'minimizeRepeats' },
          t(isMixing ? 'board.menu.mixOff' : 'board.menu.mixOn'),
        ),
    },
    {
      label: t('board.menu.automatic'),
      description: joinDetails(
        t(isAutoFillEnabled ? 'board.menu.on' : 'board.menu.off'),
        t('board.menu.automaticHint'),
      ),
      icon: 'autorenew',
      isSelected: isAutoFillEnabled,
      disabledReason,
      onPress: () =>
        updateBoardSettings(
          sessionId,
          { isAutoFillEnabled: !isAutoFillEnabled },
          t(isAutoFillEnabled ? 'board.menu.automaticOff' : 'board.menu.automaticOn'),
        ),
    },
    court !== undefined && {
      label: t('board.menu.addCourt', { court }),
      icon: 'plus-circle-outline',
      disabledReason,
      onPress: () =>
        runBoardRequest((api) =>
          api.PUT('/sessions/{sessionId}/courts/{court}', {
            params: { path: { sessionId, court } },
          }),
        ),
    },
    status === 'live' && {
      label: t('board.menu.close'),
      icon: 'flag-checkered',
      isDestructive: true,
      disabledReason,
      onPress: () => closeSession(board),
    },
  ];
}

export function showBoardMenu(sessionId: string) {
  const board = getBoard(sessionId);
  if (!board) return;
  const { status, format } = board.session;
  const isOpen = status === 'published' || status === 'live';
  const canManage = isOpen && isLeader(board);
  const createLink = (label: string, icon: MenuAction['icon'], path: string): MenuAction => ({
    label,
    icon,
    onPress: () => router.push(`/session/${sessionId}${path}`),
  });

  showActionSheet({
    title: board.groupName,
    actions: [
      createLink(t('board.menu.results'), 'format-list-checks', '/results'),
      format !== 'single' && createLink(t('board.menu.league'), 'trophy-outline', '/league'),
      isOpen && createLink(t('board.upNext.title'), 'playlist-play', '/up-next'),
      canManage && createLink(t('board.requests.title'), 'link-variant', '/requests'),
      createLink(
        t(canManage ? 'board.menu.checkIn' : 'board.menu.details'),
        'account-check-outline',
        '',
      ),
      isOpen && createLink(t('board.menu.wall'), 'monitor', '/wall'),
      ...(canManage ? listLeaderActions(board) : []),
    ],
  });
}
