import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { GroupDetail } from '@/services/api/types';
import { showActionSheet } from '@/store/overlays';
import { isLeaderRole } from '@/utils/roles';

import { useClubAction } from './useClubMutation';

/** Returns the function that opens the group's menu. */
export function useGroupMenu({ id: groupId, name, role }: GroupDetail) {
  const { t } = useTranslation();
  const { runAction } = useClubAction();
  const params = { path: { groupId } };
  const returnToGroups = () => router.dismissTo('/');

  function regenerateInviteCode() {
    return runAction({
      confirmation: {
        title: t('groups.invite.regenerateTitle'),
        message: t('groups.invite.regenerateMessage'),
        confirmLabel: t('groups.invite.regenerateConfirm'),
      },
      request: (api) => api.POST('/groups/{groupId}/invite-code', { params }),
      successMessage: t('groups.invite.regenerated'),
    });
  }

  function leaveGroup() {
    return runAction({
      confirmation: {
        title: t('groups.detail.leaveTitle', { name }),
        message: t('groups.detail.leaveMessage'),
        confirmLabel: t('groups.detail.leave'),
        isDestructive: true,
      },
      request: (api) => api.POST('/groups/{groupId}/leave', { params }),
      successMessage: t('groups.detail.left', { name }),
      onSuccess: returnToGroups,
    });
  }

  function deleteGroup() {
    return runAction({
      confirmation: {
        title: t('groups.detail.deleteTitle', { name }),
        message: t('groups.detail.deleteMessage'),
        confirmLabel: t('groups.detail.delete'),
        isDestructive: true,
      },
      request: (api) => api.DELETE('/groups/{groupId}', { params }),
      successMessage: t('groups.detail.deleted', { name }),
      onSuccess: returnToGroups,
    });
  }

  return function showGroupMenu() {
    const isLeader = isLeaderRole(role);
    const isOwner = role === 'owner';
    showActionSheet({
      title: name,
      actions: [
        isLeader && {
          label: t('groups.form.editTitle'),
          icon: 'pencil-outline',
          onPress: () => router.push(`/group/${groupId}/edit`),
        },
        isLeader && {
          label: t('groups.invite.regenerate'),
          icon: 'refresh',
          onPress: regenerateInviteCode,
        },
        {
          label: t('groups.detail.leave'),
          icon: 'logout',
          isDestructive: true,
          disabledReason: isOwner ? t('errors.codes.OWNER_CANNOT_LEAVE') : null,
          onPress: leaveGroup,
        },
        isOwner && {
          label: t('groups.detail.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteGroup,
        },
      ],
    });
  };
}
