import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BoardGate } from '@/components/board/BoardScreenFrame';
import { LeagueOverview } from '@/components/league/LeagueOverview';
import { LeagueSetup } from '@/components/league/setup/LeagueSetup';
import { useBoardValue } from '@/hooks/useBoard';

export default function LeagueScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const board = useBoardValue(id, (value) => value);
  const Content = board?.session.leagueRoundCount === null ? LeagueSetup : LeagueOverview;
  return (
    <BoardGate sessionId={id} title={t('league.title')}>
      {board && <Content board={board} />}
    </BoardGate>
  );
}
