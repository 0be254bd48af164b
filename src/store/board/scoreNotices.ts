import { i18n } from '@/locales';
import { getErrorMessage } from '@/services/api/errors';
import { formatScore } from '@/utils/scoring';

import { showDialog } from '../overlays';
import type { DiscardedScore } from './scoreSender';

function describeCause({ game, error }: DiscardedScore): string {
  if (error) return getErrorMessage(error);
  return game?.status === 'finished'
    ? i18n.t('score.discarded.finished', { score: formatScore(game) })
    : i18n.t('score.discarded.cancelled');
}

export function showDiscardedScore(discardedScore: DiscardedScore) {
  void showDialog({
    title: i18n.t('score.discarded.title', { score: formatScore(discardedScore.phoneScore) }),
    message: describeCause(discardedScore),
    choices: [{ value: 'acknowledge', label: i18n.t('score.discarded.acknowledge') }],
    cancelLabel: null,
  });
}
