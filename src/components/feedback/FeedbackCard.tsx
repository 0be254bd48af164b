import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge, Card, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { Schemas } from '@/services/api/types';
import { formatTimeOrDate } from '@/utils/dates';

const BADGE_BY_STATUS = {
  queued: { icon: 'clock-outline', tone: 'warning' },
  sent: { icon: 'check', tone: 'success' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

interface FeedbackCardProps {
  feedback: Schemas['Feedback'];
  status: keyof typeof BADGE_BY_STATUS;
  children?: ReactNode;
}

export function FeedbackCard({ feedback, status, children }: FeedbackCardProps) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row>
        <Text variant="label">{t(`feedback.categories.${feedback.category}`)}</Text>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {formatTimeOrDate(feedback.createdAt)}
        </Text>
        <Badge {...BADGE_BY_STATUS[status]} label={t(`feedback.statuses.${status}`)} />
      </Row>
      <Text selectable>{feedback.message}</Text>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, time: { flex: 1 } });
