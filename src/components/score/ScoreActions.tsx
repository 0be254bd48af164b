import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button, Row, Text } from '@/components/ui';
import { sizes } from '@/constants/theme';
import { useDisplayedScore, useLastScoreEntry } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { useClubAction } from '@/hooks/useClubMutation';
import type { Game } from '@/store/board/boardReducer';
import { getBoard } from '@/store/board/boardStore';
import { confirmAction } from '@/store/overlays';
import { queueScore, undoUnsentEntry } from '@/store/scoreQueueStore';
import { formatScore, type Score } from '@/utils/scoring';

import { ScoreSheet } from './ScoreSheet';

interface ScoreActionsProps {
  sessionId: string;
  game: Game;
  canScore: boolean;
  namesA: string;
  namesB: string;
}

export function BackToBoardButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('score.result.backToBoard')}
      onPress={() => router.dismissTo(`/session/${sessionId}/board`)}
    />
  );
}

function ResultActions({ sessionId, game, canScore }: ScoreActionsProps) {
  const { t } = useTranslation();
  const { isConnected } = useBoardAccess(sessionId);
  const { runAction, isPending } = useClubAction();
  const lastEntry = useLastScoreEntry(game.id);
  const params = { path: { sessionId, gameId: game.id } };
  const isConfirmed = game.status === 'finished';
  const reopenGame = () =>
    runAction({
      request: (api) =>
        api.POST('/sessions/{sessionId}/games/{gameId}/reopen', {
          params,
          body: { version: game.version },
        }),
    });

  return (
    <>
      {!isConfirmed && !isConnected && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('score.result.pending')}
        </Text>
      )}
      <Row>
        {canScore && (
          <Button
            variant="secondary"

            label={t(isConfirmed ? 'score.result.reopen' : 'score.result.undo')}
            isDisabled={!isConfirmed && lastEntry?.sentVersion !== null}
            isPending={isPending}
            onPress={isConfirmed ? reopenGame : () => undoUnsentEntry(game.id)}
            style={styles.button}
          />
        )}
        <View style={styles.button}>
          <BackToBoardButton sessionId={sessionId} />
        </View>
      </Row>
    </>
  );
}

export function ScoreActions(props: ScoreActionsProps) {
  const { sessionId, game, canScore, namesA, namesB } = props;
  const { t } = useTranslation();
  const score = useDisplayedScore(game);
  const hasRoomForIcons = useWindowDimensions().width >= sizes.narrowWidth;
  const [isTyping, setIsTyping] = useState(false);

  if (game.status === 'finished' || score.isEndPending) return <ResultActions {...props} />;
  if (!canScore) {
    return (
      <Text variant="caption" color="textSecondary" align="center">
        {t('score.readOnly')}
      </Text>
    );
  }

  async function finishEarly() {
    const isConfirmed = await confirmAction({
      title: t('score.finishEarly.title', { score: formatScore(score) }),
      message: t(
        score.scoreA === score.scoreB
          ? 'score.finishEarly.levelMessage'
          : 'score.finishEarly.message',
      ),
      confirmLabel: t('score.finishEarly.confirm'),
      cancelLabel: t('score.finishEarly.cancel'),
    });
    // Points may have been scored while the confirmation was open.
    if (isConfirmed) finishGame((currentScore) => currentScore);
  }

  function finishGame(getFinalScore: (currentScore: Score) => Score) {
    setIsTyping(false);
    queueScore(sessionId, getBoard(sessionId)?.games[game.id] ?? game, 'finish', getFinalScore);
  }

  return (
    <Row>
      <Button
        variant="secondary"
        icon={hasRoomForIcons ? 'keyboard-outline' : undefined}
        label={t('score.type')}
        onPress={() => setIsTyping(true)}
        style={styles.button}
      />
      <Button
        icon={hasRoomForIcons ? 'flag-checkered' : undefined}
        label={t('score.finish')}
        onPress={finishEarly}
        style={styles.button}
      />
      {isTyping && (
        <ScoreSheet
          title={t('score.form.title')}
          labelA={namesA}
          labelB={namesB}
          rules={game}
          submitLabel={t('score.form.submit')}
          onSubmit={(typedScore) => finishGame(() => typedScore)}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
