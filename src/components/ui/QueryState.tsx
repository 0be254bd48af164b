import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { isRefusal } from '@/services/api/errors';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

export interface ScreenQuery<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** A refusal, such as lost membership, outranks cached data; a connection failure does not. */
export function hasUsableData<Data>(
  query: ScreenQuery<Data>,
): query is ScreenQuery<Data> & { data: Data } {
  return query.data !== undefined && !isRefusal(query.error);
}

interface QueryStateProps<Data> {
  query: ScreenQuery<Data>;
  skeleton?: ReactNode;
  /** Pads the skeleton, inside a `Screen` with `isScrollable={false}`. */
  isPadded?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, cached data included, or else its skeleton, offline or error state. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonList />,
  isPadded,
  children,
}: QueryStateProps<Data>) {
  if (hasUsableData(query)) return children(query.data);
  if (query.error) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return isPadded ? <View style={styles.padded}>{skeleton}</View> : skeleton;
}

const styles = StyleSheet.create({
  padded: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    alignSelf: 'center',
    padding: spacing.lg,
  },
});
