import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardSlice, EmptyState, GradeBadge, Icon, ListRow, ScreenList } from '@/components/ui';
import { useClubAction } from '@/hooks/useClubMutation';
import type { Player } from '@/services/api/types';
import { showActionSheet } from '@/store/overlays';
import { getPlayerName } from '@/utils/players';

import type { GroupListProps } from './GroupListProps';
import { GuestSheet } from './GuestSheet';

export function GuestList({ group, header, onRefresh }: GroupListProps) {
  const { t } = useTranslation();
  const { runAction } = useClubAction();
  const [editedGuest, setEditedGuest] = useState<Player | null>(null);

  function anonymizeGuest(guest: Player) {
    return runAction({
      confirmation: {
        title: t('groups.guests.anonymizeTitle', { name: getPlayerName(guest) }),
        message: t('groups.guests.anonymizeMessage'),
        confirmLabel: t('groups.guests.anonymize'),
        isDestructive: true,
      },
      request: (api) =>
        api.DELETE('/groups/{groupId}/guests/{userId}', {
          params: { path: { groupId: group.id, userId: guest.id } },
        }),
      successMessage: t('groups.guests.anonymized'),
    });
  }

  function showGuestMenu(guest: Player) {
    showActionSheet({
      title: getPlayerName(guest),
      subtitle: t('common.guest'),
      actions: [
        {
          label: t('groups.guests.edit'),
          icon: 'pencil-outline',
          onPress: () => setEditedGuest(guest),
        },
        {
          label: t('groups.guests.anonymize'),
          description: t('groups.guests.anonymizeHint'),
          icon: 'incognito',
          isDestructive: true,
          onPress: () => anonymizeGuest(guest),
        },
      ],
    });
  }

  return (
    <>
      <ScreenList
        data={group.guests}
        keyExtractor={({ id }) => id}
        onRefresh={onRefresh}
        ListHeaderComponent={header}
        renderItem={({ item: guest, index }) => (
          <CardSlice index={index} rowCount={group.guests.length}>
            <ListRow
              leading={<GradeBadge grade={guest.grade} size={28} />}
              title={getPlayerName(guest)}
              trailing={<Icon name="dots-horizontal" color="textSecondary" />}
              onPress={() => showGuestMenu(guest)}
            />
          </CardSlice>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="account-plus-outline"
            title={t('groups.guests.emptyTitle')}
            message={t('groups.guests.empty')}
          />
        }
      />
      {editedGuest && (
        <GuestSheet groupId={group.id} guest={editedGuest} onClose={() => setEditedGuest(null)} />
      )}
    </>
  );
}
