import { useTranslation } from 'react-i18next';

import { PlayerRoster } from '@/components/session/PlayerRoster';
import { SessionWithGroup } from '@/components/session/SessionWithGroup';

export default function AddPlayersScreen() {
  const { t } = useTranslation();
  return (
    <SessionWithGroup title={t('sessions.players.title')}>
      {(session, group) => <PlayerRoster session={session} group={group} />}
    </SessionWithGroup>
  );
}
