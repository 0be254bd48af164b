import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, EmptyState, ErrorState, Screen, ScreenHeader, Skeleton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useBoardSubscription } from '@/hooks/useBoard';
import { ApiError, getErrorMessage } from '@/services/api/errors';
import { reloadBoard } from '@/store/board/realtime';

import { ConnectionBanner } from './ConnectionStatus';

const OFFLINE_ERROR = new ApiError({ kind: 'network' });

interface BoardGateProps {
  sessionId: string;
  /** The header's title while there is no board. */
  title: string;
  children: ReactNode;
}

/** Keeps the board live, and renders `children` once there is a board, from the server or cache. */
export function BoardGate({ sessionId, title, children }: BoardGateProps) {
  const { t } = useTranslation();
  const { hasBoard, status, refusal } = useBoardSubscription(sessionId);
  if (hasBoard) return children;

  function renderState() {
    if (refusal) {
      return (
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title={t('board.unavailable')}
          message={getErrorMessage(refusal)}
        >
          <Button label={t('common.crash.backToGroups')} onPress={() => router.dismissTo('/')} />
        </EmptyState>
      );
    }
    if (status === 'offline')
      return <ErrorState error={OFFLINE_ERROR} onRetry={() => reloadBoard(sessionId)} />;
    return (
      <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.skeletons}>
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={118} radius={radii.card} />
        ))}
      </View>
    );
  }

  return (
    <Screen header={<ScreenHeader title={title} />} banner={null}>
      {renderState()}
    </Screen>
  );
}

/** A `Screen` whose banner follows the board's connection. */
export function BoardScreenFrame({
  sessionId,
  ...screenProps
}: ComponentProps<typeof Screen> & { sessionId: string }) {
  return <Screen banner={<ConnectionBanner sessionId={sessionId} />} {...screenProps} />;
}

const styles = StyleSheet.create({ skeletons: { gap: spacing.sm } });
