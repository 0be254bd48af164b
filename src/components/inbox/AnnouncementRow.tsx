import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile, Pressable, Row, Text, type IconName, type Tone } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';
import type { Schemas } from '@/services/api/types';
import { formatLongDate, formatTimeOrDate, formatTimeRange } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

type Announcement = Schemas['Announcement'];

const APPEARANCE_BY_TYPE: Record<Announcement['type'], { icon: IconName; tone: Tone }> = {
  published: { icon: 'calendar-plus', tone: 'primary' },
  changed: { icon: 'calendar-edit', tone: 'warning' },
  cancelled: { icon: 'calendar-remove', tone: 'danger' },
};

interface AnnouncementRowProps {
  announcement: Announcement;
  isNew: boolean;
}

export function AnnouncementRow({ announcement, isNew }: AnnouncementRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { type, sessionId, groupName, startsAt, endsAt, venue, createdAt } = announcement;

  return (
    <Pressable
      onPress={() => router.push(`/session/${sessionId}`)}
      style={[styles.row, isNew && styles.newRow]}
    >
      <IconTile {...APPEARANCE_BY_TYPE[type]} />
      <View style={styles.labels}>
        <Row>
          <Text variant="label" style={styles.title}>
            {t(`inbox.types.${type}`)}
          </Text>
          <Text variant="small" weight="regular" color="textSecondary">
            {formatTimeOrDate(createdAt)}
          </Text>
          {isNew && (
            <View accessible role="img" aria-label={t('inbox.unread')} style={styles.dot} />
          )}
        </Row>
        <Text>{groupName}</Text>
        <Text variant="caption" color="textSecondary">
          {joinDetails(formatLongDate(startsAt), formatTimeRange(startsAt, endsAt))}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {venue}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  newRow: { backgroundColor: colors.highlight },
  labels: { flex: 1, gap: 1 },
  title: { flex: 1, fontSize: 15 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
