import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { Card, Icon, Text } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';
import type { User } from '@/services/api/types';
import { describePremium } from '@/utils/premium';

const TREND_PATH =
  'M0 76C26 76 34 60 60 60S92 72 116 66S150 42 178 44S214 56 238 46S280 24 300 20S328 12 340 8';

export function PremiumHero({ user }: { user: User }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { title, message } = describePremium(user);

  return (
    <Card tone="premium" isPadded={false} style={styles.card}>
      <View style={styles.labels}>
        <View style={styles.crown}>
          <Icon name="crown" size={28} color="onPremium" />
        </View>
        <Text role="heading" variant="title" color="premiumText">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </View>
      <View aria-hidden style={styles.artwork}>
        <Svg width="100%" height="100%" viewBox="0 0 340 88">
          <Path d={`${TREND_PATH}V88H0Z`} fill={colors.premium} fillOpacity={0.12} />
          <Path d={TREND_PATH} fill="none" stroke={colors.premium} strokeWidth={3} />
          <Circle cx={300} cy={20} r={11} fill={colors.premium} fillOpacity={0.2} />
          <Circle cx={300} cy={20} r={5.5} fill={colors.premium} />
        </Svg>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { borderRadius: radii.banner },
  labels: { gap: 6, padding: 20, paddingBottom: 0 },
  crown: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.premium,
  },
  artwork: { width: '100%', aspectRatio: 340 / 88 },
}));
