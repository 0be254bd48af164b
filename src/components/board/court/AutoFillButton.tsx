import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { createStyles, useTheme } from '@/hooks/useTheme';
import { i18n } from '@/locales';
import type { Board } from '@/store/board/boardReducer';
import { findGameOnCourt, getPlayerIds, getPlayersPerSide } from '@/store/board/boardSelectors';
import { assignCourt } from '@/store/board/boardWrites';

function describeBlocker(board: Board, court: number): string | null {
  const partialGame = findGameOnCourt(board, court);
  if (!partialGame && board.queue.isWaitingForFixture)
    return i18n.t('board.autoFill.waitingForFixture');
  const placedCount = partialGame ? getPlayerIds(partialGame).length : 0;
  const missingCount =
    2 * getPlayersPerSide(board) - placedCount - board.queue.waitingUserIds.length;
  return missingCount > 0 ? i18n.t('board.autoFill.needsPlayers', { count: missingCount }) : null;
}

/** Why the court cannot be filled now; null when it can. */
export function useAutoFillBlocker(sessionId: string, court: number): string | null {
  const { t } = useTranslation();
  const { isConnected } = useBoardAccess(sessionId);
  const blocker = useBoardValue(sessionId, (board) => describeBlocker(board, court)) ?? null;
  return isConnected ? blocker : t('board.needsConnection');
}

export function AutoFillButton({ sessionId, court }: { sessionId: string; court: number }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { canManage } = useBoardAccess(sessionId);
  const isSingles = useBoardValue(sessionId, getPlayersPerSide) === 1;
  const blocker = useAutoFillBlocker(sessionId, court);
  const [isPending, setIsPending] = useState(false);

  if (!canManage) {
    return (
      <View style={styles.button}>
        <Icon name="badminton" size={24} color="borderStrong" />
      </View>
    );
  }

  async function fillCourt() {
    setIsPending(true);
    await assignCourt(sessionId, { mode: 'auto', court });
    setIsPending(false);
  }

  const color = blocker ? 'textMuted' : 'onPrimary';
  const icon = isPending ? (
    <ActivityIndicator aria-hidden color={colors[color]} />
  ) : (
    <Icon name="auto-fix" color={color} />
  );
  return (
    <Pressable
      aria-label={t('board.autoFill.accessibleLabel', { court })}
      accessibilityHint={blocker ?? undefined}
      aria-busy={isPending}
      disabled={blocker !== null || isPending}
      onPress={fillCourt}
      style={[styles.button, blocker ? styles.disabled : styles.enabled]}
    >
      {!isSingles && icon}
      <Text variant="small" align="center" color={color} maxFontSizeMultiplier={1.15}>
        {t('board.autoFill.label')}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    borderRadius: radii.tag,
  },
  enabled: { backgroundColor: colors.primary },
  disabled: { backgroundColor: colors.track },
}));
