import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { callApi } from '@/services/api/client';
import type { Session } from '@/services/api/types';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';

import { useResultsRevision } from './useBoard';

/** The key prefixes of every query that is computed from finished games. */
const getSessionKey = (sessionId: string) => [...queryKeys.session(sessionId), 'results'];
const getGroupKey = (groupId: string) => [...queryKeys.group(groupId), 'results'];

export function useSessionResults(sessionId: string) {
  return useQuery({
    queryKey: [...getSessionKey(sessionId), 'games'],
    queryFn: () =>
      callApi((api) =>
        api.GET('/sessions/{sessionId}/results', { params: { path: { sessionId } } }),
      ),
    subscribed: useIsFocused(),
  });
}

export function useSessionRankings(sessionId: string) {
  return useQuery({
    queryKey: [...getSessionKey(sessionId), 'rankings'],
    queryFn: () =>
      callApi((api) =>
        api.GET('/sessions/{sessionId}/rankings', { params: { path: { sessionId } } }),
      ),
    subscribed: useIsFocused(),
  });
}

export function useStandings(sessionId: string) {
  return useQuery({
    queryKey: [...getSessionKey(sessionId), 'standings'],
    queryFn: () =>
      callApi((api) =>
        api.GET('/sessions/{sessionId}/standings', { params: { path: { sessionId } } }),
      ),
    subscribed: useIsFocused(),
  });
}

export function useSeasonRankings(groupId: string, seasonId: string) {
  return useQuery({
    queryKey: [...getGroupKey(groupId), seasonId],
    queryFn: () =>
      callApi((api) =>
        api.GET('/groups/{groupId}/seasons/{seasonId}/rankings', {
          params: { path: { groupId, seasonId } },
        }),
      ),
    subscribed: useIsFocused(),
  });
}

/** Refetches results, standings and rankings when a result changes on the subscribed board. */
export function useLiveResults({ id, groupId }: Pick<Session, 'id' | 'groupId'>) {
  const revision = useResultsRevision(id);
  useEffect(() => {
    if (revision === undefined) return;
    for (const queryKey of [getSessionKey(id), getGroupKey(groupId)]) {
      // Invalidation alone would reuse a first request that was sent before the change.
      void queryClient
        .cancelQueries({ queryKey })
        .then(() => queryClient.invalidateQueries({ queryKey }));
    }
  }, [id, groupId, revision]);
}
