import { useQuery } from '@tanstack/react-query';

import { callApi } from '@/services/api/client';
import { queryKeys } from '@/services/queryKeys';

import { useFocusedPolling } from './useFocusedPolling';

export function useUnreadCount(): number {
  const { data = 0 } = useQuery({
    queryKey: [...queryKeys.announcements, 'unreadCount'],
    queryFn: async () => (await callApi((api) => api.GET('/announcements'))).unreadCount,
    ...useFocusedPolling(),
    refetchInterval: 30_000,
  });
  return data;
}
