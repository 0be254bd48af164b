import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationSection } from '@/components/settings/NotificationSection';
import { PremiumSection } from '@/components/settings/PremiumSection';
import { ProfileCard } from '@/components/settings/ProfileCard';
import {
  Badge,
  ListCard,
  ListRow,
  QueryState,
  Screen,
  SectionHeader,
  SkeletonList,
  TabHeader,
  Text,
} from '@/components/ui';
import { confirmSignOut } from '@/hooks/useAccount';
import { useUnsentFeedback } from '@/hooks/useFeedback';
import { useMe } from '@/hooks/useMe';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const { refetch } = me;
  const unsentCount = useUnsentFeedback().length;
  // The tab stays mounted while games change the rating.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return (
    <Screen
      header={<TabHeader eyebrow={t('settings.eyebrow')} title={t('common.tabs.settings')} />}
      onRefresh={refetch}
    >
      <QueryState query={me} skeleton={<SkeletonList rowCount={3} />}>
        {(user) => (
          <>
            <ProfileCard user={user} />
            <PremiumSection user={user} />
            <NotificationSection user={user} />
          </>
        )}
      </QueryState>
      <SectionHeader title={t('settings.help')} />
      <ListCard>
        <ListRow
          icon="message-text-outline"
          title={t('feedback.title')}
          badge={
            unsentCount > 0 && (
              <Badge tone="warning" label={t('settings.unsentMessages', { count: unsentCount })} />
            )
          }
          onPress={() => router.push('/contact')}
        />
        <ListRow
          icon="shield-lock-outline"
          title={t('settings.data.title')}
          onPress={() => router.push('/your-data')}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon="logout"
          title={t('settings.signOut.label')}
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          isDestructive
          icon="trash-can-outline"
          title={t('settings.deletion.title')}
          onPress={() => router.push('/delete-account')}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
}
