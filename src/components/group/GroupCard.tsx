import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionRow } from '@/components/session/SessionRow';
import { Avatar, Badge, Button, Card, Divider, Icon, Pressable, Row, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useGroup } from '@/hooks/useGroups';
import type { GroupSummary } from '@/services/api/types';
import { isLeaderRole } from '@/utils/roles';

import { InviteCard } from './InviteCard';

/** A group's first need is players, so its card carries the invite code until someone joins. */
function FirstInvite({ groupId }: { groupId: string }) {
  const { data: group } = useGroup(groupId);
  if (!group?.inviteCode) return null;
  return (
    <View style={styles.invite}>
      <InviteCard groupName={group.name} inviteCode={group.inviteCode} />
    </View>
  );
}

export function GroupCard({ group }: { group: GroupSummary }) {
  const { t } = useTranslation();
  const isLeader = isLeaderRole(group.role);

  return (
    <Card isPadded={false}>
      <Pressable onPress={() => router.push(`/group/${group.id}`)} style={styles.heading}>
        <Avatar name={group.name} />
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={2}>
            {group.name}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('groups.memberCount', { count: group.memberCount })}
          </Text>
        </View>
        <Row gap="xs">
          {isLeader && <Badge tone="primary" label={t('groups.leader')} />}
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
      </Pressable>
      <Divider />
      {isLeader && group.memberCount === 1 && <FirstInvite groupId={group.id} />}
      {group.nextSession ? (
        <SessionRow session={group.nextSession} />
      ) : (
        <Row style={styles.noSession}>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {t('groups.noNextSession')}
          </Text>
          {isLeader && (
            <Button
              variant="tinted"
              size="small"
              label={t('sessions.editor.createTitle')}
              onPress={() => router.push(`/group/${group.id}/new-session`)}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  invite: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  fill: { flex: 1 },
  noSession: { minHeight: 48, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
