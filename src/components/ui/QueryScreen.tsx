import type { ReactNode } from 'react';

import { hasUsableData, QueryState, type ScreenQuery } from './QueryState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface QueryScreenProps<Data> {
  query: ScreenQuery<Data>;
  /** The header's title while there is no data. */
  title: string;
  /** Renders the whole `Screen`. */
  children: (data: Data) => ReactNode;
}

/** A `QueryState` for a screen whose header and footer also depend on the data. */
export function QueryScreen<Data>({ query, title, children }: QueryScreenProps<Data>) {
  if (hasUsableData(query)) return children(query.data);
  return (
    <Screen header={<ScreenHeader title={title} />} banner={null}>
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );
}
