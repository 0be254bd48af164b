import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen, ScreenHeader } from '@/components/ui';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('common.appName')} />}>
      <EmptyState
        icon="link-variant-off"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.crash.backToGroups')} onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
