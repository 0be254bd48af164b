import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LeagueOverview } from '@/components/league/LeagueOverview';
import { LeagueSetup } from '@/components/league/setup/LeagueSetup';
import { QueryScreen } from '@/components/ui';
import { useBoardQuery } from '@/hooks/useBoardQuery';

export default function LeagueScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <QueryScreen query={useBoardQuery(id)} title={t('league.title')}>
      {(board) =>
        board.session.leagueRoundCount === null ? (
          <LeagueSetup board={board} />
        ) : (
          <LeagueOverview board={board} />
        )
      }
    </QueryScreen>
  );
}
