import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Pressable, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { useBoardValue } from '@/hooks/useBoard';
import { createStyles } from '@/hooks/useTheme';
import type { Schemas } from '@/services/api/types';
import { getPlayerIds, getPlayersPerSide } from '@/store/board/boardSelectors';

import { PlayerGrid, PlayerOption } from './PlayerGrid';
import { TAG_GAP, useTagHeight } from './PlayerTag';

type LineUp = Schemas['LineUp'];

export const EMPTY_LINE_UP: LineUp = { sideA: [], sideB: [] };

/** Whether both sides have all of their players. */
export function useIsLineUpComplete(sessionId: string, lineUp: LineUp): boolean {
  return (
    useBoardValue(
      sessionId,
      (board) => getPlayerIds(lineUp).length === 2 * getPlayersPerSide(board),
    ) ?? false
  );
}

interface LineUpPickerProps {
  sessionId: string;
  value: LineUp;
  onChange: (lineUp: LineUp) => void;
  /** Also offers those who have left, for a game that was played earlier. */
  includesLeftPlayers?: boolean;
}

/** A tap on a player fills the next empty slot; a tap on a filled slot empties it. */
export function LineUpPicker({
  sessionId,
  value,
  onChange,
  includesLeftPlayers,
}: LineUpPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const playersPerSide = useBoardValue(sessionId, getPlayersPerSide) ?? 0;
  const slotHeight = useTagHeight();
  const { sideA, sideB } = value;

  function togglePlayer(userId: string) {
    if (getPlayerIds(value).includes(userId))
      onChange({
        sideA: sideA.filter((id) => id !== userId),
        sideB: sideB.filter((id) => id !== userId),
      });
    else if (sideA.length < playersPerSide) onChange({ sideA: [...sideA, userId], sideB });
    else if (sideB.length < playersPerSide) onChange({ sideA, sideB: [...sideB, userId] });
  }

  function renderSide(userIds: string[]) {
    return (
      <View style={styles.side}>
        {Array.from({ length: playersPerSide }, (_, slotIndex) => {
          const userId = userIds[slotIndex];
          return userId ? (
            <Pressable
              key={userId}
              accessibilityHint={t('board.lineUp.removeHint')}
              onPress={() => togglePlayer(userId)}
            >
              <PlayerOption sessionId={sessionId} userId={userId} />
            </Pressable>
          ) : (
            <View key={slotIndex} style={[styles.emptySlot, { height: slotHeight }]}>
              <Icon name="plus" size={18} color="onCourtSecondary" />
            </View>
          );
        })}
      </View>
    );
  }

  return (
    <View style={styles.picker}>
      <View style={styles.court}>
        {renderSide(sideA)}
        <Text variant="small" color="onCourtSecondary">
          {t('board.lineUp.versus')}
        </Text>
        {renderSide(sideB)}
      </View>
      <PlayerGrid
        sessionId={sessionId}
        selectedUserIds={getPlayerIds(value)}
        includesLeftPlayers={includesLeftPlayers}
        onToggle={togglePlayer}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  picker: { gap: spacing.md },
  court: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 6,
    borderRadius: radii.card,
    backgroundColor: colors.court,
  },
  side: { flex: 1, gap: TAG_GAP },
  emptySlot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.courtOverlayLight,
  },
}));
