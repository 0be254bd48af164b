import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Pressable, Pulse, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useDisplayedScore } from '@/hooks/useBoard';
import { createStyles } from '@/hooks/useTheme';
import type { Game } from '@/store/board/boardReducer';
import { formatScore } from '@/utils/scoring';

export function CourtScore({
  court,
  game,
  onPress,
}: {
  court: number;
  game: Game;
  onPress?: () => void;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const score = useDisplayedScore(game);
  const isNarrow = useWindowDimensions().width < sizes.narrowWidth;
  const label = t('board.score', { court, score: formatScore(score) });

  function renderPoints(points: number, otherPoints: number) {
    return (
      <Pulse value={points} style={styles.points}>
        <Text
          isTabular
          variant="display"
          align="center"
          allowFontScaling={false}
          color={points < otherPoints ? 'onCourtAccent' : 'onCourt'}
          style={[styles.digits, isNarrow && styles.narrowDigits]}
        >
          {points}
        </Text>
      </Pulse>
    );
  }

  const content = (
    <>
      {renderPoints(score.scoreA, score.scoreB)}
      <View style={styles.net}>
        {[0, 1, 2, 3, 4, 5].map((dashIndex) => (
          <View key={dashIndex} style={styles.dash} />
        ))}
      </View>
      {renderPoints(score.scoreB, score.scoreA)}
    </>
  );
  return onPress ? (
    <Pressable
      aria-label={label}
      accessibilityHint={t('board.hints.score')}
      onPress={onPress}
      style={styles.score}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.score}>
      {content}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  score: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  points: { flex: 1 },
  digits: { fontSize: 26, letterSpacing: -1 },
  narrowDigits: { fontSize: 21 },
  net: { alignSelf: 'stretch', gap: 4, paddingVertical: 2 },
  dash: { flex: 1, width: 1.5, backgroundColor: colors.courtLine },
}));
