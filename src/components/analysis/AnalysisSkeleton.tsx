import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Row, Skeleton } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { CHART_HEIGHT } from './Chart';

export function AnalysisSkeleton() {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.stack}>
      <Row>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton width="60%" height={22} />
            <Skeleton width="85%" height={12} />
          </Card>
        ))}
      </Row>
      {[0, 1].map((index) => (
        <Card key={index}>
          <Skeleton width="50%" height={20} />
          <Skeleton height={CHART_HEIGHT} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  tile: { flex: 1, padding: spacing.md },
});
