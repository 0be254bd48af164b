import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  EmptyState,
  ListCard,
  ListRow,
  PageFooter,
  QueryState,
  RadioRow,
} from '@/components/ui';
import { useSessionRankings } from '@/hooks/useResults';
import { useGroupSessions } from '@/hooks/useSessions';
import type { SessionSummary } from '@/services/api/types';
import { formatLongDate, formatShortDate, formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { EmptyRanking, NextGameButton } from './EmptyRanking';
import { OwnRankCard } from './OwnRankCard';
import { RankingList } from './RankingList';
import { RankingSkeleton } from './RankingSkeleton';
import { RankingsLayout } from './RankingsLayout';
import type { ScopeRankingsProps } from './ScopeRankingsProps';

export function SessionRankings({ group, groupPicker, scopeControl }: ScopeRankingsProps) {
  const { t } = useTranslation();
  const pastSessions = useGroupSessions(group.id, 'past');
  const [sessionId, setSessionId] = useState<string | null>(null);
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const sessions = [
    ...(group.liveSession ? [group.liveSession] : []),
    ...(pastSessions.data ?? []).filter(
      ({ id, isCancelled }) => !isCancelled && id !== group.liveSession?.id,
    ),
  ];
  const session = sessions.find(({ id }) => id === sessionId) ?? sessions[0];

  if (!session) {
    return (
      <RankingsLayout isScrollable groupPicker={groupPicker}>
        {scopeControl}
        <QueryState query={pastSessions} skeleton={<RankingSkeleton />}>
          {() => (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('rankings.empty.sessionsTitle')}
              message={t('rankings.empty.sessions')}
            >
              <NextGameButton group={group} />
            </EmptyState>
          )}
        </QueryState>
      </RankingsLayout>
    );
  }

  return (
    <RankingsLayout
      isScrollable={false}
      groupPicker={groupPicker}
      periodPicker={{
        title: t('rankings.pickSession'),
        value:
          session.status === 'live' ? t('rankings.liveNow') : formatShortDate(session.startsAt),
        onPress: () => setIsPickerVisible(true),
      }}
    >
      <SessionTable key={session.id} group={group} session={session} scopeControl={scopeControl} />
      <BottomSheet
        isVisible={isPickerVisible}
        isPadded={false}
        title={t('rankings.pickSession')}
        onClose={() => setIsPickerVisible(false)}
      >
        {sessions.map(({ id, startsAt, status, format, attendeeCount }) => (
          <RadioRow
            key={id}
            title={formatLongDate(startsAt)}
            subtitle={joinDetails(
              status === 'live' ? t('rankings.liveNow') : formatTime(startsAt),
              format !== 'single' && t(`sessions.formats.${format}`),
              t('sessions.playerCount', { count: attendeeCount }),
            )}
            isSelected={id === session.id}
            onPress={() => {
              setSessionId(id);
              setIsPickerVisible(false);
            }}
          />
        ))}
        <PageFooter query={{ ...pastSessions, loadNextPage: pastSessions.fetchNextPage }} />
      </BottomSheet>
    </RankingsLayout>
  );
}

function SessionTable({
  group,
  session: { id, status, format, leagueRoundCount },
  scopeControl,
}: Omit<ScopeRankingsProps, 'groupPicker'> & { session: SessionSummary }) {
  const { t } = useTranslation();
  return (
    <RankingList
      query={useSessionRankings(id)}
      scope="session"
      renderHeader={(rows) => (
        <>
          {scopeControl}
          <OwnRankCard rows={rows} scope="session" />
          {leagueRoundCount !== null && (
            <ListCard>
              <ListRow
                icon="tournament"
                title={t(`sessions.formats.${format}`)}
                subtitle={t('sessions.leagueHint')}
                onPress={() => router.push(`/session/${id}/league`)}
              />
            </ListCard>
          )}
        </>
      )}
      emptyState={
        <EmptyRanking isFinal={status === 'closed'}>
          {status === 'live' && <NextGameButton group={group} />}
        </EmptyRanking>
      }
      footer={
        <Button
          variant="secondary"
          label={t('rankings.allResults')}
          onPress={() => router.push(`/session/${id}/results`)}
        />
      }
    />
  );
}
