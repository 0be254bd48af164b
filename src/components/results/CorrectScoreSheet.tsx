import { useTranslation } from 'react-i18next';

import { ScoreSheet } from '@/components/score/ScoreSheet';
import { useClubMutation } from '@/hooks/useClubMutation';
import type { GameResult } from '@/services/api/types';
import { showToast } from '@/store/overlays';
import type { Score } from '@/utils/scoring';

import { describeSide, type Roster } from './roster';

interface CorrectScoreSheetProps {
  sessionId: string;
  game: GameResult;
  roster: Roster;
  onClose: () => void;
}

export function CorrectScoreSheet({ sessionId, game, roster, onClose }: CorrectScoreSheetProps) {
  const { t } = useTranslation();
  const correctScore = useClubMutation(
    (api, score: Score) =>
      api.PUT('/sessions/{sessionId}/games/{gameId}/score', {
        params: { path: { sessionId, gameId: game.id } },
        body: { ...score, version: game.version },
      }),
    () => {
      showToast(t('results.correct.done'));
      onClose();
    },
  );

  return (
    <ScoreSheet
      title={t('results.correct.label')}
      labelA={describeSide(roster, game.sideA)}
      labelB={describeSide(roster, game.sideB)}
      rules={game}
      initialScore={game}
      submitLabel={t('results.correct.submit')}
      isPending={correctScore.isPending}
      error={correctScore.error}
      onSubmit={correctScore.mutate}
      onClose={onClose}
    />
  );
}
