import { useTranslation } from 'react-i18next';

import type { GroupDetail, Member } from '@/services/api/types';
import { showActionSheet } from '@/store/overlays';
import { getPlayerName } from '@/utils/players';

import { useClubAction } from './useClubMutation';

/** Returns the function that opens the menu of a member whom the user can manage. */
export function useMemberMenu({ id: groupId, role }: GroupDetail) {
  const { t } = useTranslation();
  const { runAction } = useClubAction();

  return function showMemberMenu(member: Member) {
    const name = getPlayerName(member);
    const params = { path: { groupId, userId: member.id } };

    function changeRole(nextRole: 'coleader' | 'member', successMessage: string) {
      return runAction({
        request: (api) =>
          api.PUT('/groups/{groupId}/members/{userId}/role', { params, body: { role: nextRole } }),
        successMessage,
      });
    }

    function transferOwnership() {
      return runAction({
        confirmation: {
          title: t('groups.members.transferTitle', { name }),
          message: t('groups.members.transferMessage', { name }),
          confirmLabel: t('groups.members.transfer'),
        },
        request: (api) =>
          api.PUT('/groups/{groupId}/owner', {
            params: { path: { groupId } },
            body: { userId: member.id },
          }),
        successMessage: t('groups.members.transferred', { name }),
      });
    }

    function removeMember() {
      return runAction({
        confirmation: {
          title: t('groups.members.removeTitle', { name }),
          message: t('groups.members.removeMessage'),
          confirmLabel: t('groups.members.remove'),
          isDestructive: true,
        },
        request: (api) => api.DELETE('/groups/{groupId}/members/{userId}', { params }),
        successMessage: t('groups.members.removed', { name }),
      });
    }

    showActionSheet({
      title: name,
      subtitle: t(`groups.roles.${member.role}`),
      actions: [
        member.role === 'member' && {
          label: t('groups.members.promote'),
          description: t('groups.members.promoteHint'),
          icon: 'shield-account-outline',
          onPress: () => changeRole('coleader', t('groups.members.promoted', { name })),
        },
        member.role === 'coleader' && {
          label: t('groups.members.demote'),
          icon: 'account-outline',
          onPress: () => changeRole('member', t('groups.members.demoted', { name })),
        },
        role === 'owner' && {
          label: t('groups.members.transfer'),
          icon: 'swap-horizontal',
          onPress: transferOwnership,
        },
        {
          label: t('groups.members.remove'),
          icon: 'account-remove-outline',
          isDestructive: true,
          onPress: removeMember,
        },
      ],
    });
  };
}
