import { router, type ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { createStyles } from '@/hooks/useTheme';
import { queryClient } from '@/services/queryClient';

/** Shown by the root error boundary. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  useEffect(() => SplashScreen.hide(), []);

  async function returnToGroups() {
    // Cached data may be what failed to render.
    queryClient.clear();
    await retry();
    router.replace('/');
  }

  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title={t('common.crash.title')}
        message={t('common.crash.message')}
      >
        <Button label={t('common.retry')} onPress={retry} />
        <Button
          variant="secondary"
          label={t('common.crash.backToGroups')}
          onPress={returnToGroups}
        />
      </EmptyState>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
