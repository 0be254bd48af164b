import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDropTarget } from '@/components/drag/dragContext';
import { Icon, IconButton, Pressable, Row, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { useBoardAccess, useDestination } from '@/hooks/useBoardAccess';
import { createStyles } from '@/hooks/useTheme';
import { listRestingUserIds } from '@/store/board/boardSelectors';

interface QueueHeaderProps {
  sessionId: string;
  /** Set while the held tag can return to the queue. */
  onMoveToQueue: (() => void) | undefined;
  /** Undefined where the panel has a fixed size. */
  isExpanded: boolean | undefined;
  onToggle: () => void;
  onShowResting: () => void;
}

export function QueueHeader({
  sessionId,
  onMoveToQueue,
  isExpanded,
  onToggle,
  onShowResting,
}: QueueHeaderProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { canManage } = useBoardAccess(sessionId);
  const { waitingCount = 0, restingCount = 0 } =
    useBoardValue(sessionId, (board) => ({
      waitingCount: board.queue.waitingUserIds.length,
      restingCount: listRestingUserIds(board).length,
    })) ?? {};
  const moveToRest = useDestination(sessionId, { type: 'resting' });
  const restRef = useDropTarget(moveToRest);

  return (
    <Row style={styles.header}>
      {onMoveToQueue ? (
        <Pressable onPress={onMoveToQueue} style={[styles.pill, styles.title, styles.activePill]}>
          <Text variant="label" color="onPrimaryTint" numberOfLines={1}>
            {t('board.tagMenu.waiting')}
          </Text>
        </Pressable>
      ) : (
        <Pressable
          aria-label={t('board.queue.waitingCount', { count: waitingCount })}
          aria-expanded={isExpanded}
          onPress={onToggle}
          style={styles.title}
        >
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {t('board.waiting')}
          </Text>
          <Text variant="heading" color="textSecondary" maxFontSizeMultiplier={1.3}>
            {waitingCount}
          </Text>
          {isExpanded !== undefined && (
            <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textSecondary" />
          )}
        </Pressable>
      )}
      <Pressable ref={restRef} onPress={moveToRest ?? onShowResting} style={styles.restTarget}>
        <View style={[styles.pill, moveToRest ? styles.activePill : styles.restingPill]}>
          <Icon name="coffee-outline" size={16} color={moveToRest ? 'onPrimaryTint' : 'warning'} />
          <Text
            variant="caption"
            weight="semibold"
            color={moveToRest ? 'onPrimaryTint' : 'warning'}
            maxFontSizeMultiplier={1.3}
          >
            {moveToRest
              ? t('board.queue.restHere')
              : t('board.queue.restingCount', { count: restingCount })}
          </Text>
        </View>
      </Pressable>
      {canManage && (
        <IconButton
          isFilled
          icon="account-plus-outline"
          label={t('board.addPlayers')}
          onPress={() => router.push(`/session/${sessionId}/add-players`)}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingBottom: 2 },
  title: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  restTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
  },
  restingPill: { backgroundColor: colors.warningFill, borderColor: colors.warningBorder },
  activePill: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
}));
