import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

import { RANK_BADGE_WIDTH } from './RankBadge';

const NAME_WIDTHS = ['70%', '45%', '60%', '80%', '50%', '65%', '40%', '55%'] as const;

export function RankingSkeleton() {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} style={styles.card}>
      {NAME_WIDTHS.map((width) => (
        <Row key={width} gap="md">
          <Skeleton width={RANK_BADGE_WIDTH} height={RANK_BADGE_WIDTH} radius={radii.pill} />
          <View style={styles.name}>
            <Skeleton width={width} height={14} />
          </View>
          <Skeleton width={96} height={14} />
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.lg }, name: { flex: 1 } });
