import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Button,
  Card,
  GradeBadge,
  ProgressBar,
  Row,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatPair } from '@/utils/numbers';
import { getPlayerName } from '@/utils/players';

const RELATIONS = ['partners', 'opponents'] as const;
const COLLAPSED_ROW_COUNT = 3;
const RECORD_CHARACTER_WIDTH = 9.5;

/** The user's wins and losses with each partner, or against each opponent. */
export function PlayerRecords({ analysis }: { analysis: Schemas['Analysis'] }) {
  const { t } = useTranslation();
  const [relation, setRelation] = useState<(typeof RELATIONS)[number]>(
    analysis.partners.length > 0 ? 'partners' : 'opponents',
  );
  const [isExpanded, setIsExpanded] = useState(false);
  const records = analysis[relation];
  const visibleRecords = isExpanded ? records : records.slice(0, COLLAPSED_ROW_COUNT);
  const recordWidth =
    RECORD_CHARACTER_WIDTH *
    Math.max(...visibleRecords.map(({ wins, losses }) => formatPair(wins, losses).length));

  return (
    <Card>
      <SegmentedControl
        label={t('analysis.records.label')}
        options={RELATIONS.map((value) => ({ value, label: t(`analysis.records.${value}`) }))}
        value={relation}
        onChange={setRelation}
      />
      {records.length === 0 && (
        <Text color="textSecondary" align="center">
          {t('analysis.records.noPartners')}
        </Text>
      )}
      {visibleRecords.map(({ player, gameCount, wins, losses }) => {
        const name = getPlayerName(player);
        return (
          <Row
            key={player.id}
            accessible
            role="group"
            aria-label={t('analysis.records.rowLabel', { name, wins, losses })}
          >
            <GradeBadge grade={player.grade} />
            <Text variant="label" numberOfLines={2} style={styles.name}>
              {name}
            </Text>
            <View style={styles.bar}>
              <ProgressBar ratio={wins / gameCount} />
            </View>
            <Text variant="label" align="right" isTabular style={{ minWidth: recordWidth }}>
              {formatPair(wins, losses)}
            </Text>
          </Row>
        );
      })}
      {records.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="text"
          size="small"
          label={
            isExpanded
              ? t('analysis.records.showFewer')
              : t('analysis.records.showAll', { count: records.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
  bar: { flexGrow: 1.5, flexBasis: 44 },
  toggle: { marginVertical: -spacing.md },
});
