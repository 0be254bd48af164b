import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { GradeBadge, Icon, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { Player } from '@/services/api/types';
import { splitTagLabel } from '@/utils/tagLabels';

export const TAG_GAP = 4;
export const TAG_HIT_SLOP = TAG_GAP / 2;
export const MAX_TAG_FONT_SCALE = 1.3;
const MIN_TABLET_HEIGHT = 600;

/** On a phone, a tag and the gap below it make a touch target of 44. */
export function useTagHeight(): number {
  const { width, height } = useWindowDimensions();
  return width >= sizes.tabletMinWidth && height >= MIN_TABLET_HEIGHT ? 52 : 40;
}

interface PlayerTagProps {
  player: Pick<Player, 'gender' | 'grade'>;
  /** From `createTagLabels`. */
  label: string;
  /** `own` and `selected` are tinted; `target` shows that the held tag can swap with it. */
  emphasis?: 'own' | 'selected' | 'target';
  trailing?: ReactNode;
}

/** A name tag, tinted by gender. It only draws: wrap it to make it pressable or draggable. */
export function PlayerTag({ player, label, emphasis, trailing }: PlayerTagProps) {
  const styles = useStyles();
  const { fill, border } = useTheme().tags[player.gender];
  const height = useTagHeight();
  const { name, suffix } = splitTagLabel(label);
  return (
    <View
      style={[
        styles.tag,
        { height, backgroundColor: fill, borderColor: border },
        emphasis === 'own' && styles.own,
        emphasis === 'selected' && styles.selected,
      ]}
    >
      <GradeBadge grade={player.grade} />
      <View style={styles.label}>
        <Text
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TAG_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </Text>
        {suffix !== '' && (
          <Text variant="small" color="textMuted" maxFontSizeMultiplier={MAX_TAG_FONT_SCALE}>
            {suffix}
          </Text>
        )}
      </View>
      {emphasis === 'target' ? <Icon name="swap-horizontal" size={18} color="primary" /> : trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 7,
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  label: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  own: { backgroundColor: colors.primaryTint, borderColor: colors.primary },
  selected: {
    backgroundColor: colors.primaryTint,
    borderColor: colors.primary,
    borderWidth: 2,
    paddingHorizontal: 6,
  },
}));
