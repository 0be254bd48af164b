import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { i18n } from '@/locales';
import { callApi } from '@/services/api/client';
import type { operations } from '@/services/api/generated';
import { confirmAction, showToast } from '@/store/overlays';

import { useClubAction, useClubMutation } from './useClubMutation';

type RequestBody<Name extends 'previewLeague' | 'confirmLeague'> =
  operations[Name]['requestBody']['content']['application/json'];

export type LeagueRequest = RequestBody<'confirmLeague'>;

/** `inputKey` identifies what else the schedule depends on: players, courts and game type. */
export function useLeaguePreview(
  sessionId: string,
  inputKey: string,
  body: RequestBody<'previewLeague'>,
) {
  return useQuery({
    // Not under the session's key: a refetch after Confirm would be refused.
    queryKey: ['leaguePreview', sessionId, inputKey, body],
    queryFn: () =>
      callApi((api) =>
        api.POST('/sessions/{sessionId}/league/preview', { params: { path: { sessionId } }, body }),
      ),
    placeholderData: keepPreviousData,
    // A preview holds up to 800 games, which must not accumulate in the persisted cache.
    gcTime: 0,
  });
}

export function useConfirmLeague(sessionId: string) {
  return useClubMutation(
    (api, body: LeagueRequest) =>
      api.POST('/sessions/{sessionId}/league', { params: { path: { sessionId } }, body }),
    () => showToast(i18n.t('league.setup.confirmed')),
  );
}

/** Returns the function that discards the confirmed league, after asking. */
export function useResetLeague(sessionId: string) {
  const { runAction } = useClubAction();
  return async function resetLeague() {
    const isConfirmed = await confirmAction({
      title: i18n.t('league.redo.title'),
      message: i18n.t('league.redo.message'),
      confirmLabel: i18n.t('league.redo.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runAction({
      request: (api) =>
        api.DELETE('/sessions/{sessionId}/league', { params: { path: { sessionId } } }),
    });
  };
}
