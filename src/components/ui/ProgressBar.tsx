import { View } from 'react-native';

import { radii } from '@/constants/theme';
import { createStyles } from '@/hooks/useTheme';

/** A decorative bar filled to `ratio` (0 to 1). The text beside it carries the value. */
export function ProgressBar({ ratio }: { ratio: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${Math.min(ratio, 1) * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: 8, borderRadius: radii.pill, backgroundColor: colors.chartBar },
}));
