import { useRef, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { DragClipContext } from '@/components/drag/dragContext';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { listRestingUserIds } from '@/store/board/boardSelectors';
import { useHeldTag } from '@/store/board/heldTag';

import { TAG_GAP, useTagHeight } from '../PlayerTag';
import { QueueTag } from './QueueTag';

const COLUMN_COUNT = 2;
const NO_USER_IDS: string[] = [];

export type QueueRow =
  | { type: 'waiting' | 'resting'; userIds: string[]; firstIndex: number }
  | { type: 'nobodyWaiting' | 'restingHeader' };

function buildRows(type: 'waiting' | 'resting', userIds: string[]): QueueRow[] {
  return Array.from({ length: Math.ceil(userIds.length / COLUMN_COUNT) }, (_, rowIndex) => {
    const firstIndex = rowIndex * COLUMN_COUNT;
    return { type, firstIndex, userIds: userIds.slice(firstIndex, firstIndex + COLUMN_COUNT) };
  });
}

/** Keeps returning the same list during a drag, so that no tag moves under the finger. */
function useListFrozenWhileDragging(userIds: string[]): string[] {
  const isDragging = useHeldTag((held) => held.isDragging);
  const [shownUserIds, setShownUserIds] = useState(userIds);
  if (!isDragging && shownUserIds !== userIds) setShownUserIds(userIds);
  return shownUserIds;
}

export function useQueueRowHeight(): number {
  return useTagHeight() + TAG_GAP;
}

interface QueueListProps {
  sessionId: string;
  showsWait: boolean;
  ref?: Ref<FlatList<QueueRow>>;
}

/** The waiting players in the server's order, then the resting ones. */
export function QueueList({ sessionId, showsWait, ref }: QueueListProps) {
  const { t } = useTranslation();
  const rowHeight = useQueueRowHeight();
  const frameRef = useRef<View>(null);
  const waitingUserIds = useListFrozenWhileDragging(
    useBoardValue(sessionId, ({ queue }) => queue.waitingUserIds) ?? NO_USER_IDS,
  );
  const restingUserIds = useListFrozenWhileDragging(
    useBoardValue(sessionId, listRestingUserIds) ?? NO_USER_IDS,
  );
  const rows: QueueRow[] = [
    ...(waitingUserIds.length > 0
      ? buildRows('waiting', waitingUserIds)
      : [{ type: 'nobodyWaiting' } as const]),
    ...(restingUserIds.length > 0 ? [{ type: 'restingHeader' } as const] : []),
    ...buildRows('resting', restingUserIds),
  ];

  function renderRow(row: QueueRow) {
    if ('userIds' in row) {
      return (
        <View style={[styles.row, { height: rowHeight }]}>
          {row.userIds.map((userId, columnIndex) => (
            <QueueTag
              key={userId}
              sessionId={sessionId}
              userId={userId}
              showsWait={showsWait}
              position={row.type === 'waiting' ? row.firstIndex + columnIndex + 1 : null}
            />
          ))}
          {row.userIds.length < COLUMN_COUNT && <View style={styles.fill} />}
        </View>
      );
    }
    return (
      <View style={[styles.row, styles.textRow, { height: rowHeight }]}>
        {row.type === 'restingHeader' ? (
          <Text variant="label" color="textMuted">
            {t('board.queue.restingCount', { count: restingUserIds.length })}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.2}>
            {t('board.queue.nobodyWaiting')}
          </Text>
        )}
      </View>
    );
  }

  return (
    <View ref={frameRef} collapsable={false} style={styles.fill}>
      <DragClipContext value={frameRef}>
        <FlatList
          ref={ref}
          tabIndex={0}
          data={rows}
          keyExtractor={(row) => ('firstIndex' in row ? `${row.type}-${row.firstIndex}` : row.type)}
          getItemLayout={(_rows, index) => ({
            index,
            length: rowHeight,
            offset: rowHeight * index,
          })}
          initialNumToRender={8}
          // Lifting a tag collapses the panel. Unmounting or detaching its row would end the drag.
          windowSize={15}
          removeClippedSubviews={false}
          renderItem={({ item }) => renderRow(item)}
        />
      </DragClipContext>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  textRow: { paddingLeft: spacing.lg },
});
