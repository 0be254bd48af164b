import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GroupCard } from '@/components/group/GroupCard';
import { LiveSessionCard } from '@/components/group/LiveSessionCard';
import {
  Button,
  EmptyState,
  IconButton,
  QueryState,
  Row,
  Screen,
  SectionHeader,
  TabHeader,
} from '@/components/ui';
import { useGroups } from '@/hooks/useGroups';
import { useMe } from '@/hooks/useMe';
import { useNow } from '@/hooks/useNow';
import { useUnreadCount } from '@/hooks/useUnreadCount';
import type { GroupSummary } from '@/services/api/types';
import { setPendingInvite, usePendingInvite } from '@/store/pendingInvite';
import { formatLongDate } from '@/utils/dates';

export default function GroupsScreen() {
  const groups = useGroups();
  const inviteCode = usePendingInvite((state) => state.inviteCode);

  useFocusEffect(
    useCallback(() => {
      if (inviteCode === null) return;
      void setPendingInvite(null);
      router.push({ pathname: '/join', params: { code: inviteCode } });
    }, [inviteCode]),
  );

  return (
    <Screen header={<Greeting />} onRefresh={groups.refetch}>
      <QueryState query={groups}>{(data) => <GroupList groups={data} />}</QueryState>
    </Screen>
  );
}

function Greeting() {
  const { t } = useTranslation();
  const firstName = useMe().data?.displayName?.split(' ')[0];
  const unreadCount = useUnreadCount();
  const now = useNow(60_000);
  return (
    <TabHeader
      eyebrow={formatLongDate(now)}
      title={firstName ? t('groups.greeting', { name: firstName }) : t('common.tabs.groups')}
      actions={
        <IconButton
          isFilled
          icon="bell-outline"
          label={
            unreadCount > 0 ? t('groups.inboxUnread', { count: unreadCount }) : t('groups.inbox')
          }
          hasDot={unreadCount > 0}
          onPress={() => router.push('/inbox')}
        />
      }
    />
  );
}

function GroupList({ groups }: { groups: GroupSummary[] }) {
  const { t } = useTranslation();
  const createButton = {
    icon: 'plus',
    label: t('groups.form.createTitle'),
    onPress: () => router.push('/group/new'),
  } as const;
  const joinButton = {
    icon: 'key-outline',
    label: t('groups.join.title'),
    onPress: () => router.push('/join'),
  } as const;

  if (groups.length === 0) {
    return (
      <EmptyState
        icon="account-group-outline"
        title={t('groups.emptyTitle')}
        message={t('groups.empty')}
      >
        <Button {...createButton} />
        <Button {...joinButton} variant="secondary" />
      </EmptyState>
    );
  }
  return (
    <>
      {groups.map(
        (group) =>
          group.liveSession && (
            <LiveSessionCard key={group.id} group={group} session={group.liveSession} />
          ),
      )}
      <SectionHeader title={t('groups.yourGroups')} />
      {groups.map((group) => (
        <GroupCard key={group.id} group={group} />
      ))}
      <Row isWrapping gap="md">
        <Button {...createButton} variant="secondary" style={styles.action} />
        <Button {...joinButton} variant="secondary" style={styles.action} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, flexBasis: 156 } });
