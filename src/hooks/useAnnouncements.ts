import { useMutation } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';

import { callApi } from '@/services/api/client';
import type { Schemas } from '@/services/api/types';
import { queryClient } from '@/services/queryClient';
import { queryKeys } from '@/services/queryKeys';

import { useIsOnline } from './useIsOnline';
import { usePagedQuery } from './usePagedQuery';

type Announcement = Schemas['Announcement'];

export function useAnnouncements() {
  return usePagedQuery([...queryKeys.announcements, 'pages'], (offset) =>
    callApi((api) => api.GET('/announcements', { params: { query: { offset } } })),
  );
}

/**
 * Marks `announcements` (newest first) read on the server while the screen shows them. Returns a
 * predicate that stays true for those that were unread, until the screen closes.
 */
export function useMarkRead(announcements: Announcement[]) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const [markedIds, setMarkedIds] = useState<string[]>([]);
  const unread = announcements.filter(({ isRead }) => !isRead);
  const newestUnreadAt = unread[0]?.createdAt;

  const { mutate: markRead } = useMutation({
    mutationFn: (until: string) =>
      callApi((api) => api.POST('/announcements/read', { body: { until } })),
    onMutate: () => setMarkedIds((ids) => [...ids, ...unread.map(({ id }) => id)]),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.announcements }),
  });

  useEffect(() => {
    if (newestUnreadAt && isFocused && isOnline) markRead(newestUnreadAt);
  }, [newestUnreadAt, isFocused, isOnline, markRead]);

  return ({ id, isRead }: Announcement) => !isRead || markedIds.includes(id);
}
