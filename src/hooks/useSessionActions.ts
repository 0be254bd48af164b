import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { SessionDetail } from '@/services/api/types';
import { showDialog, type DialogChoice } from '@/store/overlays';

import { useClubAction } from './useClubMutation';

/** A leader's changes to a session's status, with their confirmations. */
export function useSessionActions(session: SessionDetail) {
  const { t } = useTranslation();
  const { runAction, isPending } = useClubAction();
  const params = { path: { sessionId: session.id } };

  function publishSession() {
    return runAction({
      request: (api) => api.POST('/sessions/{sessionId}/publish', { params }),
      successMessage: t('sessions.published'),
    });
  }

  function startSession() {
    return runAction({
      confirmation: {
        title: t('sessions.startTitle'),
        message: t('sessions.startMessage'),
        confirmLabel: t('sessions.startConfirm'),
      },
      request: (api) => api.POST('/sessions/{sessionId}/start', { params }),
      onSuccess: () => router.push(`/session/${session.id}/board`),
    });
  }

  async function cancelSession() {
    const choices: DialogChoice<'once' | 'series'>[] = session.isRepeatedWeekly
      ? [
          { value: 'once', label: t('sessions.cancelOnce'), variant: 'danger' },
          { value: 'series', label: t('sessions.cancelSeries'), variant: 'dangerOutline' },
        ]
      : [{ value: 'once', label: t('sessions.cancel'), variant: 'danger' }];
    const choice = await showDialog({
      title: t('sessions.cancelTitle'),
      message: t('sessions.cancelMessage'),
      cancelLabel: t('sessions.keep'),
      choices,
    });
    if (!choice) return;
    await runAction({
      request: (api) =>
        api.POST('/sessions/{sessionId}/cancel', {
          params,
          body: { stopsRepeating: choice === 'series' },
        }),
      successMessage: t('sessions.cancelled'),
    });
  }

  function deleteDraft() {
    return runAction({
      confirmation: {
        title: t('sessions.deleteDraftTitle'),
        confirmLabel: t('sessions.deleteDraft'),
        isDestructive: true,
      },
      request: (api) => api.DELETE('/sessions/{sessionId}', { params }),
      successMessage: t('sessions.draftDeleted'),
      onSuccess: () => router.dismissTo(`/group/${session.groupId}`),
    });
  }

  return { isPending, publishSession, startSession, cancelSession, deleteDraft };
}
