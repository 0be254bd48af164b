import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, Screen, ScreenHeader, SegmentedControl } from '@/components/ui';
import { refetchClubQueries } from '@/hooks/useClubMutation';
import { useGroupMenu } from '@/hooks/useGroupMenu';
import type { GroupDetail } from '@/services/api/types';
import { isLeaderRole } from '@/utils/roles';
import { joinDetails } from '@/utils/text';

import { GuestList } from './GuestList';
import { InviteCard } from './InviteCard';
import { MemberList } from './MemberList';
import { SessionList } from './SessionList';

const LISTS = { sessions: SessionList, members: MemberList, guests: GuestList };

type Section = keyof typeof LISTS;

export function GroupOverview({ group }: { group: GroupDetail }) {
  const { t } = useTranslation();
  const showGroupMenu = useGroupMenu(group);
  const [section, setSection] = useState<Section>('sessions');
  const isLeader = isLeaderRole(group.role);
  const sections: Section[] = isLeader
    ? ['sessions', 'members', 'guests']
    : ['sessions', 'members'];
  const List = LISTS[section];

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={group.name}
          subtitle={joinDetails(
            t('groups.memberCount', { count: group.members.length }),
            t('sessions.courtCount', { count: group.courtCount }),
          )}
          actions={
            <IconButton
              icon="dots-vertical"
              label={t('common.moreOptions')}
              onPress={showGroupMenu}
            />
          }
        />
      }
      footer={
        isLeader &&
        section === 'sessions' && (
          <Button
            icon="plus"
            label={t('sessions.editor.createTitle')}
            onPress={() => router.push(`/group/${group.id}/new-session`)}
          />
        )
      }
    >
      <List
        group={group}
        onRefresh={refetchClubQueries}
        header={
          <>
            {group.inviteCode !== null && (
              <InviteCard groupName={group.name} inviteCode={group.inviteCode} />
            )}
            <SegmentedControl
              label={t('groups.detail.sections')}
              options={sections.map((value) => ({ value, label: t(`groups.detail.${value}`) }))}
              value={section}
              onChange={setSection}
            />
          </>
        }
      />
    </Screen>
  );
}
