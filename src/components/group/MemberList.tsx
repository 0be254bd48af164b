import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Badge,
  Button,
  CardSlice,
  EmptyState,
  GradeBadge,
  Icon,
  ListCard,
  ListRow,
  ScreenList,
  SearchField,
  SectionHeader,
} from '@/components/ui';
import { useClubAction } from '@/hooks/useClubMutation';
import { useUserId } from '@/hooks/useMe';
import { useMemberMenu } from '@/hooks/useMemberMenu';
import type { Player } from '@/services/api/types';
import { formatMonthWithYear } from '@/utils/dates';
import { filterPlayersByName, getPlayerName } from '@/utils/players';
import { canManageRole, isLeaderRole } from '@/utils/roles';

import type { GroupListProps } from './GroupListProps';

const MIN_SEARCHABLE_COUNT = 12;

export function MemberList({ group, header, onRefresh }: GroupListProps) {
  const { t } = useTranslation();
  const userId = useUserId();
  const showMemberMenu = useMemberMenu(group);
  const [searchText, setSearchText] = useState('');
  const members = filterPlayersByName(group.members, searchText);
  const removedMembers = filterPlayersByName(group.removedMembers, searchText);

  return (
    <ScreenList
      data={members}
      keyExtractor={({ id }) => id}
      onRefresh={onRefresh}
      ListHeaderComponent={
        <>
          {header}
          {(group.members.length >= MIN_SEARCHABLE_COUNT || searchText !== '') && (
            <SearchField
              label={t('groups.members.search')}
              value={searchText}
              onChangeText={setSearchText}
            />
          )}
        </>
      }
      renderItem={({ item: member, index }) => {
        const isManageable = canManageRole(group.role, member.role);
        return (
          <CardSlice index={index} rowCount={members.length}>
            <ListRow
              leading={<GradeBadge grade={member.grade} size={28} />}
              title={getPlayerName(member, userId)}
              badge={
                isLeaderRole(member.role) && (
                  <Badge tone="primary" label={t(`groups.roles.${member.role}`)} />
                )
              }
              subtitle={t('groups.members.since', { month: formatMonthWithYear(member.joinedAt) })}
              trailing={isManageable && <Icon name="dots-horizontal" color="textSecondary" />}
              onPress={isManageable ? () => showMemberMenu(member) : undefined}
            />
          </CardSlice>
        );
      }}
      ListEmptyComponent={
        removedMembers.length === 0 ? (
          <EmptyState icon="magnify" message={t('groups.members.noMatch')} />
        ) : null
      }
      ListFooterComponent={
        removedMembers.length > 0 ? (
          <>
            <SectionHeader title={t('groups.members.removedSection')} />
            <ListCard>
              {removedMembers.map((player) => (
                <RemovedMemberRow key={player.id} groupId={group.id} player={player} />
              ))}
            </ListCard>
          </>
        ) : null
      }
    />
  );
}

function RemovedMemberRow({ groupId, player }: { groupId: string; player: Player }) {
  const { t } = useTranslation();
  const { runAction, isPending } = useClubAction();
  const name = getPlayerName(player);

  function restoreMember() {
    return runAction({
      request: (api) =>
        api.POST('/groups/{groupId}/members/{userId}/restore', {
          params: { path: { groupId, userId: player.id } },
        }),
      successMessage: t('groups.members.restored', { name }),
    });
  }

  return (
    <ListRow
      leading={<GradeBadge grade={player.grade} size={28} />}
      title={name}
      trailing={
        <Button
          variant="text"
          size="small"
          label={t('groups.members.restore')}
          accessibilityLabel={t('groups.members.restoreName', { name })}
          isPending={isPending}
          onPress={restoreMember}
        />
      }
    />
  );
}
