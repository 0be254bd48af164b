import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, IconButton, Row, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import type { GameResult } from '@/services/api/types';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { describeResult } from './describeResults';
import { Matchup } from './Matchup';
import type { Roster } from './roster';

interface ResultCardProps {
  game: GameResult;
  roster: Roster;
  /** Omitted when the user can do nothing with the game. */
  onShowMenu?: (game: GameResult) => void;
}

export function ResultCard({ game, roster, onShowMenu }: ResultCardProps) {
  const { t } = useTranslation();
  const { court, finishedAt, fixtureRound, sideA, sideB, status, ratingDeltaA } = game;
  return (
    <Card testID="result" isPadded={false} style={styles.card}>
      <Row style={styles.header}>
        <Text variant="small" color="textSecondary" style={styles.details}>
          {joinDetails(
            court === null ? t('results.recorded') : t('results.court', { court }),
            fixtureRound !== null && t('league.round', { round: fixtureRound }),
            finishedAt && formatTime(finishedAt),
          )}
        </Text>
        {status === 'void' && <Badge tone="danger" label={t('results.voided')} />}
        {onShowMenu && (
          <View style={styles.menu}>
            <IconButton
              icon="dots-horizontal"
              color="textSecondary"
              label={t('results.gameOptions', { game: describeResult(roster, game) })}
              onPress={() => onShowMenu(game)}
            />
          </View>
        )}
      </Row>
      <Matchup
        sideA={sideA}
        sideB={sideB}
        roster={roster}
        score={game}
        status={status === 'void' ? 'void' : 'finished'}
        ratingDeltaA={ratingDeltaA}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.xs },
  details: { flex: 1 },
  menu: { marginRight: -spacing.md },
});
