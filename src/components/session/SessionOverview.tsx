import { useTranslation } from 'react-i18next';

import { Card, CardSlice, EmptyState, Screen, ScreenList, SectionHeader } from '@/components/ui';
import { useAttendance } from '@/hooks/useAttendance';
import { refetchClubQueries } from '@/hooks/useClubMutation';
import type { SessionDetail } from '@/services/api/types';
import { isLeaderRole } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

import { AttendeeRow } from './AttendeeRow';
import { isSessionOpen } from './describeSession';
import { SessionFooter } from './SessionFooter';
import { SessionHeader } from './SessionHeader';
import { SessionLinks } from './SessionLinks';
import { SessionSummaryCard } from './SessionSummaryCard';

export function SessionOverview({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { checkInAll } = useAttendance(session.id);
  const { status, attendees } = session;
  const isOpen = isSessionOpen(session);
  const canCheckIn = isOpen && isLeaderRole(session.role);
  const seatedAttendees = attendees.filter(({ state }) => state !== 'left');
  const checkedInCount = seatedAttendees.filter(({ checkedIn }) => checkedIn).length;

  return (
    <Screen
      isScrollable={false}
      header={<SessionHeader session={session} />}
      footer={<SessionFooter session={session} />}
    >
      <ScreenList
        data={attendees}
        keyExtractor={({ id }) => id}
        onRefresh={refetchClubQueries}
        ListHeaderComponent={
          <>
            <SessionSummaryCard session={session} />
            <SessionLinks session={session} />
            {status !== 'draft' && (
              <SectionHeader
                title={joinDetails(
                  t('sessions.attendees.title'),
                  isOpen &&
                    checkedInCount > 0 &&
                    t('sessions.attendees.checkedInCount', { count: checkedInCount }),
                )}
                action={
                  canCheckIn && checkedInCount < seatedAttendees.length
                    ? { label: t('sessions.attendees.checkInAll'), onPress: checkInAll }
                    : undefined
                }
              />
            )}
          </>
        }
        renderItem={({ item, index }) => (
          <CardSlice index={index} rowCount={attendees.length}>
            <AttendeeRow
              sessionId={session.id}
              attendee={item}
              isOpen={isOpen}
              canCheckIn={canCheckIn}
            />
          </CardSlice>
        )}
        ListEmptyComponent={
          status === 'draft' ? null : (
            <Card>
              <EmptyState
                icon="account-group-outline"
                message={t(`sessions.attendees.empty.${status}`)}
              />
            </Card>
          )
        }
      />
    </Screen>
  );
}
