import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, ListCard, SectionHeader, SwitchRow } from '@/components/ui';
import { useNotificationPermission, useNotificationSettings } from '@/hooks/useNotifications';
import type { User } from '@/services/api/types';

export function NotificationSection({ user }: { user: User }) {
  const { t } = useTranslation();
  const { settings, changeSettings } = useNotificationSettings(user);
  const { permission, requestPermission } = useNotificationPermission();

  return (
    <>
      <SectionHeader title={t('settings.notifications.title')} />
      <ListCard>
        <SwitchRow
          icon="bullhorn-outline"
          title={t('settings.notifications.sessions')}
          subtitle={t('settings.notifications.sessionsHint')}
          value={settings.isSessionPushEnabled}
          onChange={(isSessionPushEnabled) => changeSettings({ isSessionPushEnabled })}
        />
        <SwitchRow
          icon="badminton"
          title={t('settings.notifications.turns')}
          subtitle={t('settings.notifications.turnsHint')}
          value={settings.isTurnPushEnabled}
          onChange={(isTurnPushEnabled) => changeSettings({ isTurnPushEnabled })}
        />
      </ListCard>
      {permission?.granted === false && (
        <Card isPadded={false}>
          <Banner
            isFullWidth
            icon="bell-off-outline"
            message={t('settings.notifications.denied')}
          />
          <Button
            variant="text"
            label={t(
              permission.canAskAgain
                ? 'settings.notifications.allow'
                : 'settings.notifications.openSettings',
            )}
            onPress={requestPermission}
          />
        </Card>
      )}
    </>
  );
}
