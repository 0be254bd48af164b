import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { radii } from '@/constants/theme';
import { createStyles, useTheme } from '@/hooks/useTheme';

const COURT_LINES =
  'M5 5 H51 V79 H5 Z M10 5 V79 M46 5 V79 M5 29 H51 M5 55 H51 M28 5 V29 M28 55 V79';

/** A decorative drawing of the hall's numbered courts. */
export function CourtPreview({ courtCount }: { courtCount: number }) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row aria-hidden isWrapping>
      {Array.from({ length: courtCount }, (_, index) => (
        <View key={index} style={styles.court}>
          <Svg width={56} height={84} style={StyleSheet.absoluteFill}>
            <Path d={COURT_LINES} fill="none" stroke={colors.courtLine} />
          </Svg>
          <Text variant="heading" weight="extrabold" color="onCourt" allowFontScaling={false}>
            {index + 1}
          </Text>
        </View>
      ))}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  court: {
    width: 56,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.court,
  },
}));
