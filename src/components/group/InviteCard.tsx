import * as Clipboard from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { shareText } from '@/components/shared/shareText';
import { Card, IconButton, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { showToast } from '@/store/overlays';

interface InviteCardProps {
  groupName: string;
  inviteCode: string;
}

export function InviteCard({ groupName, inviteCode }: InviteCardProps) {
  const { t } = useTranslation();

  async function copyCode() {
    await Clipboard.setStringAsync(inviteCode);
    showToast(t('groups.invite.copied'));
  }

  function shareInvite() {
    const link = Linking.createURL(`invite/${inviteCode}`);
    return shareText(t('groups.invite.message', { name: groupName, code: inviteCode, link }));
  }

  return (
    <Card tone="highlight" style={styles.card}>
      <View style={styles.labels}>
        <Text variant="caption" color="textSecondary">
          {t('groups.invite.title')}
        </Text>
        <Text
          selectable
          variant="title"
          color="primary"
          maxFontSizeMultiplier={1.3}
          style={styles.code}
        >
          {inviteCode}
        </Text>
      </View>
      <IconButton
        icon="content-copy"
        color="primary"
        label={t('groups.invite.copy')}
        onPress={copyCode}
      />
      <IconButton
        icon="share-variant-outline"
        color="primary"
        label={t('groups.invite.share')}
        onPress={shareInvite}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    paddingVertical: spacing.md,
    paddingRight: spacing.sm,
  },
  labels: { flex: 1 },
  code: { letterSpacing: 4 },
});
