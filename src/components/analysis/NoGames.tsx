import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';

export function NoGames() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="chart-line"
      title={t('analysis.empty.title')}
      message={t('analysis.empty.message')}
    >
      <Button label={t('analysis.empty.action')} onPress={() => router.navigate('/')} />
    </EmptyState>
  );
}
