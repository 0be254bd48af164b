import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row, Text } from '@/components/ui';
import { TONES } from '@/components/ui/tones';
import { radii } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Player, Schemas } from '@/services/api/types';
import { formatPastDate } from '@/utils/dates';
import { formatPair, formatSigned } from '@/utils/numbers';
import { getPlayerName } from '@/utils/players';
import { joinDetails } from '@/utils/text';

type PlayedGame = Schemas['PlayedGame'];

const TONE_BY_OUTCOME = { won: TONES.success, lost: TONES.danger, level: TONES.neutral };

function getOutcome({ pointsFor, pointsAgainst }: PlayedGame) {
  if (pointsFor === pointsAgainst) return 'level';
  return pointsFor > pointsAgainst ? 'won' : 'lost';
}

export function PlayedGameRow({ game }: { game: PlayedGame }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const joinNames = (players: Player[]) =>
    players.map((player) => getPlayerName(player)).join(t('analysis.games.nameSeparator'));

  const outcome = getOutcome(game);
  const tone = TONE_BY_OUTCOME[outcome];
  const opponents = joinNames(game.opponents);
  const score = formatPair(game.pointsFor, game.pointsAgainst);
  const change = formatSigned(game.ratingChange);
  const details = joinDetails(
    formatPastDate(game.finishedAt),
    game.partners.length > 0
      ? t('analysis.games.with', { names: joinNames(game.partners) })
      : t('analysis.games.singles'),
  );

  return (
    <Row
      accessible
      role="group"
      aria-label={t('analysis.games.rowLabel', {
        outcome: t(`analysis.outcomes.${outcome}`),
        score,
        opponents,
        details,
        change,
      })}
      gap="md"
      style={styles.row}
    >
      <View style={[styles.outcome, { backgroundColor: colors[tone.fill] }]}>
        <Text variant="small" weight="extrabold" color={tone.text} allowFontScaling={false}>
          {t(`analysis.outcomeLetters.${outcome}`)}
        </Text>
      </View>
      <View style={styles.labels}>
        <Text variant="label">{t('analysis.games.against', { names: opponents })}</Text>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      <View>
        <Text variant="label" weight="extrabold" align="right" isTabular>
          {score}
        </Text>
        <Text variant="small" color={tone.text} align="right" isTabular>
          {change}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 10 },
  outcome: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  labels: { flex: 1 },
});
