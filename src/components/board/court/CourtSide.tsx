import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pulse } from '@/components/ui';
import { useBoardValue } from '@/hooks/useBoard';
import { useBoardAccess } from '@/hooks/useBoardAccess';
import { getPlayersPerSide } from '@/store/board/boardSelectors';
import { showToast } from '@/store/overlays';
import type { Side } from '@/utils/scoring';

import { BoardTag } from '../BoardTag';
import { EmptySlot } from '../EmptySlot';
import { TAG_GAP } from '../PlayerTag';

interface CourtSideProps {
  sessionId: string;
  court: number;
  side: Side;
  userIds: string[];
  onPressTag?: () => void;
}

export function CourtSide({ sessionId, court, side, userIds, onPressTag }: CourtSideProps) {
  const { t } = useTranslation();
  const { canManage, isConnected } = useBoardAccess(sessionId);
  const slotCount = useBoardValue(sessionId, getPlayersPerSide) ?? 0;
  const location = t(`board.slot.${side}`, { court });
  const explainSlot = () =>
    showToast(t(isConnected ? 'board.slot.hint' : 'board.offline.noMoves'), { tone: 'info' });

  return (
    <View style={styles.side}>
      {Array.from({ length: slotCount }, (_, slotIndex) => {
        const userId = userIds[slotIndex];
        return (
          <Pulse key={slotIndex} value={userId} peakScale={userId ? 1.08 : 1}>
            {userId ? (
              <BoardTag
                sessionId={sessionId}
                userId={userId}
                description={location}
                onPress={onPressTag}
              />
            ) : (
              <EmptySlot
                sessionId={sessionId}
                destination={{ type: 'slot', court, side }}
                activeLabel={t('board.slot.active')}
                accessibilityLabel={t('board.slot.empty', { location })}
                onPress={canManage ? explainSlot : undefined}
              />
            )}
          </Pulse>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ side: { flex: 1, gap: TAG_GAP } });
