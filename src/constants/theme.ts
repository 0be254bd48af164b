const lightColors = {
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceMuted: '#F1F5F9',
  /** The selected segment of a segmented control. */
  surfaceRaised: '#FFFFFF',
  track: '#E2E8F0',
  border: '#E2E8F0',
  borderStrong: '#CBD5E1',
  divider: '#F1F5F9',
  scrim: 'rgba(15, 23, 42, 0.55)',

  text: '#1E293B',
  textMuted: '#475569',
  textSecondary: '#5B6B82',
  inverseSurface: '#1E293B',
  onInverseSurface: '#F8FAFC',
  white: '#FFFFFF',

  primary: '#0F766E',
  onPrimary: '#FFFFFF',
  primaryTint: '#CCFBF1',
  onPrimaryTint: '#115E59',
  /** The user's own row or card. */
  highlight: '#F0FDFA',
  highlightBorder: '#99F6E4',

  success: '#065F46',
  successFill: '#D1FAE5',
  warning: '#92400E',
  warningFill: '#FEF3C7',
  warningBorder: '#FDE68A',
  danger: '#B91C1C',
  dangerFill: '#FEE2E2',
  onDanger: '#FFFFFF',
  unreadDot: '#DC2626',

  /** Banners such as "Live now" and "Go to court 4". Their text uses the `onCourt` colours. */
  hero: '#0F766E',
  court: '#115E59',
  /** The second side on score entry. */
  courtAlternate: '#1E293B',
  onCourt: '#FFFFFF',
  onCourtSecondary: '#CCFBF1',
  onCourtAccent: '#99F6E4',
  courtLine: 'rgba(255, 255, 255, 0.4)',
  courtOverlayLight: 'rgba(255, 255, 255, 0.14)',
  courtOverlayDark: 'rgba(0, 0, 0, 0.22)',
  ownCourtBorder: '#F59E0B',
  /** A white button on a court or a hero banner. */
  courtButton: '#FFFFFF',
  onCourtButton: '#0F766E',

  premium: '#6D28D9',
  onPremium: '#FFFFFF',
  premiumText: '#5B21B6',
  premiumFill: '#F5F3FF',
  premiumBorder: '#DDD6FE',

  chartLine: '#0F766E',
  chartArea: 'rgba(20, 184, 166, 0.14)',
  chartBar: '#0D9488',
  chartGrid: '#E2E8F0',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  background: '#0F172A',
  surface: '#1E293B',
  surfaceMuted: '#293548',
  surfaceRaised: '#475569',
  track: '#334155',
  border: '#334155',
  borderStrong: '#475569',
  divider: '#293548',
  scrim: 'rgba(2, 6, 23, 0.7)',

  text: '#F8FAFC',
  textMuted: '#CBD5E1',
  textSecondary: '#A3B1C6',
  inverseSurface: '#F1F5F9',
  onInverseSurface: '#0F172A',

  primary: '#2DD4BF',
  onPrimary: '#042F2E',
  primaryTint: '#134E4A',
  onPrimaryTint: '#99F6E4',
  highlight: '#14353A',
  highlightBorder: '#115E59',

  success: '#A7F3D0',
  successFill: '#064E3B',
  warning: '#FDE68A',
  warningFill: '#5A2E0C',
  warningBorder: '#92400E',
  danger: '#FCA5A5',
  dangerFill: '#5F1A1A',
  onDanger: '#450A0A',
  unreadDot: '#F87171',

  hero: '#115E59',
  court: '#134E4A',
  courtAlternate: '#334155',

  premium: '#C4B5FD',
  onPremium: '#2E1065',
  premiumText: '#DDD6FE',
  premiumFill: '#2A1F55',
  premiumBorder: '#4C1D95',

  chartLine: '#2DD4BF',
  chartArea: 'rgba(45, 212, 191, 0.16)',
  chartBar: '#2DD4BF',
  chartGrid: '#334155',
};

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  /** Fills under a white letter. */
  grades: { A: '#7C3AED', B: '#1D4ED8', C: '#15803D', D: '#B45309', E: '#64748B' },
  /** Name tags by gender. */
  tags: {
    M: { fill: '#EFF6FF', border: '#93C5FD' },
    F: { fill: '#FEFCE8', border: '#EAB308' },
    unspecified: { fill: '#FFFFFF', border: '#CBD5E1' },
  },
  medals: {
    gold: { fill: '#FDE68A', text: '#78350F' },
    silver: { fill: '#E2E8F0', text: '#334155' },
    bronze: { fill: '#FED7AA', text: '#7C2D12' },
  },
  avatars: {
    teal: { fill: '#CCFBF1', text: '#115E59' },
    violet: { fill: '#EDE9FE', text: '#5B21B6' },
    amber: { fill: '#FEF3C7', text: '#92400E' },
    blue: { fill: '#DBEAFE', text: '#1E40AF' },
    rose: { fill: '#FFE4E6', text: '#9F1239' },
  },
  /** `boxShadow` values. */
  shadows: {
    raised: '0 1px 3px rgba(15, 23, 42, 0.12)',
    floating: '0 8px 24px rgba(15, 23, 42, 0.22)',
    docked: '0 -4px 16px rgba(15, 23, 42, 0.1)',
  },
};

export type Theme = typeof lightTheme;

export const darkTheme: Theme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  tags: {
    M: { fill: '#172554', border: '#2563EB' },
    F: { fill: '#422006', border: '#A16207' },
    unspecified: { fill: '#1E293B', border: '#64748B' },
  },
  avatars: {
    teal: { fill: '#134E4A', text: '#99F6E4' },
    violet: { fill: '#3B2775', text: '#DDD6FE' },
    amber: { fill: '#5A2E0C', text: '#FDE68A' },
    blue: { fill: '#1E3A8A', text: '#BFDBFE' },
    rose: { fill: '#6B1631', text: '#FECDD3' },
  },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { chip: 8, tag: 10, button: 14, card: 16, banner: 20, pill: 999 } as const;

export const sizes = {
  touchTarget: 44,
  button: 48,
  contentMaxWidth: 640,
  /** Below this window width the board drops secondary detail. */
  narrowWidth: 360,
  /** From this window width a screen may use two panes. */
  tabletMinWidth: 768,
} as const;

/** One family per weight: Android ignores `fontWeight` for fonts loaded at runtime. */
export const fonts = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  extrabold: 'Inter-ExtraBold',
} as const;

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  title: { fontFamily: fonts.extrabold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
} as const;
