import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callApi } from '@/services/api/client';
import type { Season } from '@/services/api/types';
import { queryKeys } from '@/services/queryKeys';

import { useClubMutation } from './useClubMutation';

/** The current season comes first. */
export function useSeasons(groupId: string) {
  return useQuery({
    queryKey: [...queryKeys.group(groupId), 'seasons'],
    queryFn: () =>
      callApi((api) => api.GET('/groups/{groupId}/seasons', { params: { path: { groupId } } })),
    subscribed: useIsFocused(),
  });
}

export function useStartSeason(groupId: string, onSuccess: (season: Season) => void) {
  return useClubMutation(
    (api, body: { name: string }) =>
      api.POST('/groups/{groupId}/seasons', { params: { path: { groupId } }, body }),
    onSuccess,
  );
}
