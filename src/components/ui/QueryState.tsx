import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { isRefusal } from '@/services/api/errors';

import { ErrorState } from './ErrorState';
import { SkeletonList } from './Skeleton';

interface QueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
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
  const { data, error, refetch } = query;
  // A refusal, such as lost membership, outranks cached data; a connection failure does not.
  if (data !== undefined && !isRefusal(error)) return children(data);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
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
