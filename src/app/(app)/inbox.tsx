import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AnnouncementRow } from '@/components/inbox/AnnouncementRow';
import { Button, EmptyState, PagedList, Screen, ScreenHeader } from '@/components/ui';
import { useAnnouncements, useMarkRead } from '@/hooks/useAnnouncements';

export default function InboxScreen() {
  const { t } = useTranslation();
  const query = useAnnouncements();
  const announcements = query.data ?? [];
  const isNew = useMarkRead(announcements);
  const newCount = announcements.filter(isNew).length;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('inbox.title')}
          subtitle={newCount > 0 ? t('inbox.newCount', { count: newCount }) : undefined}
        />
      }
    >
      <PagedList
        query={query}
        renderRow={(item) => <AnnouncementRow announcement={item} isNew={isNew(item)} />}
        emptyState={
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          >
            <Button
              variant="secondary"
              label={t('inbox.empty.action')}
              onPress={() => router.dismissTo('/')}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
