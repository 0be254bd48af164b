import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { queryKeys } from '@/services/queryKeys';

import { useClubMutation } from './useClubMutation';
import { useFocusedPolling } from './useFocusedPolling';

/** Polled, because board events never carry constraints: members must not see them. */
export function usePairingConstraints(sessionId: string) {
  return useQuery({
    queryKey: [...queryKeys.session(sessionId), 'pairingConstraints'],
    queryFn: () =>
      callApi((api) =>
        api.GET('/sessions/{sessionId}/pairing-constraints', { params: { path: { sessionId } } }),
      ),
    ...useFocusedPolling(),
  });
}

export function useAddPairingConstraint(sessionId: string, onSuccess: () => void) {
  return useClubMutation(
    (api, body: Omit<Schemas['PairingConstraint'], 'id'>) =>
      api.POST('/sessions/{sessionId}/pairing-constraints', {
        params: { path: { sessionId } },
        body,
      }),
    onSuccess,
  );
}
