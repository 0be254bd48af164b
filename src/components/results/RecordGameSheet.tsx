import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EMPTY_LINE_UP, LineUpPicker, useIsLineUpComplete } from '@/components/board/LineUpPicker';
import { ScoreForm } from '@/components/score/ScoreSheet';
import { BottomSheet, Button } from '@/components/ui';
import { useBoardValue } from '@/hooks/useBoard';
import { useClubMutation } from '@/hooks/useClubMutation';
import { confirmDiscard } from '@/hooks/useDiscardGuard';
import type { Session } from '@/services/api/types';
import { getPlayerIds } from '@/store/board/boardSelectors';
import { showToast } from '@/store/overlays';
import type { Score } from '@/utils/scoring';

import { createRoster, describeSide } from './roster';

/** Adds the result of a game that was never on the board: first its players, then its score. */
export function RecordGameSheet({ session, onClose }: { session: Session; onClose: () => void }) {
  const { t } = useTranslation();
  const [lineUp, setLineUp] = useState(EMPTY_LINE_UP);
  const [step, setStep] = useState<'players' | 'score'>('players');
  const [hasOpenedScore, setHasOpenedScore] = useState(false);
  const isComplete = useIsLineUpComplete(session.id, lineUp);
  const roster = createRoster(
    useBoardValue(session.id, ({ players }) => Object.values(players)) ?? [],
  );
  const recordGame = useClubMutation(
    (api, score: Score) =>
      api.POST('/sessions/{sessionId}/results', {
        params: { path: { sessionId: session.id } },
        body: { ...lineUp, ...score },
      }),
    () => {
      showToast(t('results.record.done'));
      onClose();
    },
  );

  function openScore() {
    setStep('score');
    setHasOpenedScore(true);
  }

  async function closeUnlessEditing() {
    if (getPlayerIds(lineUp).length === 0 || (await confirmDiscard())) onClose();
  }

  return (
    <BottomSheet
      title={t('results.record.label')}
      subtitle={t(`results.record.hints.${step}`)}
      onClose={closeUnlessEditing}
      footer={
        step === 'players' && (
          <Button
            label={t('results.record.next')}
            disabledReason={isComplete ? null : t('results.record.incomplete')}
            onPress={openScore}
          />
        )
      }
    >
      {step === 'players' && (
        <LineUpPicker
          includesLeftPlayers
          sessionId={session.id}
          value={lineUp}
          onChange={setLineUp}
        />
      )}
      {/* Hidden rather than unmounted while the players change, so that a typed score stays. */}
      {hasOpenedScore && (
        <View style={step === 'players' && styles.hidden}>
          <ScoreForm
            labelA={describeSide(roster, lineUp.sideA)}
            labelB={describeSide(roster, lineUp.sideB)}
            rules={session}
            submitLabel={t('score.form.submit')}
            isPending={recordGame.isPending}
            error={recordGame.error}
            onSubmit={recordGame.mutate}
          />
          <Button
            variant="text"
            size="small"
            label={t('results.record.changePlayers')}
            onPress={() => setStep('players')}
          />
        </View>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
