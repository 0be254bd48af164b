import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

export const RANK_BADGE_WIDTH = 28;

interface RankBadgeProps {
  rank: number;
  /** Prefixes the rank with "=". */
  isShared?: boolean;
  /** False before any game is played, when every row has rank 1. */
  hasMedal?: boolean;
}

/** A rank, on a medal for the first three. */
export function RankBadge({ rank, isShared, hasMedal = true }: RankBadgeProps) {
  const { colors, medals } = useTheme();
  const medal = hasMedal ? [medals.gold, medals.silver, medals.bronze][rank - 1] : undefined;
  // Four characters do not fit the column; equal ranks in adjacent rows still show the tie.
  const hasPrefix = isShared && rank < 100;
  return (
    <View style={[styles.badge, { backgroundColor: medal?.fill }]}>
      <Text
        variant="small"
        weight={medal ? 'extrabold' : 'semibold'}
        allowFontScaling={false}
        style={{ color: medal?.text ?? colors.textMuted }}
      >
        {hasPrefix ? `=${rank}` : rank}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: RANK_BADGE_WIDTH,
    height: RANK_BADGE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
