import { i18n } from '@/locales';
import { callApi, type Api, type ApiResult } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import type { Board } from '@/store/board/boardReducer';
import { getBoardStatus, useBoardStore } from '@/store/board/boardStore';
import { showErrorToast, type MenuAction } from '@/store/overlays';

/** Shows a failure in a toast and resolves with undefined. Success reaches the board as an event. */
export function runBoardRequest<Data>(
  sendRequest: (api: Api) => Promise<ApiResult<Data>>,
): Promise<Data | undefined> {
  return callApi(sendRequest).catch((error: unknown) => {
    showErrorToast(error);
    return undefined;
  });
}

export function getOfflineReason(sessionId: string): string | null {
  return getBoardStatus(useBoardStore.getState(), sessionId) === 'live'
    ? null
    : i18n.t('board.needsConnection');
}

const GENDER_MODE_ICONS = {
  mixed: 'human-male-female',
  men: 'human-male',
  women: 'human-female',
} as const;

export function listGenderModeActions(
  { session }: Board,
  onSelect: (genderMode: Schemas['GenderMode']) => unknown,
): MenuAction[] {
  const genderModes =
    session.gameType === 'doubles'
      ? (['mixed', 'men', 'women'] as const)
      : (['men', 'women'] as const);
  return genderModes.map((genderMode) => ({
    label: i18n.t(`board.genderModes.${genderMode}`, {
      gameType: i18n.t(`board.gameTypes.${session.gameType}`),
    }),
    icon: GENDER_MODE_ICONS[genderMode],
    disabledReason: getOfflineReason(session.id),
    onPress: () => onSelect(genderMode),
  }));
}
