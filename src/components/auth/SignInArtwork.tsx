import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Logo, Text } from '@/components/ui';
import { lightTheme, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A doubles court to scale, 134 by 61: boundary, tramlines, service lines and centre lines. */
const COURT_LINES =
  'M0 0 H134 V61 H0 Z M0 4.6 H134 M0 56.4 H134 M7.6 0 V61 M126.4 0 V61 M47.2 0 V61 M86.8 0 V61 M0 30.5 H47.2 M86.8 30.5 H134';
const TAGS = [
  { x: 13, y: 12, grade: 'A', gender: 'M' },
  { x: 13, y: 38, grade: 'C', gender: 'F' },
  { x: 91, y: 12, grade: 'B', gender: 'F' },
  { x: 91, y: 38, grade: 'D', gender: 'M' },
] as const;

function CourtDrawing() {
  // The drawing sits on teal in both themes.
  const { colors, grades, tags } = lightTheme;
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox="-12 -20 158 101"
      style={StyleSheet.absoluteFill}
    >
      <G transform="rotate(-9 67 30)">
        <Path
          d={COURT_LINES}
          fill={colors.courtOverlayDark}
          stroke={colors.courtLine}
          strokeWidth={0.6}
        />
        <Path d="M67 -4 V65" stroke={colors.onCourt} strokeWidth={0.9} strokeDasharray="2 1.6" />
        {TAGS.map(({ x, y, grade, gender }) => (
          <G key={grade} transform={`translate(${x} ${y})`}>
            <Rect
              width={30}
              height={11}
              rx={3}
              fill={tags[gender].fill}
              stroke={tags[gender].border}
              strokeWidth={0.4}
            />
            <Rect x={2.2} y={2.2} width={6.6} height={6.6} rx={1.9} fill={grades[grade]} />
            <Rect x={11} y={4.3} width={15} height={2.4} rx={1.2} fill={colors.textSecondary} />
          </G>
        ))}
      </G>
    </Svg>
  );
}

/** The top of the sign-in screen. It takes whatever height the form leaves. */
export function SignInArtwork() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
      {/* On a phone, a percentage of `hero` would exclude its padding. */}
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="hero" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.hero} />
              <Stop offset="1" stopColor={colors.court} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#hero)" />
        </Svg>
      </View>
      <View style={styles.drawing}>
        <CourtDrawing />
      </View>
      <View style={styles.titleRow}>
        <Logo size={44} color="onCourt" bandColor="ownCourtBorder" />
        <Text role="heading" variant="display" color="onCourt" maxFontSizeMultiplier={1.2}>
          {t('common.appName')}
        </Text>
      </View>
      <Text color="onCourtSecondary" align="center" style={styles.tagline}>
        {t('auth.tagline')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingBottom: 48,
  },
  drawing: { flexGrow: 1, width: '100%', maxWidth: sizes.contentMaxWidth, maxHeight: 300 },
  tagline: { paddingHorizontal: spacing.xl },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
