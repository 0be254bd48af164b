import { useTranslation } from 'react-i18next';

import { SessionRow } from '@/components/session/SessionRow';
import {
  Button,
  Card,
  CardSlice,
  EmptyState,
  ListCard,
  QueryState,
  ScreenList,
  SectionHeader,
  Text,
} from '@/components/ui';
import { useGroupSessions } from '@/hooks/useSessions';
import type { SessionSummary } from '@/services/api/types';
import { isLeaderRole } from '@/utils/roles';

import type { GroupListProps } from './GroupListProps';

export function SessionList({ group, header, onRefresh }: GroupListProps) {
  const { t } = useTranslation();
  const upcoming = useGroupSessions(group.id, 'upcoming');
  const past = useGroupSessions(group.id, 'past');
  const pastSessions = past.data ?? [];

  function renderUpcoming(sessions: SessionSummary[]) {
    if (sessions.length === 0 && past.data?.length === 0) {
      return (
        <EmptyState
          icon="calendar-blank-outline"
          title={t('groups.detail.noSessionsTitle')}
          message={t(
            isLeaderRole(group.role)
              ? 'groups.detail.noSessionsLeader'
              : 'groups.detail.noSessionsMember',
          )}
        />
      );
    }
    return (
      <>
        <SectionHeader title={t('groups.detail.upcoming')} />
        {sessions.length === 0 ? (
          <Card>
            <Text color="textSecondary">{t('groups.noNextSession')}</Text>
          </Card>
        ) : (
          <ListCard>
            {sessions.map((session) => (
              <SessionRow key={session.id} session={session} />
            ))}
          </ListCard>
        )}
        <ShowMoreButton query={upcoming} />
      </>
    );
  }

  return (
    <ScreenList
      data={pastSessions}
      keyExtractor={({ id }) => id}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          {header}
          <QueryState query={upcoming}>{renderUpcoming}</QueryState>
          {pastSessions.length > 0 && <SectionHeader title={t('groups.detail.past')} />}
        </>
      }
      renderItem={({ item, index }) => (
        <CardSlice index={index} rowCount={pastSessions.length}>
          <SessionRow session={item} />
        </CardSlice>
      )}
      ListFooterComponent={
        upcoming.data && (
          <QueryState query={past} skeleton={null}>
            {() => <ShowMoreButton query={past} />}
          </QueryState>
        )
      }
    />
  );
}

function ShowMoreButton({ query }: { query: ReturnType<typeof useGroupSessions> }) {
  const { t } = useTranslation();
  if (!query.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label={t('groups.detail.showMore')}
      isPending={query.isFetchingNextPage}
      onPress={query.fetchNextPage}
    />
  );
}
