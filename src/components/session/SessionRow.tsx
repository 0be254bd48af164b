import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Button, Pressable, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useAttendance } from '@/hooks/useAttendance';
import { useUserId } from '@/hooks/useMe';
import { i18n } from '@/locales';
import type { SessionSummary } from '@/services/api/types';
import { formatLongDate, formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

import { DateBlock } from './DateBlock';
import { describeSignUps, describeSpots } from './describeSession';
import { SessionStatusBadge } from './SessionStatusBadge';

function describeTurnout(session: SessionSummary) {
  if (session.status === 'draft' || session.isCancelled)
    return session.format === 'single' && session.venue;
  if (session.status !== 'published')
    return i18n.t('sessions.playerCount', { count: session.attendeeCount });
  return session.isAttending ? describeSignUps(session) : describeSpots(session);
}

function SignUpControl({ session }: { session: SessionSummary }) {
  const { t } = useTranslation();
  const userId = useUserId();
  const { addAttendee, isPending } = useAttendance(session.id);

  if (session.isAttending)
    return <Badge tone="success" icon="check" label={t('sessions.status.going')} />;
  return (
    <Button
      size="small"
      label={t('sessions.join')}
      accessibilityLabel={t('sessions.joinOn', { date: formatLongDate(session.startsAt) })}
      isPending={isPending}
      onPress={() => userId && addAttendee(userId, t('sessions.joined'))}
    />
  );
}

export function SessionRow({ session }: { session: SessionSummary }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Pressable onPress={() => router.push(`/session/${session.id}`)} style={styles.summary}>
        <DateBlock date={session.startsAt} isPast={session.status === 'closed'} />
        <View style={styles.labels}>
          <Text variant="label">{formatTimeRange(session.startsAt, session.endsAt)}</Text>
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {joinDetails(
              session.format !== 'single' && t(`sessions.formats.${session.format}`),
              describeTurnout(session),
            )}
          </Text>
        </View>
        {session.status !== 'published' && <SessionStatusBadge session={session} />}
      </Pressable>
      {session.status === 'published' && <SignUpControl session={session} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 14,
  },
  labels: { flex: 1 },
});
