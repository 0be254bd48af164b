import type { ReactElement, ReactNode } from 'react';

import type { usePagedQuery } from '@/hooks/usePagedQuery';

import { CardSlice } from './Card';
import { PageFooter } from './PageFooter';
import { QueryState } from './QueryState';
import { ScreenList } from './Screen';

interface PagedListProps<Item extends { id: string }> {
  query: ReturnType<typeof usePagedQuery<Item>>;
  renderRow: (item: Item) => ReactNode;
  emptyState: ReactElement;
  footer?: ReactNode;
}

/** A virtualised card of rows that loads pages as it scrolls, in a non-scrollable `Screen`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  emptyState,
  footer,
}: PagedListProps<Item>) {
  return (
    <QueryState isPadded query={query}>
      {(items) => (
        <ScreenList
          data={items}
          onRefresh={query.refetch}
          // After a failure the footer offers Retry, so that scrolling does not repeat the request.
          onEndReached={query.isFetchNextPageError ? undefined : query.loadNextPage}
          renderItem={({ item, index }) => (
            <CardSlice index={index} rowCount={items.length}>
              {renderRow(item)}
            </CardSlice>
          )}
          ListEmptyComponent={emptyState}
          ListFooterComponent={
            <>
              <PageFooter query={query} />
              {footer}
            </>
          }
        />
      )}
    </QueryState>
  );
}
