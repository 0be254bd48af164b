import { useQuery } from '@tanstack/react-query';

import { callApi, type ApiResult } from '@/services/api/client';
import type { SessionForm } from '@/services/api/types';
import { queryKeys } from '@/services/queryKeys';

import { useClubMutation } from './useClubMutation';
import { useFocusedPolling } from './useFocusedPolling';
import { usePagedQuery } from './usePagedQuery';

/** Upcoming sessions come earliest first, and past ones latest first. */
export function useGroupSessions(groupId: string, period: 'upcoming' | 'past') {
  return usePagedQuery([...queryKeys.group(groupId), 'sessionPages', period], (offset) =>
    callApi((api) =>
      api.GET('/groups/{groupId}/sessions', {
        params: { path: { groupId }, query: { period, offset } },
      }),
    ),
  );
}

export function useSession(sessionId: string) {
  return useQuery({
    queryKey: queryKeys.session(sessionId),
    queryFn: () =>
      callApi((api) => api.GET('/sessions/{sessionId}', { params: { path: { sessionId } } })),
    ...useFocusedPolling(),
  });
}

interface SessionSubmission {
  form: SessionForm;
  shouldPublish: boolean;
}

/** Updates the session with `sessionId`, or creates one when it is undefined. */
export function useSaveSession(
  groupId: string,
  sessionId: string | undefined,
  onSuccess: (sessionId: string, isPublished: boolean) => void,
) {
  return useClubMutation(
    async (api, { form, shouldPublish }: SessionSubmission): Promise<ApiResult<{ id: string }>> => {
      if (!sessionId) {
        const body = { form, status: shouldPublish ? 'published' : 'draft' } as const;
        return api.POST('/groups/{groupId}/sessions', { params: { path: { groupId } }, body });
      }
      const params = { path: { sessionId } };
      let result = await api.PUT('/sessions/{sessionId}', { params, body: form });
      if (shouldPublish && result.response.ok)
        result = await api.POST('/sessions/{sessionId}/publish', { params });
      return { ...result, data: { id: sessionId } };
    },
    ({ id }, { shouldPublish }) => onSuccess(id, shouldPublish),
  );
}
