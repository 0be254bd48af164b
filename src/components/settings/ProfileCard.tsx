import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar, Card, GradeBadge, Icon, Pressable, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { User } from '@/services/api/types';
import { getPlayerName } from '@/utils/players';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const name = getPlayerName(user);
  return (
    <Card isPadded={false}>
      <Pressable
        accessibilityHint={t('settings.profile.edit')}
        onPress={() => router.push('/profile')}
        style={styles.row}
      >
        <Avatar name={name} size={60} />
        <View style={styles.labels}>
          <Text variant="heading" weight="extrabold" style={styles.name}>
            {name}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {user.email}
          </Text>
          <Row style={styles.grade}>
            <GradeBadge grade={user.grade} size={20} />
            <Text variant="caption" weight="semibold" color="textMuted">
              {t('settings.profile.rating', { rating: Math.round(user.rating) })}
            </Text>
          </Row>
        </View>
        <Icon name="pencil-outline" color="primary" />
      </Pressable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  labels: { flex: 1 },
  name: { fontSize: 18, lineHeight: 24 },
  grade: { marginTop: spacing.xs },
});
