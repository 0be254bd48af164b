import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { useUserId } from '@/hooks/useMe';
import { createStyles } from '@/hooks/useTheme';
import { canScoreGame, findGameOnCourt, getPlayerIds } from '@/store/board/boardSelectors';

import { AutoFillButton } from './AutoFillButton';
import { CourtHeader } from './CourtHeader';
import { CourtScore } from './CourtScore';
import { CourtSide } from './CourtSide';

/** Subscribes to its own game only, so that a point re-renders one card. */
export const CourtCard = memo(function CourtCard({
  sessionId,
  court,
}: {
  sessionId: string;
  court: number;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const userId = useUserId();
  const { game, canScore } =
    useBoardValue(sessionId, (board) => {
      const game = findGameOnCourt(board, court);
      return { game, canScore: game?.status === 'onCourt' && canScoreGame(board, game, userId) };
    }) ?? {};
  const isOnCourt = game?.status === 'onCourt';
  const isOwnGame = isOnCourt && getPlayerIds(game).some((id) => id === userId);
  const openScore =
    game && canScore ? () => router.push(`/session/${sessionId}/score/${game.id}`) : undefined;
  const sideProps = { sessionId, court, onPressTag: openScore };

  return (
    <View
      role="group"
      aria-label={t('board.court', { court })}
      style={[styles.card, isOnCourt ? styles.occupied : styles.free, isOwnGame && styles.own]}
    >
      <CourtHeader sessionId={sessionId} court={court} game={game} isOwnGame={isOwnGame} />
      <View style={styles.body}>
        <CourtSide {...sideProps} side="A" userIds={game?.sideA ?? []} />
        <View style={styles.center}>
          {isOnCourt ? (
            <CourtScore court={court} game={game} onPress={openScore} />
          ) : (
            <AutoFillButton sessionId={sessionId} court={court} />
          )}
        </View>
        <CourtSide {...sideProps} side="B" userIds={game?.sideB ?? []} />
      </View>
    </View>
  );
});

const useStyles = createStyles(({ colors }) => ({
  card: { paddingHorizontal: 4, paddingBottom: 4, borderRadius: radii.card, borderWidth: 1.5 },
  occupied: { backgroundColor: colors.court, borderColor: colors.court },
  free: { backgroundColor: colors.surface, borderColor: colors.primary, borderStyle: 'dashed' },
  own: {
    borderColor: colors.ownCourtBorder,
    outlineColor: colors.ownCourtBorder,
    outlineWidth: 1.5,
    outlineStyle: 'solid',
  },
  body: { flexDirection: 'row', gap: 4 },
  center: { width: '25%' },
}));
