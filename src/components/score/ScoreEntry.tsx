import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BoardScreenFrame } from '@/components/board/BoardScreenFrame';
import { ConnectionBadge } from '@/components/board/ConnectionStatus';
import { describeFixture, describeSide } from '@/components/board/describeGame';
import { GameTimer } from '@/components/board/GameTimer';
import { EmptyState, ScreenHeader } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBoardValue, useDisplayedScore } from '@/hooks/useBoard';
import { useUserId } from '@/hooks/useMe';
import { playSuccessHaptic, playTapHaptic } from '@/services/haptics';
import type { Game } from '@/store/board/boardReducer';
import { canScoreGame } from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import { queueScore } from '@/store/scoreQueueStore';
import { addPoints, getPoints, type Side } from '@/utils/scoring';
import { joinDetails } from '@/utils/text';

import { BackToBoardButton, ScoreActions } from './ScoreActions';
import { SideNote } from './SideNote';
import { SidePanel } from './SidePanel';

function Scoreboard({ sessionId, game }: { sessionId: string; game: Game }) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const userId = useUserId();
  const score = useDisplayedScore(game);
  const {
    canScore = false,
    namesA = '',
    namesB = '',
    fixture,
  } = useBoardValue(sessionId, (board) => ({
    canScore: canScoreGame(board, game, userId),
    namesA: describeSide(board, game.sideA),
    namesB: describeSide(board, game.sideB),
    fixture: describeFixture(board, game),
  })) ?? {};
  const isOver = game.status === 'finished' || score.isEndPending;
  const rules =
    game.maxPoints === null
      ? t('score.rules', { target: game.targetPoints })
      : t('score.rulesWithCap', { target: game.targetPoints, cap: game.maxPoints });

  useEffect(() => {
    if (isOver) playSuccessHaptic();
  }, [isOver]);

  function changePoints(side: Side, pointCount: number) {
    playTapHaptic();
    // From the store: an acknowledgement may have arrived since the last render.
    const currentGame = getBoard(sessionId)?.games[game.id] ?? game;
    queueScore(sessionId, currentGame, 'score', (currentScore) =>
      addPoints(currentScore, side, pointCount),
    );
  }

  return (
    <BoardScreenFrame
      sessionId={sessionId}
      isScrollable={false}
      header={
        <ScreenHeader
          title={joinDetails(
            game.court !== null && t('board.court', { court: game.court }),
            fixture,
          )}
          subtitle={rules}
          actions={
            <View style={styles.status}>
              {game.startedAt && !isOver ? (
                <GameTimer
                  sessionId={sessionId}
                  startedAt={game.startedAt}
                  variant="caption"
                  color="textSecondary"
                />
              ) : null}
              <ConnectionBadge sessionId={sessionId} />
            </View>
          }
        />
      }
      footer={
        <ScoreActions
          sessionId={sessionId}
          game={game}
          canScore={canScore}
          namesA={namesA}
          namesB={namesB}
        />
      }
    >
      <View style={[styles.panels, width > height && styles.landscape]}>
        {(['A', 'B'] as const).map((side) => (
          <SidePanel
            key={side}
            sessionId={sessionId}
            side={side}
            userIds={side === 'A' ? game.sideA : game.sideB}
            names={side === 'A' ? namesA : namesB}
            points={getPoints(score, side)}
            onChange={
              canScore && !isOver ? (pointCount) => changePoints(side, pointCount) : undefined
            }
            note={<SideNote sessionId={sessionId} game={game} score={score} side={side} />}
          />
        ))}
      </View>
    </BoardScreenFrame>
  );
}

export function ScoreEntry({ sessionId, gameId }: { sessionId: string; gameId: string }) {
  const { t } = useTranslation();
  const game = useBoardValue(sessionId, ({ games }) => games[gameId]);
  if (game?.status === 'onCourt' || game?.status === 'finished')
    return <Scoreboard sessionId={sessionId} game={game} />;
  return (
    <BoardScreenFrame sessionId={sessionId} header={<ScreenHeader title={t('score.title')} />}>
      <EmptyState icon="badminton" title={t('score.gone.title')} message={t('score.gone.message')}>
        <BackToBoardButton sessionId={sessionId} />
      </EmptyState>
    </BoardScreenFrame>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.sm },
  panels: { flex: 1, gap: spacing.sm, padding: spacing.md },
  landscape: { flexDirection: 'row' },
});
