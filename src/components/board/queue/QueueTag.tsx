import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { useBoardValue, useServerNow } from '@/hooks/useBoard';
import { getPlayersPerSide } from '@/store/board/boardSelectors';
import { joinDetails } from '@/utils/text';

import { BoardTag } from '../BoardTag';

const MINUTE_MS = 60_000;

interface QueueTagProps {
  sessionId: string;
  userId: string;
  /** From 1; null for a resting player. */
  position: number | null;
  /** False where the tag is too narrow for the time waited. */
  showsWait: boolean;
}

export const QueueTag = memo(function QueueTag({
  sessionId,
  userId,
  position,
  showsWait,
}: QueueTagProps) {
  const { t } = useTranslation();
  const now = useServerNow(sessionId, MINUTE_MS / 4);
  const { attendance, playersPerGame = 0 } =
    useBoardValue(sessionId, (board) => ({
      attendance: board.attendances[userId],
      playersPerGame: 2 * getPlayersPerSide(board),
    })) ?? {};
  if (!attendance) return <View style={styles.cell} />;

  const { gamesPlayed, waitingSince } = attendance;
  const minutes = Math.max(0, Math.floor((now - Date.parse(waitingSince)) / MINUTE_MS));
  const description = joinDetails(
    position === null ? t('board.resting') : t('board.queue.position', { position }),
    t('board.gamesPlayed', { count: gamesPlayed }),
    position !== null && t('board.queue.waited', { count: minutes }),
  );
  return (
    <View style={styles.cell}>
      <Text
        aria-hidden
        isTabular
        variant="small"
        align="center"
        allowFontScaling={false}
        color={position !== null && position <= playersPerGame ? 'primary' : 'textSecondary'}
        style={[styles.position, (position ?? 0) > 99 && styles.longPosition]}
      >
        {position}
      </Text>
      <View style={styles.tag}>
        <BoardTag
          sessionId={sessionId}
          userId={userId}
          description={description}
          trailing={
            <Text variant="small" weight="regular" color="textMuted" allowFontScaling={false}>
              {joinDetails(
                String(gamesPlayed),
                showsWait && position !== null && t('board.queue.minutes', { minutes }),
              )}
            </Text>
          }
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  position: { width: 22 },
  longPosition: { fontSize: 10 },
  tag: { flex: 1 },
});
