import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GradeBadge, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { createStyles } from '@/hooks/useTheme';
import type { Board } from '@/store/board/boardReducer';
import { getPlayerIds, getPlayersPerSide, getTagLabel } from '@/store/board/boardSelectors';

import { getWallTextProps } from './WallCourt';
import type { Size } from './wallLayout';

/** The players of the next queued game come first, then the rest of the queue in its order. */
function listNextUserIds({ queue, games }: Board): string[] {
  const nextGame = queue.nextQueuedGameId === null ? undefined : games[queue.nextQueuedGameId];
  return [...new Set([...(nextGame ? getPlayerIds(nextGame) : []), ...queue.waitingUserIds])];
}

function WallQueueEntry({
  sessionId,
  userId,
  index,
  fontSize,
}: {
  sessionId: string;
  userId: string;
  index: number;
  fontSize: number;
}) {
  const styles = useStyles();
  const {
    label,
    grade = null,
    isNext,
  } = useBoardValue(sessionId, (board) => ({
    label: getTagLabel(board, userId),
    grade: board.players[userId]?.grade,
    isNext: index < 2 * getPlayersPerSide(board),
  })) ?? {};
  return (
    <Row style={[styles.entry, isNext && styles.nextEntry, { gap: fontSize * 0.4 }]}>
      <View style={{ width: fontSize * 1.1 }}>
        <Text
          {...getWallTextProps(fontSize * 0.75)}
          isTabular
          align="right"
          color={isNext ? 'onPrimaryTint' : 'textSecondary'}
        >
          {index + 1}
        </Text>
      </View>
      <GradeBadge grade={grade} size={fontSize * 1.1} />
      <Text {...getWallTextProps(fontSize)}>{label}</Text>
    </Row>
  );
}

export function WallQueue({
  sessionId,
  width,
  height,
  columnCount,
}: Size & { sessionId: string; columnCount: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userIds = useBoardValue(sessionId, listNextUserIds) ?? [];
  const fontSize = Math.min(width / columnCount / 10, 44);
  const rowHeight = fontSize * 1.9;
  // One row holds the title.
  const rowCount = Math.max(1, Math.floor((height - 2 * spacing.sm) / rowHeight) - 1);

  return (
    <View style={[styles.queue, { width, height }]}>
      <Row style={[styles.title, { height: rowHeight }]}>
        <Text {...getWallTextProps(fontSize * 1.1)} role="heading" weight="extrabold">
          {t('board.queue.waitingCount', { count: userIds.length })}
        </Text>
      </Row>
      <View style={styles.entries}>
        {userIds.slice(0, rowCount * columnCount).map((userId, index) => (
          <View
            key={userId}
            style={[styles.cell, { width: `${100 / columnCount}%`, height: rowHeight }]}
          >
            <WallQueueEntry
              sessionId={sessionId}
              userId={userId}
              index={index}
              fontSize={fontSize}
            />
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  queue: {
    padding: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  title: { paddingHorizontal: spacing.sm },
  entries: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { padding: 2 },
  entry: { flex: 1, paddingHorizontal: spacing.xs, borderRadius: radii.tag },
  nextEntry: { backgroundColor: colors.primaryTint },
}));
