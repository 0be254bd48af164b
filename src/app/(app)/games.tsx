import { useTranslation } from 'react-i18next';

import { NoGames } from '@/components/analysis/NoGames';
import { PlayedGameRow } from '@/components/analysis/PlayedGameRow';
import { UpgradePrompt } from '@/components/analysis/UpgradePrompt';
import { PagedList, Screen, ScreenHeader } from '@/components/ui';
import { useAnalysis, usePlayedGames } from '@/hooks/useAnalysis';

export default function GamesScreen() {
  const { t } = useTranslation();
  const analysis = useAnalysis().data;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('analysis.games.title')}
          subtitle={analysis && t('analysis.gameCount', { count: analysis.gameCount })}
        />
      }
    >
      <PagedList
        query={usePlayedGames()}
        renderRow={(game) => <PlayedGameRow game={game} />}
        emptyState={<NoGames />}
        footer={analysis?.isLimited && <UpgradePrompt totalGameCount={analysis.totalGameCount} />}
      />
    </Screen>
  );
}
