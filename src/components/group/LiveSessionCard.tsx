import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describePlayerStatus } from '@/components/board/describePlayerStatus';
import { Badge, Button, Icon, Logo, Pressable, Row, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useNow } from '@/hooks/useNow';
import { createStyles } from '@/hooks/useTheme';
import type { GroupSummary, SessionSummary } from '@/services/api/types';
import { formatTime } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

const MINUTE_MS = 60_000;

interface LiveSessionCardProps {
  group: GroupSummary;
  session: SessionSummary;
}

export function LiveSessionCard({ group, session }: LiveSessionCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [headline, detail] = describePlayerStatus(group.playerStatus, useNow(MINUTE_MS / 4));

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
