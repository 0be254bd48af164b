import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';

interface PageFooterProps {
  query: {
    error: unknown;
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
    loadNextPage: () => void;
  };
}

/** Ends the list of a `usePagedQuery` while more pages exist. */
export function PageFooter({ query }: PageFooterProps) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <>
      {query.isFetchNextPageError && <ErrorBanner error={query.error} />}
      <Button
        variant="text"
        label={t(query.isFetchNextPageError ? 'common.retry' : 'common.loadMore')}
        isPending={query.isFetchingNextPage}
        onPress={query.loadNextPage}
      />
    </>
  );
}
