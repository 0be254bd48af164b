import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, Logo, Pressable, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { createStyles } from '@/hooks/useTheme';
import type { Schemas } from '@/services/api/types';
import { playSuccessHaptic } from '@/services/haptics';
import { isLeader } from '@/store/board/boardSelectors';
import { useTurnStore } from '@/store/board/realtime';

const VISIBLE_DURATION_MS = 10_000;

function dismissTurn() {
  useTurnStore.setState({ turn: null });
}

function TurnCall({ turn }: { turn: Schemas['TurnEvent'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const boardPath = `/session/${turn.sessionId}/board`;
  const isMember = useBoardValue(turn.sessionId, (board) => !isLeader(board));
  // A member's board already leads with the same words.
  const isRedundant = usePathname() === boardPath && isMember;
  const headline = t('groups.live.goToCourt', { court: turn.court });

  useEffect(() => {
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(headline);
    const timer = setTimeout(dismissTurn, VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [turn, headline]);

  function openBoard() {
    dismissTurn();
    router.navigate(boardPath);
  }

  if (isRedundant) return null;
  return (
    <View style={[styles.container, { top: insets.top + spacing.xs }]}>
      <View role="alert" style={styles.banner}>
        <Pressable onPress={openBoard} style={styles.content}>
          <Logo size={28} color="onCourt" />
          <View style={styles.lines}>
            <Text variant="heading" weight="extrabold" color="onCourt">
              {headline}
            </Text>
            <Text variant="small" weight="regular" color="onCourtSecondary">
              {t('groups.live.yourTurn')}
            </Text>
          </View>
        </Pressable>
        <IconButton icon="close" color="onCourt" label={t('common.close')} onPress={dismissTurn} />
      </View>
    </View>
  );
}

/** Calls the player to their court, whichever screen is open. */
export function TurnBanner() {
  const turn = useTurnStore((state) => state.turn);
  return turn && <TurnCall turn={turn} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.hero,
    boxShadow: shadows.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 6,
    paddingLeft: spacing.lg,
  },
  lines: { flex: 1 },
}));
