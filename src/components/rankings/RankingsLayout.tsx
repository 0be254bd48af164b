import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Pressable, Screen, TabHeader, Text } from '@/components/ui';
import { radii, sizes, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

export interface Picker {
  /** What the picker chooses, for screen readers. */
  title: string;
  value: string;
  onPress: () => void;
}

function PickerButton({ picker, isFilled }: { picker: Picker; isFilled?: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, value, onPress } = picker;
  const color = isFilled ? 'textMuted' : 'textSecondary';
  return (
    <Pressable
      aria-label={t('rankings.pickerLabel', { title, value })}
      onPress={() => onPress()}
      style={[styles.target, isFilled ? styles.periodTarget : styles.groupTarget]}
    >
      <View style={[styles.content, isFilled && styles.filled]}>
        <Text
          variant="caption"
          weight={isFilled ? 'semibold' : 'regular'}
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.value}
        >
          {value}
        </Text>
        <Icon name="chevron-down" size={16} color={color} />
      </View>
    </Pressable>
  );
}

interface RankingsLayoutProps {
  /** The group's name, or a picker when the user has several groups. */
  groupPicker: Picker | string;
  /** Chooses the session or the season. */
  periodPicker?: Picker;
  /** False when the children are a `RankingList`. */
  isScrollable: boolean;
  children: ReactNode;
}

export function RankingsLayout({
  groupPicker,
  periodPicker,
  isScrollable,
  children,
}: RankingsLayoutProps) {
  const { t } = useTranslation();
  return (
    <Screen
      isScrollable={isScrollable}
      header={
        <TabHeader
          title={t('common.tabs.rankings')}
          eyebrow={
            typeof groupPicker === 'string' ? groupPicker : <PickerButton picker={groupPicker} />
          }
          actions={periodPicker && <PickerButton isFilled picker={periodPicker} />}
        />
      }
    >
      {children}
    </Screen>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: { minHeight: sizes.touchTarget },
  // The touch target extends over the title, so that the header keeps the other tabs' height.
  groupTarget: { zIndex: 1, maxWidth: '100%', alignSelf: 'flex-start', marginBottom: -26 },
  periodTarget: { maxWidth: '48%', justifyContent: 'center' },
  content: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  filled: {
    paddingVertical: 6,
    paddingLeft: 10,
    paddingRight: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceMuted,
  },
  value: { flexShrink: 1 },
}));
