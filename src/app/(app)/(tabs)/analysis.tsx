import { useTranslation } from 'react-i18next';

import { AnalysisReport } from '@/components/analysis/AnalysisReport';
import { AnalysisSkeleton } from '@/components/analysis/AnalysisSkeleton';
import { NoGames } from '@/components/analysis/NoGames';
import { QueryState, Screen, TabHeader } from '@/components/ui';
import { refreshAnalysis, useAnalysis } from '@/hooks/useAnalysis';

export default function AnalysisScreen() {
  const { t } = useTranslation();
  const query = useAnalysis();

  function getEyebrow() {
    if (!query.data?.gameCount) return t('analysis.eyebrow');
    const { isLimited, gameCount: count, totalGameCount: total } = query.data;
    return isLimited
      ? t('analysis.limitedCount', { count, total })
      : t('analysis.gameCount', { count });
  }

  return (
    <Screen
      header={<TabHeader eyebrow={getEyebrow()} title={t('common.tabs.analysis')} />}
      onRefresh={refreshAnalysis}
    >
      <QueryState query={query} skeleton={<AnalysisSkeleton />}>
        {(analysis) =>
          analysis.gameCount > 0 ? <AnalysisReport analysis={analysis} /> : <NoGames />
        }
      </QueryState>
    </Screen>
  );
}
