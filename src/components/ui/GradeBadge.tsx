import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Theme } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from './Icon';
import { Text } from './Text';

interface GradeBadgeProps {
  /** Null for a former member, whose grade is erased. */
  grade: keyof Theme['grades'] | null;
  size?: number;
}

export function GradeBadge({ grade, size = 22 }: GradeBadgeProps) {
  const { t } = useTranslation();
  const { colors, grades } = useTheme();
  const shape = [styles.badge, { width: size, height: size, borderRadius: size * 0.28 }];

  if (!grade) {
    return (
      <View style={[shape, { backgroundColor: colors.track }]}>
        <Icon name="account" size={size * 0.7} color="textMuted" />
      </View>
    );
  }
  return (
    <View
      role="img"
      aria-label={t('common.grade', { grade })}
      style={[shape, { backgroundColor: grades[grade] }]}
    >
      <Text
        color="white"
        weight="extrabold"
        allowFontScaling={false}
        style={{ fontSize: size * 0.55, lineHeight: size }}
      >
        {grade}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
