import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Disc, Logo, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useBoardValue, useServerNow } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { createStyles } from '@/hooks/useTheme';
import { findActiveGameOfPlayer, getPlayerStatus } from '@/store/board/boardSelectors';
import { movePlayer } from '@/store/board/boardWrites';

import { describeMatchup } from './describeGame';
import { describePlayerStatus } from './describePlayerStatus';

/** The signed-in player's position and wait, or their court. Renders nothing for a viewer. */
export function PlayerStatusCard({ sessionId, userId }: { sessionId: string; userId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isConnected } = useBoardAccess(sessionId);
  const now = useServerNow(sessionId, 15_000);
  const status = useBoardValue(sessionId, (board) => getPlayerStatus(board, userId));
  const matchup = useBoardValue(sessionId, (board) => {
    const game = findActiveGameOfPlayer(board, userId);
    return game?.status === 'onCourt' ? describeMatchup(board, game, userId) : null;
  });
  if (!status) return null;

  const { state, checkedIn } = status;
  const [headline, detail] =
    state === 'left'
      ? [t('board.status.left'), t('board.status.leftHint')]
      : describePlayerStatus(status, now);
  const nextState = state === 'waiting' ? 'resting' : 'waiting';
  return (
    <View role="status" style={styles.card}>
      {state === 'playing' && (
        <Disc color="courtOverlayLight">
          <Logo size={30} color="onCourt" />
        </Disc>
      )}
      <View style={styles.lines}>
        <Text variant={state === 'playing' ? 'title' : 'heading'} color="onCourt">
          {headline}
        </Text>
        <Text variant="caption" color="onCourtSecondary">
          {matchup ?? (state === 'resting' ? t('board.status.restingHint') : detail)}
        </Text>
      </View>
      {checkedIn && state !== 'playing' && (
        <Button
          variant="onCourt"
          size="small"
          isDisabled={!isConnected}
          label={t(`board.status.${nextState}`)}
          onPress={() => movePlayer(sessionId, userId, { type: nextState })}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    minHeight: 76,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.banner,
    backgroundColor: colors.hero,
  },
  lines: { flex: 1 },
}));
