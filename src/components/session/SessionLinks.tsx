import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import type { SessionDetail } from '@/services/api/types';
import { isLeaderRole } from '@/utils/roles';

import { isSessionOpen } from './describeSession';

/** The screens under a session that apply to its status and the user's role. */
export function SessionLinks({ session }: { session: SessionDetail }) {
  const { t } = useTranslation();
  const { id } = session;
  const canManage = isLeaderRole(session.role) && isSessionOpen(session);
  const hasLeague = session.leagueRoundCount !== null && !session.isCancelled;
  const canSetUpLeague = canManage && session.format !== 'single' && !hasLeague;
  const openLeague = () => router.push(`/session/${id}/league`);

  if (!canManage && !hasLeague) return null;
  return (
    <ListCard>
      {canSetUpLeague && (
        <ListRow
          icon="tournament"
          title={t('sessions.leagueSetup')}
          subtitle={t('sessions.leagueSetupHint')}
          onPress={openLeague}
        />
      )}
      {hasLeague && (
        <ListRow
          icon="tournament"
          title={t('sessions.league')}
          subtitle={t('sessions.leagueHint')}
          onPress={openLeague}
        />
      )}
      {canManage && (
        <ListRow
          icon="account-plus-outline"
          title={t('sessions.players.manage')}
          onPress={() => router.push(`/session/${id}/add-players`)}
        />
      )}
    </ListCard>
  );
}
