import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  BottomSheet,
  Button,
  EmptyState,
  ErrorBanner,
  IconButton,
  Row,
  ScreenHeader,
  ScreenList,
} from '@/components/ui';
import { spacing } from '@/constants/theme';
import { listGenderModeActions } from '@/hooks/boardMenus/menuActions';
import { useBoardValue } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { callApi } from '@/services/api/client';
import type { paths } from '@/services/api/generated';
import { listQueuedGames } from '@/store/board/boardSelectors';
import { getBoard } from '@/store/board/boardStore';
import { showSelectionReport } from '@/store/board/boardWrites';
import { showActionSheet, showErrorToast } from '@/store/overlays';

import { BoardScreenFrame } from '../BoardScreenFrame';
import { EMPTY_LINE_UP, LineUpPicker, useIsLineUpComplete } from '../LineUpPicker';
import { QueuedGameCard } from './QueuedGameCard';

type GameRequest =
  paths['/sessions/{sessionId}/queued-games']['post']['requestBody']['content']['application/json'];

function usePrepareGame(sessionId: string) {
  return useMutation({
    mutationFn: (body: GameRequest) =>
      callApi((api) =>
        api.POST('/sessions/{sessionId}/queued-games', { params: { path: { sessionId } }, body }),
      ),
    onSuccess: (report) => showSelectionReport(sessionId, report),
  });
}

function PickPlayersSheet({ sessionId, onClose }: { sessionId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const [lineUp, setLineUp] = useState(EMPTY_LINE_UP);
  const isComplete = useIsLineUpComplete(sessionId, lineUp);
  const prepareGame = usePrepareGame(sessionId);
  return (
    <BottomSheet
      title={t('board.upNext.pick')}
      subtitle={t('board.lineUp.hint')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={prepareGame.error} />
          <Button
            label={t('board.upNext.add')}
            isDisabled={!isComplete}
            isPending={prepareGame.isPending}
            onPress={() =>
              prepareGame.mutate({ mode: 'lineUp', ...lineUp }, { onSuccess: onClose })
            }
          />
        </>
      }
    >
      <LineUpPicker sessionId={sessionId} value={lineUp} onChange={setLineUp} />
    </BottomSheet>
  );
}

export function UpNextList({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation();
  const { isLeader } = useBoardAccess(sessionId);
  const games = useBoardValue(sessionId, listQueuedGames) ?? [];
  const canEdit =
    useBoardValue(sessionId, ({ session }) => session.status !== 'closed') && isLeader;
  const [isPicking, setIsPicking] = useState(false);
  const prepareGame = usePrepareGame(sessionId);
  const suggestGame = (request: GameRequest) =>
    prepareGame.mutate(request, { onError: showErrorToast });

  function showGenderModes() {
    const board = getBoard(sessionId);
    if (board)
      showActionSheet({
        title: t('board.upNext.suggest'),
        actions: listGenderModeActions(board, (genderMode) =>
          suggestGame({ mode: 'auto', genderMode }),
        ),
      });
  }

  return (
    <BoardScreenFrame
      sessionId={sessionId}
      isScrollable={false}
      header={
        <ScreenHeader
          title={t('board.upNext.title')}
          subtitle={t('board.upNext.subtitle')}
          actions={
            canEdit && (
              <IconButton
                icon="dots-vertical"
                label={t('common.moreOptions')}
                onPress={showGenderModes}
              />
            )
          }
        />
      }
      footer={
        canEdit && (
          <Row>
            <Button
              variant="secondary"
              label={t('board.upNext.pick')}
              onPress={() => setIsPicking(true)}
              style={styles.button}
            />
            <Button
              label={t('board.upNext.suggest')}
              isPending={prepareGame.isPending}
              onPress={() => suggestGame({ mode: 'auto' })}
              style={styles.button}
            />
          </Row>
        )
      }
    >
      <ScreenList
        data={games}
        initialNumToRender={6}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={styles.row}>
            <QueuedGameCard sessionId={sessionId} game={item} index={index} />
          </View>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="playlist-play"
            title={t('board.upNext.emptyTitle')}
            message={t(canEdit ? 'board.upNext.emptyLeader' : 'board.upNext.emptyMember')}
          />
        }
      />
      {isPicking && <PickPlayersSheet sessionId={sessionId} onClose={() => setIsPicking(false)} />}
    </BoardScreenFrame>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 }, row: { paddingBottom: spacing.sm } });
