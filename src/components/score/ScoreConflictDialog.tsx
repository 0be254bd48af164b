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
  // With equal scores, the phone has finished a game that the board still has on court.
  const texts = boardScore === phoneScore ? 'score.finishConflict' : 'score.conflict';
  const choices = [
    { value: 'board', label: t(`${texts}.keepBoard`, { score: boardScore }) },
    { value: 'phone', label: t(`${texts}.keepPhone`, { score: phoneScore }) },
  ] as const;
  return (
    <DialogCard
      title={joinDetails(
        typeof court === 'number' && t('board.court', { court }),
        t(`${texts}.title`),
      )}
      message={t(`${texts}.message`, { boardScore, phoneScore })}
      choices={[...choices]}
      cancelLabel={null}
      close={(choiceIndex) => {
        const choice = choiceIndex === null ? undefined : choices[choiceIndex];
        if (choice) resolveScoreConflict(conflict, choice.value);
      }}
    />
  );
}
