import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, Card, Chip, ProgressBar, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { SessionDetail } from '@/services/api/types';
import { formatTimeRange } from '@/utils/dates';
import { isLeaderRole } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

import { DateBlock } from './DateBlock';
import { describeSignUps, describeSpots, listSessionFacts } from './describeSession';
import { SessionStatusBadge } from './SessionStatusBadge';

export function SessionSummaryCard({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { status } = session;

  return (
    <>
      {status === 'draft' && (
        <Banner icon="eye-off-outline" message={t('sessions.notices.draft')} />
      )}
      {session.isCancelled && (
        <Banner
          tone="danger"
          icon="calendar-remove-outline"
          message={t('sessions.notices.cancelled')}
        />
      )}
      <Card>
        <Row>
          <DateBlock date={session.startsAt} isPast={status === 'closed'} />
          <View style={styles.fill}>
            <Text variant="heading">{formatTimeRange(session.startsAt, session.endsAt)}</Text>
            <Text variant="caption" color="textSecondary">
              {joinDetails(session.venue, session.isRepeatedWeekly && t('sessions.weekly'))}
            </Text>
          </View>
          <SessionStatusBadge session={session} />
        </Row>
        <Row isWrapping style={styles.facts}>
          {listSessionFacts(session).map((fact) => (
            <Chip key={fact} label={fact} />
          ))}
        </Row>
        {status !== 'closed' && (
          <View style={styles.capacity}>
            <Row>
              <Text variant="label" style={styles.fill}>
                {describeSignUps(session)}
              </Text>
              <Text variant="caption" color="textSecondary">
                {describeSpots(session)}
              </Text>
            </Row>
            <ProgressBar ratio={session.attendeeCount / session.capacity} />
          </View>
        )}
      </Card>
      {status === 'live' && !session.isAttending && !isLeaderRole(session.role) && (
        <Banner
          tone="neutral"
          icon="information-outline"
          message={t('sessions.notices.joinClosed')}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  facts: { gap: 6 },
  capacity: { gap: spacing.sm },
});
