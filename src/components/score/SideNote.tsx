import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui';
import { callApi } from '@/services/api/client';
import { queryKeys } from '@/services/queryKeys';
import type { Game } from '@/store/board/boardReducer';
import type { DisplayedScore } from '@/store/board/scoreQueue';
import { getPoints, isGamePoint, type Side } from '@/utils/scoring';
import { joinDetails } from '@/utils/text';

function RatingChange({ sessionId, game, side }: { sessionId: string; game: Game; side: Side }) {
  const { t } = useTranslation();
  const { data: ratingDeltaA } = useQuery({
    queryKey: [...queryKeys.session(sessionId), 'ratingDelta', game.id, game.version],
    async queryFn() {
      const { games } = await callApi((api) =>
        api.GET('/sessions/{sessionId}/results', { params: { path: { sessionId } } }),
      );
      return games.find(({ id }) => id === game.id)?.ratingDeltaA ?? null;
    },
  });
  if (!ratingDeltaA) return null;
  const change = Math.round(Math.abs(ratingDeltaA));
  const isGain = ratingDeltaA > 0 === (side === 'A');
  return (
    <Badge
      tone="onCourt"
      label={t('score.result.rating', { change: `${isGain ? '+' : '−'}${change}` })}
    />
  );
}

interface SideNoteProps {
  sessionId: string;
  game: Game;
  score: DisplayedScore;
  side: Side;
}

/** Game point and serve during the game; the winner and rating change after it. */
export function SideNote({ sessionId, game, score, side }: SideNoteProps) {
  const { t } = useTranslation();
  const points = getPoints(score, side);
  const otherPoints = getPoints(score, side === 'A' ? 'B' : 'A');

  if (game.status === 'finished' || score.isEndPending) {
    return (
      <>
        {points > otherPoints && (
          <Badge tone="success" icon="trophy" label={t('score.result.winner')} />
        )}
        {points === otherPoints && <Badge tone="onCourt" label={t('score.result.level')} />}
        {game.status === 'finished' && (
          <RatingChange sessionId={sessionId} game={game} side={side} />
        )}
      </>
    );
  }

  const isServing = score.servingSide === side;
  // The side that won the rally serves: from the right on an even score, from the left on an odd one.
  const label = joinDetails(
    isGamePoint(score, game, side) && t('score.gamePoint'),
    isServing && t(points % 2 === 0 ? 'score.serve.right' : 'score.serve.left'),
  );
  return label ? (
    <Badge tone="onCourt" icon={isServing ? 'badminton' : undefined} label={label} />
  ) : null;
}
