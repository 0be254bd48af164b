import { View } from 'react-native';

import { useDropTarget } from '@/components/drag/dragContext';
import { Icon, Pressable, Text } from '@/components/ui';
import { radii } from '@/constants/theme';
import { useDestination } from '@/hooks/useBoardAccess';
import { createStyles } from '@/hooks/useTheme';
import type { Destination } from '@/store/board/moves';

import { MAX_TAG_FONT_SCALE, TAG_HIT_SLOP, useTagHeight } from './PlayerTag';

interface EmptySlotProps {
  sessionId: string;
  destination: Destination;
  /** Shown while the held tag can go here. */
  activeLabel: string;
  accessibilityLabel: string;
  /** For a tap while no tag is held. Without it the slot is inert then. */
  onPress?: () => void;
}

export function EmptySlot({
  sessionId,
  destination,
  activeLabel,
  accessibilityLabel,
  onPress,
}: EmptySlotProps) {
  const styles = useStyles();
  const moveHere = useDestination(sessionId, destination);
  const dropRef = useDropTarget(moveHere);
  const height = useTagHeight();
  if (!moveHere && !onPress) return <View style={[styles.slot, { height }]} />;
  return (
    <Pressable
      ref={dropRef}
      aria-label={accessibilityLabel}
      hitSlop={TAG_HIT_SLOP}
      onPress={moveHere ?? onPress}
      style={[styles.slot, { height }, moveHere && styles.active]}
    >
      {moveHere ? (
        <Text
          variant="caption"
          weight="semibold"
          color="onPrimaryTint"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TAG_FONT_SCALE}
        >
          {activeLabel}
        </Text>
      ) : (
        <Icon name="plus" size={18} color="textSecondary" />
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  slot: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceMuted,
  },
  active: { backgroundColor: colors.primaryTint },
}));
