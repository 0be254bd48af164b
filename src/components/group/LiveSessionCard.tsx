import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, Icon, Logo, Pressable, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { createStyles } from '@/hooks/useTheme';
import { i18n } from '@/locales';
import type { GroupSummary, SessionSummary } from '@/services/api/types';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const MINUTE_MS = 60_000;

function describeWait(estimatedStartAt: string | null, now: number) {
  if (estimatedStartAt === null) return i18n.t('groups.live.waitUnknown');
  const minutes = Math.round((Date.parse(estimatedStartAt) - now) / MINUTE_MS);
  return minutes < 1 ? i18n.t('groups.live.anyMoment') : i18n.t('groups.live.wait', { minutes });
}

/** Returns the headline and the line below it. */
function describeStatus(status: GroupSummary['playerStatus'], now: number): [string, string] {
  const { t } = i18n;
  if (!status || status.state === 'left')
    return [t('groups.live.watching'), t('groups.live.watchingHint')];
  if (!status.checkedIn) return [t('groups.live.notCheckedIn'), t('groups.live.notCheckedInHint')];
  if (status.court !== null)
    return [t('groups.live.goToCourt', { court: status.court }), t('groups.live.yourTurn')];
  if (status.queuePosition === null)
    return [t('groups.live.resting'), t('groups.live.restingHint')];
  const position = status.queuePosition;
  return [
    position === 1 ? t('groups.live.next') : t('groups.live.position', { position }),
    describeWait(status.estimatedStartAt, now),
  ];
}

interface LiveSessionCardProps {
  group: GroupSummary;
  session: SessionSummary;
}

export function LiveSessionCard({ group, session }: LiveSessionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [headline, detail] = describeStatus(group.playerStatus, useNow(MINUTE_MS / 4));

  return (
    <View style={styles.card}>
      <View style={styles.watermark}>
        <Logo size={124} color="courtOverlayLight" />
      </View>
      <Pressable onPress={() => router.push(`/session/${session.id}`)} style={styles.summary}>
        <Badge hasDot tone="onCourt" label={t('groups.live.badge')} />
        <Row gap="xs" style={styles.titleRow}>
          <Text variant="title" color="onCourt" numberOfLines={2} style={styles.title}>
            {group.name}
          </Text>
          <Icon name="chevron-right" color="onCourtSecondary" />
        </Row>
        <Text variant="caption" color="onCourtSecondary">
          {joinDetails(session.venue, t('groups.live.until', { time: formatTime(session.endsAt) }))}
        </Text>
      </Pressable>
      <Row>
        <View style={styles.status}>
          <Text variant="label" color="onCourt">
            {headline}
          </Text>
          <Text variant="caption" color="onCourtSecondary">
            {detail}
          </Text>
        </View>
        <Button
          variant="onCourt"
          size="small"
          label={t('sessions.openBoard')}
          onPress={() => router.push(`/session/${session.id}/board`)}
        />
      </Row>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: spacing.lg,
    padding: spacing.lg,
    overflow: 'hidden',
    borderRadius: radii.banner,
    backgroundColor: colors.hero,
  },
  watermark: { position: 'absolute', top: -4, right: -6 },
  summary: { alignItems: 'flex-start', gap: 2 },
  titleRow: { maxWidth: '100%', marginTop: spacing.sm },
  title: { flexShrink: 1 },
  status: { flex: 1 },
}));
