import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { callApi } from '@/services/api/client';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';

import { usePagedQuery } from './usePagedQuery';

/** The server applies the free limit, to the aggregates and to the game list. */
export function useAnalysis() {
  return useQuery({
    queryKey: [...queryKeys.analysis, 'summary'],
    queryFn: () => callApi((api) => api.GET('/me/analysis')),
    subscribed: useIsFocused(),
  });
}

/** Newest first. */
export function usePlayedGames() {
  return usePagedQuery([...queryKeys.analysis, 'games'], (offset) =>
    callApi((api) => api.GET('/me/games', { params: { query: { offset } } })),
  );
}

export function refreshAnalysis(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: queryKeys.analysis });
}
