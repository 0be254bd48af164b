import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AnnouncementRow } from '@/components/inbox/AnnouncementRow';
import {
  Button,
  CardSlice,
  EmptyState,
  PageFooter,
  QueryState,
  Screen,
  ScreenHeader,
  ScreenList,
} from '@/components/ui';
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
      <QueryState isPadded query={query}>
        {(items) => (
          <ScreenList
            data={items}
            onRefresh={query.refetch}
            onEndReached={query.loadNextPage}
            renderItem={({ item, index }) => (
              <CardSlice index={index} rowCount={items.length}>
                <AnnouncementRow announcement={item} isNew={isNew(item)} />
              </CardSlice>
            )}
            ListFooterComponent={<PageFooter query={query} />}
            ListEmptyComponent={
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
        )}
      </QueryState>
    </Screen>
  );
}
