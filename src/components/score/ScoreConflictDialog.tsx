import { useTranslation } from 'react-i18next';

import { DialogCard } from '@/components/shared/DialogHost';
import { useBoardStore } from '@/store/board/boardStore';
import { resolveScoreConflict, useScoreConflict } from '@/store/scoreQueueStore';
import { formatScore } from '@/utils/scoring';
import { joinDetails } from '@/utils/text';

/** Follows the board while it is open, and closes only on a choice or when the conflict ends. */
export function ScoreConflictDialog() {
  const { t } = useTranslation();
  const conflict = useScoreConflict((state) => state.conflict);
  const court = useBoardStore(
    ({ boards }) => conflict && boards[conflict.sessionId]?.games[conflict.gameId]?.court,
  );
  if (!conflict) return null;

  const boardScore = formatScore(conflict.boardScore);
  const phoneScore = formatScore(conflict.phoneScore);
  const choices = [
    { value: 'board', label: t('score.conflict.keepBoard', { score: boardScore }) },
    { value: 'phone', label: t('score.conflict.keepPhone', { score: phoneScore }) },
  ] as const;
  return (
    <DialogCard
      title={joinDetails(
        typeof court === 'number' && t('board.court', { court }),
        t('score.conflict.title'),
      )}
      message={t('score.conflict.message', { boardScore, phoneScore })}
      choices={[...choices]}
      cancelLabel={null}
      close={(choiceIndex) => {
        const choice = choiceIndex === null ? undefined : choices[choiceIndex];
        if (choice) resolveScoreConflict(conflict, choice.value);
      }}
    />
  );
}
