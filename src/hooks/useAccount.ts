import { useMutation, useQuery } from '@tanstack/react-query';

import { i18n } from '@/locales';
import { callApi } from '@/services/api/client';
import { clearAccountStorage } from '@/services/storage';
import { forgetAccount, signOut } from '@/store/auth';
import { feedbackQueueStore } from '@/store/feedbackQueueStore';
import { confirmAction, showToast } from '@/store/overlays';
import { scoreQueueStore } from '@/store/scoreQueueStore';

function describeUnsentWork(): string[] {
  const scoreCount = scoreQueueStore.getValue().length;
  const messageCount = feedbackQueueStore.getValue().length;
  return [
    scoreCount > 0 && i18n.t('settings.signOut.unsentScores', { count: scoreCount }),
    messageCount > 0 && i18n.t('settings.signOut.unsentMessages', { count: messageCount }),
  ].filter((sentence) => sentence !== false);
}

/** Asks first, and names the unsent work that signing out would erase. */
export async function confirmSignOut() {
  const unsentWork = describeUnsentWork();
  const isConfirmed = await confirmAction(
    unsentWork.length > 0
      ? {
          title: i18n.t('settings.signOut.unsentTitle'),
          message: [...unsentWork, i18n.t('settings.signOut.unsentWarning')].join(' '),
          confirmLabel: i18n.t('settings.signOut.unsentConfirm'),
          isDestructive: true,
        }
      : {
          title: i18n.t('settings.signOut.title'),
          message: i18n.t('settings.signOut.message'),
          confirmLabel: i18n.t('settings.signOut.label'),
        },
  );
  if (isConfirmed) await signOut();
}

export function useDeletionPreview() {
  return useQuery({
    queryKey: ['deletionPreview'],
    queryFn: () => callApi((api) => api.GET('/me/deletion-preview')),
    // A successor from an earlier visit may be wrong by now.
    gcTime: 0,
  });
}

export function useDeleteAccount() {
  return useMutation({
    async mutationFn(userId: string) {
      await callApi((api) => api.DELETE('/me'));
      await forgetAccount();
      // A 401 on another request may have signed the user out first, which keeps the queues.
      await clearAccountStorage(userId);
      showToast(i18n.t('settings.deletion.done'));
    },
  });
}
