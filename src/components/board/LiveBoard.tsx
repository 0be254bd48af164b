import { useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DragArea } from '@/components/drag/DragArea';
import { DragScrollView } from '@/components/drag/DragScrollView';
import { sizes, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { useUserId } from '@/hooks/useMe';
import type { Board } from '@/store/board/boardReducer';
import { findActiveGameOfPlayer, isLeader } from '@/store/board/boardSelectors';
import { releaseTag } from '@/store/board/heldTag';

import { BoardHeader } from './BoardHeader';
import { BoardNotice } from './BoardNotice';
import { BoardScreenFrame } from './BoardScreenFrame';
import { CourtCard } from './court/CourtCard';
import { PlayerStatusCard } from './PlayerStatusCard';
import { QueuePanel, SIDE_PANE_WIDTH } from './queue/QueuePanel';
import { UpNextPreview } from './upNext/UpNextPreview';

const MIN_COURT_WIDTH = 350;

/** A member's own court comes first. A leader's courts never change order. */
function listCourts(board: Board, userId: string | undefined): number[] {
  const ownCourt = isLeader(board) ? undefined : findActiveGameOfPlayer(board, userId)?.court;
  const { courts } = board.session;
  return ownCourt ? [ownCourt, ...courts.filter((court) => court !== ownCourt)] : courts;
}

export function LiveBoard({ sessionId }: { sessionId: string }) {
  const { width } = useWindowDimensions();
  const userId = useUserId();
  const { isLive, isLeader: hasLeaderRole, isConnected } = useBoardAccess(sessionId);
  const courts = useBoardValue(sessionId, (board) => listCourts(board, userId)) ?? [];
  const isClosed = useBoardValue(sessionId, ({ session }) => session.status === 'closed');
  const isTwoPane = width >= sizes.tabletMinWidth;
  const columnCount = Math.max(
    1,
    Math.floor((isTwoPane ? width - SIDE_PANE_WIDTH : width) / MIN_COURT_WIDTH),
  );
  const statusCard = isLive && userId !== undefined && (
    <PlayerStatusCard sessionId={sessionId} userId={userId} />
  );

  useEffect(() => releaseTag, [isConnected, isLive]);

  return (
    <BoardScreenFrame
      sessionId={sessionId}
      header={<BoardHeader sessionId={sessionId} hasShortcuts={isTwoPane} />}
      isScrollable={false}
    >
      <DragArea>
        <View style={[styles.layout, isTwoPane && styles.twoPaneLayout]}>
          <DragScrollView contentContainerStyle={[styles.content, isTwoPane && styles.wideContent]}>
            <BoardNotice sessionId={sessionId} />
            {!hasLeaderRole && statusCard}
            <View style={styles.grid}>
              {courts.map((court) => (
                <View key={court} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                  <CourtCard sessionId={sessionId} court={court} />
                </View>
              ))}
            </View>
            {hasLeaderRole && statusCard}
            <UpNextPreview sessionId={sessionId} />
          </DragScrollView>
          {!isClosed && <QueuePanel sessionId={sessionId} isSidePane={isTwoPane} />}
        </View>
      </DragArea>
    </BoardScreenFrame>
  );
}

const styles = StyleSheet.create({
  layout: { flex: 1 },
  twoPaneLayout: { flexDirection: 'row' },
  content: { gap: spacing.sm, padding: spacing.sm, paddingHorizontal: 10 },
  wideContent: { gap: spacing.md, padding: spacing.lg, paddingHorizontal: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
});
