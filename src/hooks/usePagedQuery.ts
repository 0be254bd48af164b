import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { queryClient } from '@/services/queryClient';

interface Page<Item> {
  items: Item[];
  nextOffset: number | null;
}

/** Joins the pages. A row inserted between two requests makes an item appear on two pages. */
function mergePages<Item extends { id: string }>({ pages }: InfiniteData<Page<Item>, number>) {
  const itemsById = new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item]));
  return [...itemsById.values()];
}

/** Reads a list that the API pages by offset. Pair it with `PageFooter`. */
export function usePagedQuery<Item extends { id: string }>(
  queryKey: QueryKey,
  fetchPage: (offset: number) => Promise<Page<Item>>,
) {
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
    select: mergePages<Item>,
    subscribed: useIsFocused(),
  });

  // A refetch requests every cached page, so only the first one outlives the screen.
  const dropLaterPages = useEffectEvent(() => {
    queryClient.setQueryData<InfiniteData<Page<Item>>>(queryKey, (data) =>
      data && data.pages.length > 1
        ? { pages: data.pages.slice(0, 1), pageParams: [0] }
        : undefined,
    );
  });
  useEffect(() => () => dropLaterPages(), []);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return { ...query, loadNextPage };
}
