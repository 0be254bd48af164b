import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GradeBadge, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { Player } from '@/services/api/types';
import { splitTagLabel } from '@/utils/tagLabels';

/** With the gap between two tags, each has a touch target of 44. */
export const TAG_HEIGHT = 40;
export const TAG_GAP = 4;
export const TAG_HIT_SLOP = TAG_GAP / 2;
export const MAX_TAG_FONT_SCALE = 1.3;

interface PlayerTagProps {
  player: Pick<Player, 'gender' | 'grade'>;
  /** From `createTagLabels`. */
  label: string;
  /** `own` and `selected` are tinted; `target` is outlined as somewhere to drop. */
  emphasis?: 'own' | 'selected' | 'target';
  trailing?: ReactNode;
}

/** A name tag, tinted by gender. It only draws: wrap it to make it pressable or draggable. */
export function PlayerTag({ player, label, emphasis, trailing }: PlayerTagProps) {
  const styles = useStyles();
  const { fill, border } = useTheme().tags[player.gender];
  const { name, suffix } = splitTagLabel(label);
  return (
    <View
      style={[
        styles.tag,
        { backgroundColor: fill, borderColor: border },
        emphasis && styles[emphasis],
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
      {trailing}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tag: {
    height: TAG_HEIGHT,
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
  target: {
    borderColor: colors.ownCourtBorder,
    borderStyle: 'dashed',
    borderWidth: 2,
    paddingHorizontal: 6,
  },
}));
