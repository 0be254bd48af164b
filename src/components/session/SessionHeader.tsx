import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { shareText } from '@/components/shared/shareText';
import { IconButton, ScreenHeader } from '@/components/ui';
import { useSessionActions } from '@/hooks/useSessionActions';
import type { SessionDetail } from '@/services/api/types';
import { showActionSheet } from '@/store/overlays';
import { formatLongDate } from '@/utils/dates';
import { isLeaderRole } from '@/utils/roles';

import { buildSessionMessage, isSessionOpen } from './describeSession';

export function SessionHeader({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { cancelSession, deleteDraft } = useSessionActions(session);
  const { id, status } = session;
  const title = formatLongDate(session.startsAt);
  const isOpen = isSessionOpen(session);

  function showMenu() {
    showActionSheet({
      title,
      subtitle: session.groupName,
      actions: [
        {
          label: t('sessions.edit'),
          icon: 'pencil-outline',
          onPress: () => router.push(`/session/${id}/edit`),
        },
        status === 'published' && {
          label: t('sessions.cancel'),
          icon: 'calendar-remove-outline',
          isDestructive: true,
          onPress: cancelSession,
        },
        status === 'draft' && {
          label: t('sessions.deleteDraft'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: deleteDraft,
        },
      ],
    });
  }

  return (
    <ScreenHeader
      title={title}
      subtitle={session.groupName}
      actions={
        <>
          {isOpen && (
            <IconButton
              icon="share-variant-outline"
              label={t('common.share')}
              onPress={() => shareText(buildSessionMessage(session))}
            />
          )}
          {isLeaderRole(session.role) && status !== 'closed' && (
            <IconButton icon="dots-vertical" label={t('common.moreOptions')} onPress={showMenu} />
          )}
        </>
      }
    />
  );
}
