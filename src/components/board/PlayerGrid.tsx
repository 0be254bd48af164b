import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Pressable } from '@/components/ui';
import { useBoardValue } from '@/hooks/useBoard';
import type { Board } from '@/store/board/boardReducer';
import { getTagLabel } from '@/store/board/boardSelectors';
import { compareText } from '@/utils/text';

import { PlayerTag, TAG_HIT_SLOP } from './PlayerTag';

type PlayerOptionProps = { sessionId: string; userId: string } & Pick<
  ComponentProps<typeof PlayerTag>,
  'emphasis' | 'trailing'
>;

/** The tag of an attendee, without the board's moves. */
export function PlayerOption({ sessionId, userId, ...tagProps }: PlayerOptionProps) {
  const { player, label = '' } =
    useBoardValue(sessionId, (board) => ({
      player: board.players[userId],
      label: getTagLabel(board, userId),
    })) ?? {};
  return player ? <PlayerTag player={player} label={label} {...tagProps} /> : null;
}

function listUserIdsByName(board: Board, includesLeftPlayers: boolean): string[] {
  return Object.values(board.attendances)
    .filter(
      ({ userId, state }) =>
        (includesLeftPlayers || state !== 'left') && board.players[userId]?.kind !== 'former',
    )
    .map(({ userId }) => userId)
    .sort((a, b) => compareText(getTagLabel(board, a), getTagLabel(board, b)));
}

interface PlayerGridProps {
  sessionId: string;
  selectedUserIds: string[];
  includesLeftPlayers?: boolean;
  onToggle: (userId: string) => void;
}

/** The session's attendees by name, each a checkbox. */
export function PlayerGrid({
  sessionId,
  selectedUserIds,
  includesLeftPlayers = false,
  onToggle,
}: PlayerGridProps) {
  const userIds =
    useBoardValue(sessionId, (board) => listUserIdsByName(board, includesLeftPlayers)) ?? [];
  return (
    <View style={styles.grid}>
      {userIds.map((userId) => {
        const isSelected = selectedUserIds.includes(userId);
        return (
          <Pressable
            key={userId}
            role="checkbox"
            aria-checked={isSelected}
            onPress={() => onToggle(userId)}
            style={styles.cell}
          >
            <PlayerOption
              sessionId={sessionId}
              userId={userId}
              emphasis={isSelected ? 'selected' : undefined}
              trailing={isSelected && <Icon name="check" size={18} color="onPrimaryTint" />}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TAG_HIT_SLOP },
  cell: { width: '50%', padding: TAG_HIT_SLOP },
});
